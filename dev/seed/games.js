export const seedGames = async () => {};
