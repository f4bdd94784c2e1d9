export const seedWork = async () => {};
