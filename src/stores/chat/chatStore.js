export const createChatStore = () => ({});
