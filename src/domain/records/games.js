export const GAMES_RECORD_TYPES = {};
