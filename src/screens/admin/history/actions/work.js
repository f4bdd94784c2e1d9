export const WORK_HISTORY_ACTIONS = {};
