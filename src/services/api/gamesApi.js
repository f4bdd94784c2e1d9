export const createGamesApi = () => ({});
