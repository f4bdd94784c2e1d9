export const EVENTS_HISTORY_ACTIONS = {};
