export const WORK_RECORD_TYPES = {};
