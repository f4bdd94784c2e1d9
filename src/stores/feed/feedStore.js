export const createFeedStore = () => ({});
