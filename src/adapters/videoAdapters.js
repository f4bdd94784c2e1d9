export const videoAdapters = {};
