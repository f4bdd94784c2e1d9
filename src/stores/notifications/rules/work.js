export const WORK_NOTIFICATION_RULES = [];
