import {useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {mergeRelayedMessages} from '../../../domain/chat/messages';
import {buildTimeline} from '../../../domain/chat/timeline';
import {useOrg} from '../../../hooks/useOrg';
import {useRecordQuery} from '../../../hooks/useRecordQuery';
import {useRecordSelector} from '../../../hooks/useRecords';
import {matchesQuery} from '../../../services/sync/recordQuery';
import {useRelayedMessages} from './useChatState';

const PAGE_SIZE = 50;

/** A new conversation has no earlier messages, so it counts as loaded, also offline. */
const useMessageQuery = ({id, isNew}) => {
  const query = useRecordQuery({
    type: 'message',
    parentId: id,
    limit: PAGE_SIZE,
  });
  return isNew
    ? {...query, isLoaded: true, isLoading: false, errorCode: null}
    : query;
};

const useKeyChanges = ({peerId, team}) => {
  const {chat, userId: ownUserId} = useOrg();
  const knownKeys = useStore(chat.publicKeys.store);
  return useMemo(
    () =>
      (team?.memberIds ?? [peerId])
        .map(userId => ({userId, timeMs: knownKeys[userId]?.changedAtMs}))
        .filter(({userId, timeMs}) => timeMs && userId !== ownUserId)
        .sort((first, second) => first.timeMs - second.timeMs),
    [knownKeys, ownUserId, peerId, team],
  );
};

/** The deleted and unreadable messages within the loaded pages. */
const useContentlessMessages = conversationId => {
  const progress = useRecordSelector(records =>
    records.getQueryProgress({type: 'message', parentId: conversationId}),
  );
  const tombstones = useRecordSelector(records =>
    records.listTombstones('message', conversationId),
  );
  const unreadableMessages = useRecordSelector(records =>
    records.listUnreadableRecords('message'),
  );
  return useMemo(
    () =>
      [...tombstones, ...unreadableMessages].filter(
        message =>
          message.parentId === conversationId &&
          matchesQuery(message, {}, progress),
      ),
    [conversationId, progress, tombstones, unreadableMessages],
  );
};

/** Adds the contentless and the relayed messages to `readableMessages`, oldest first. */
const useMessages = (conversationId, readableMessages) => {
  const contentlessMessages = useContentlessMessages(conversationId);
  const relayedMessages = useRelayedMessages(conversationId);
  return useMemo(() => {
    const messages = [...readableMessages, ...contentlessMessages].sort(
      (first, second) => first.createdSequence - second.createdSequence,
    );
    return mergeRelayedMessages(messages, relayedMessages);
  }, [contentlessMessages, readableMessages, relayedMessages]);
};

/** The returned `items` are newest first. The unread divider stays where it was on opening. */
export const useTimeline = conversation => {
  const query = useMessageQuery(conversation);
  const messages = useMessages(conversation.id, query.records);
  const keyChanges = useKeyChanges(conversation);
  const [unread, setUnread] = useState(() => {
    const {unreadSequences: sequences} = conversation;
    return sequences.length > 0
      ? {firstSequence: sequences.at(-1), count: sequences.length}
      : null;
  });

  const items = useMemo(
    () =>
      messages.length > 0
        ? buildTimeline(messages, {unread, keyChanges}).reverse()
        : [],
    [keyChanges, messages, unread],
  );
  return {
    items,
    query,
    hasUnread: unread !== null,
    removeUnreadDivider: () => setUnread(null),
  };
};
