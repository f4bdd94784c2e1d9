export const EVENTS_POLICIES = {};
