export const ACTIVITIES_SCREENS = {};
