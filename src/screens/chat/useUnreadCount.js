import {countUnreadMessages} from '../../domain/chat/conversationState';
import {useChatState} from './hooks/useChatState';

export const useUnreadCount = () =>
  useChatState(state => countUnreadMessages(state.conversationsById));
