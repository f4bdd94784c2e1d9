export const NOTIFICATIONS_SCREENS = {};
