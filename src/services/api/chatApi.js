export const createChatApi = () => ({});
