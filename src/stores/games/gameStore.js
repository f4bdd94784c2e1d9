export const createGameStore = () => ({});
