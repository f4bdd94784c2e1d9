// Routing fields and attributes of `event` records.
export const UPCOMING = {
  type: 'event',
  effectiveAt: '2099-06-18T21:00:00.000Z',
};
export const PAST = {type: 'event', effectiveAt: '2020-06-18T21:00:00.000Z'};
export const CANCELLED = {attributes: {isCancelled: true}};
export const RESTORED = {attributes: {isCancelled: false}};

export const buildChildFields = (type, event) => ({type, parentId: event.id});
