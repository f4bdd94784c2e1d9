export const CHAT_POLICIES = {};
