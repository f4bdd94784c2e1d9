export const GAMES_POLICIES = {};
