export const chatModule = {};
