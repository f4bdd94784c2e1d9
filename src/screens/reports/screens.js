import MyReportsScreen from './MyReportsScreen';
import ReportContentScreen from './ReportContentScreen';
import ReportDetailScreen from './ReportDetailScreen';
import ReportsScreen from './ReportsScreen';
import TranscriptScreen from './TranscriptScreen';

export const REPORT_SCREENS = {
  MyReports: {component: MyReportsScreen},
  ReportContent: {component: ReportContentScreen},
  ReportDetail: {
    component: ReportDetailScreen,
    getId: ({params}) => params.reportId,
  },
  Reports: {component: ReportsScreen},
  Transcript: {component: TranscriptScreen},
};
