export const GAMES_SCREENS = {};
