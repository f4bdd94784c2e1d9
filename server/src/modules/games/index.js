export const gamesModule = {};
