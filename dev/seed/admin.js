export const seedAdmin = async () => {};
