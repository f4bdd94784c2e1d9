export const gamesHooks = {};
