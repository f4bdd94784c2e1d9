export const FEED_NOTIFICATION_RULES = [];
