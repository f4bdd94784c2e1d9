import {countUnreadMessages} from '../../../domain/chat/conversationState';
import {useChatState} from './useChatState';

export const useUnreadCount = () =>
  useChatState(state => countUnreadMessages(state.conversationsById));
