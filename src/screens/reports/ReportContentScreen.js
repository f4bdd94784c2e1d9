import {useTranslation} from 'react-i18next';
import AppBar from '../../components/AppBar';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useGoBack} from '../../hooks/useGoBack';
import {useRecord} from '../../hooks/useRecords';
import ContentPreview from './components/ContentPreview';
import ReportForm from './components/ReportForm';
import ReportSubmitButton from './components/ReportSubmitButton';
import {useReportForm} from './hooks/useReportForm';

/** Reports the post, comment or gallery item `recordId`. */
const ReportContentScreen = ({route}) => {
  const {recordId} = route.params;
  const {t} = useTranslation();
  const goBack = useGoBack();
  const record = useRecord(recordId);
  const title = record && t(`reports.form.titles.${record.type}`);
  const form = useReportForm(
    {recordId, reportedUserId: record?.authorId},
    goBack,
  );

  return (
    <Screen
      isScrollable
      header={<AppBar isModal title={title} />}
      footer={record && <ReportSubmitButton form={form} />}>
      {record ? (
        <>
          <ContentPreview record={record} numberOfLines={3} />
          <ReportForm kind="content" form={form} />
        </>
      ) : (
        <StateView
          isInline
          illustration="empty-feed"
          title={t('reports.empty.content.title')}
          body={t('reports.empty.content.body')}
        />
      )}
    </Screen>
  );
};

export default ReportContentScreen;
