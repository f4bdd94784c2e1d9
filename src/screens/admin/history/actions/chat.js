export const CHAT_HISTORY_ACTIONS = {};
