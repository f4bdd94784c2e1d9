export const chatHooks = {};
