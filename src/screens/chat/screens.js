import ConversationMembersScreen from './ConversationMembersScreen';
import ConversationScreen from './ConversationScreen';
import MessageSearchScreen from './MessageSearchScreen';
import NewChatScreen from './NewChatScreen';

export const CHAT_SCREENS = {
  Conversation: {component: ConversationScreen},
  ConversationMembers: {component: ConversationMembersScreen},
  MessageSearch: {component: MessageSearchScreen},
  NewChat: {component: NewChatScreen},
};
