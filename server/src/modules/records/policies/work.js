export const WORK_POLICIES = {};
