import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useOrg} from '../../../hooks/useOrg';

export const useChatState = selector => useStore(useOrg().chat.store, selector);

export const useIsBlocked = userId =>
  useChatState(state => state.blockedUserIds.includes(userId));

export const useRelayedMessages = conversationId =>
  useStore(
    useOrg().chat.relay.store,
    useShallow(({items}) =>
      items.filter(message => message.parentId === conversationId),
    ),
  );

export const useTypingUserIds = conversationId =>
  useStore(
    useOrg().chat.typing.store,
    useShallow(({items}) =>
      items
        .filter(item => item.conversationId === conversationId)
        .map(item => item.userId),
    ),
  );
