export const EVENTS_RECORD_TYPES = {};
