export const adminModule = {};
