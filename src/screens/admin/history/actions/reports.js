const defineReportAction = (name, icon, tone) => ({
  category: 'reports',
  icon,
  tone,
  describeEntry: ({entry, t}) => ({
    text: t(`reports.history.${name}`, {
      subject: t(`reports.subjectsWithArticle.${entry.details.subjectType}`),
    }),
    link: t('admin.history.openReport'),
    route: {name: 'ReportDetail', params: {reportId: entry.targetRef}},
  }),
});

export const REPORT_HISTORY_ACTIONS = {
  'report.created': defineReportAction('created', 'flag-outline', 'red'),
  'report.reviewing': defineReportAction('reviewing', 'eye-outline', 'yellow'),
  'report.closed': defineReportAction('closed', 'flag-checkered', 'teal'),
};
