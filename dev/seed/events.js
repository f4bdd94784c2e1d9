export const seedEvents = async () => {};
