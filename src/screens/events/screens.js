export const EVENTS_SCREENS = {};
