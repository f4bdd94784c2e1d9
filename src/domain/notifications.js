export const MAX_INBOX_SIZE = 100;

// A new record of these types appears in a tab's list, where a banner would only repeat it.
const LIST_ROUTE_BY_RECORD_TYPE = {
  post: 'Feed',
  message: 'Chats',
  event: 'Events',
};
// A banner would repeat the inbox, and cover a game's countdown.
const ROUTES_WITHOUT_BANNERS = ['Inbox', 'LiveGame'];

export const getRuleId = ({area, kind}) => `${area}.${kind}`;

/** Returns the newest entries first, at most one per record. */
export const mergeEntries = (entries, addedEntries) => {
  const entriesByRecordId = new Map(
    [...entries, ...addedEntries].map(entry => [entry.recordId, entry]),
  );
  return [...entriesByRecordId.values()]
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, MAX_INBOX_SIZE);
};

/** Whether `currentRoute`, a leaf of the navigation state, shows the item that `route` opens. */
export const isRouteOpen = ({name, params = {}}, currentRoute) =>
  params.screen
    ? isRouteOpen({name: params.screen, params: params.params}, currentRoute)
    : currentRoute?.name === name &&
      Object.entries(params).every(
        ([key, value]) => currentRoute.params?.[key] === value,
      );

export const shouldShowBanner = (entry, currentRoute) =>
  !isRouteOpen(entry.route, currentRoute) &&
  !ROUTES_WITHOUT_BANNERS.includes(currentRoute.name) &&
  LIST_ROUTE_BY_RECORD_TYPE[entry.recordType] !== currentRoute.name;
