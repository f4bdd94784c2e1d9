export const CHAT_NOTIFICATION_RULES = [];
