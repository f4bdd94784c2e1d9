import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {hasDraftContent} from '../../../domain/chat/messages';
import {useOrg} from '../../../hooks/useOrg';
import {findLastMessage} from '../../../stores/chat/selectors';
import {useChatState} from './useChatState';
import {
  buildNewConversation,
  useConversationDescriber,
} from './useConversation';
import {getDraftName} from './useMessageDraft';

const getActivityMs = row =>
  row.lastMessage ? Date.parse(row.lastMessage.createdAt) : 0;

const compareRows = (first, second) =>
  getActivityMs(second) - getActivityMs(first) ||
  first.title.localeCompare(second.title);

/** Team conversations, and the direct ones that have a message or a draft. */
const useListedConversations = () => {
  const {records, drafts} = useOrg();
  const conversationsById = useChatState(state => state.conversationsById);
  const idsByPeerId = useChatState(state => state.conversationIdsByPeerId);
  const selectPeerIds = isListed =>
    Object.keys(idsByPeerId).filter(peerId => isListed(idsByPeerId[peerId]));
  const messagedPeerIds = useStore(
    records.store,
    useShallow(() =>
      selectPeerIds(
        id =>
          findLastMessage(records, id) ||
          conversationsById[id]?.unreadSequences.length > 0 ||
          conversationsById[id]?.readSequence > 0,
      ),
    ),
  );
  const draftedPeerIds = useStore(
    drafts.store,
    useShallow(state =>
      selectPeerIds(id => hasDraftContent(state[getDraftName(id)])),
    ),
  );

  return useMemo(
    () => [
      ...Object.values(conversationsById).filter(({teamId}) => teamId),
      ...[...new Set([...messagedPeerIds, ...draftedPeerIds])].map(
        peerId =>
          conversationsById[idsByPeerId[peerId]] ??
          buildNewConversation(idsByPeerId[peerId], peerId),
      ),
    ],
    [conversationsById, draftedPeerIds, idsByPeerId, messagedPeerIds],
  );
};

/** Returns `{conversation, title, team, lastMessage}` rows, the most recently active first. */
export const useConversationRows = () => {
  const {records} = useOrg();
  const describeConversation = useConversationDescriber();
  const conversations = useListedConversations();
  const lastMessages = useStore(
    records.store,
    useShallow(() => conversations.map(({id}) => findLastMessage(records, id))),
  );

  return useMemo(
    () =>
      conversations
        .map((conversation, index) => ({
          ...describeConversation(conversation),
          conversation,
          lastMessage: lastMessages[index],
        }))
        .sort(compareRows),
    [conversations, describeConversation, lastMessages],
  );
};
