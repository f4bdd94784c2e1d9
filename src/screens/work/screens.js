export const WORK_SCREENS = {};
