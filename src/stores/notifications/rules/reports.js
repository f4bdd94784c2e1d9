const REPORT_RULE = {area: 'reports', recordType: 'report_note'};

const matchNote =
  kind =>
  ({record}) =>
    record.data?.kind === kind && {
      route: {name: 'ReportDetail', params: {reportId: record.parentId}},
    };

export const REPORT_NOTIFICATION_RULES = [
  {
    ...REPORT_RULE,
    kind: 'reportCreated',
    icon: 'flag-outline',
    tone: 'red',
    matchChange: matchNote('reason'),
  },
  {
    ...REPORT_RULE,
    kind: 'reportClosed',
    icon: 'flag-checkered',
    tone: 'teal',
    matchChange: matchNote('outcome'),
  },
];
