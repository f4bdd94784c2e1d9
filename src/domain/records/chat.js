export const CHAT_RECORD_TYPES = {};
