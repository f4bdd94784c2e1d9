export const gameAdapters = {};
