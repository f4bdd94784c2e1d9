export const FEED_HISTORY_ACTIONS = {};
