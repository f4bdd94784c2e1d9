export const ACTIVITIES_NOTIFICATION_RULES = [
  {
    area: 'activities',
    kind: 'photoRequested',
    recordType: 'activity',
    icon: 'baby-face-outline',
    tone: 'red',
    matchChange: ({record, previous}) =>
      !previous &&
      record.data?.template === 'baby_photo' && {
        route: {name: 'ActivityDetail', params: {activityId: record.id}},
      },
  },
];
