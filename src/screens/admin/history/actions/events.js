const defineEventAction = (actionName, icon, tone) => ({
  category: 'events',
  icon,
  tone,
  recordType: 'event',
  includeChildren: false,
  describeEntry: ({record, t}) => ({
    text: t(`events.history.${actionName}`),
    detail: record?.data?.title,
    route: record && {name: 'EventDetail', params: {eventId: record.id}},
  }),
});

const defineRemovalAction = (actionName, category, icon) => ({
  category,
  icon,
  tone: 'red',
  describeEntry: ({entry, t, getMemberName}) => ({
    text: t(`events.history.${actionName}`, {
      name: getMemberName(entry.details.authorId),
    }),
  }),
});

export const EVENTS_HISTORY_ACTIONS = {
  'event.created': defineEventAction(
    'created',
    'calendar-star-outline',
    'purple',
  ),
  'event.updated': defineEventAction(
    'updated',
    'calendar-edit-outline',
    'purple',
  ),
  'event.cancelled': defineEventAction(
    'cancelled',
    'calendar-remove-outline',
    'yellow',
  ),
  'event.restored': defineEventAction(
    'restored',
    'calendar-refresh-outline',
    'teal',
  ),
  'event.deleted': defineEventAction('deleted', 'trash-can-outline', 'red'),
  'activity.deleted': defineRemovalAction(
    'activityDeleted',
    'events',
    'trash-can-outline',
  ),
  'gallery_item.deleted': defineRemovalAction(
    'galleryItemDeleted',
    'content',
    'image-remove-outline',
  ),
};
