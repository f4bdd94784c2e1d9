import {createStore} from 'zustand/vanilla';
import {getErrorCode} from '../../domain/appError';
import {
  advanceSequence,
  applyIncomingMessage,
  mergeConversation,
} from '../../domain/chat/conversationState';
import {
  coalesceCalls,
  createSerialQueue,
  runInBackground,
} from '../../services/concurrency';

/** The user's conversations with their unread messages and receipts. It is cached, so it also loads offline. */
export const createConversationStore = org => {
  const {client, orgId, userId, records, cacheStorage} = org;
  const store = createStore(() => ({
    isLoaded: false,
    errorCode: null,
    conversationsById: {},
    conversationIdsByPeerId: {},
    blockedUserIds: [],
    activeConversationId: null,
  }));

  // A list in flight may predate a pushed join, so the join is applied after it.
  const enqueueUpdate = createSerialQueue();

  const getConversation = id => store.getState().conversationsById[id];

  const saveConversations = coalesceCalls(() =>
    cacheStorage.setItem('conversations', store.getState().conversationsById),
  );

  const saveContacts = () => {
    const {conversationIdsByPeerId, blockedUserIds, isLoaded} =
      store.getState();
    return cacheStorage.setItem('contacts', {
      conversationIdsByPeerId,
      blockedUserIds,
      isLoaded,
    });
  };

  const updateConversation = (id, applyUpdate) => {
    const {conversationsById} = store.getState();
    if (conversationsById[id]) {
      const updated = applyUpdate(conversationsById[id]);
      store.setState({
        conversationsById: {...conversationsById, [id]: updated},
      });
      runInBackground(saveConversations());
    }
  };

  const applyReceipt = (field, {conversationId, sequence}) =>
    updateConversation(conversationId, conversation =>
      advanceSequence(conversation, field, sequence),
    );

  const sendReceipt = (type, field, conversationId, sequence) => {
    applyReceipt(field, {conversationId, sequence});
    client.realtime.sendEvent(type, {orgId, conversationId, sequence});
  };

  const isVisible = conversationId =>
    store.getState().activeConversationId === conversationId &&
    client.connection.store.getState().isForeground;

  /** Marks the unread messages as read when they are on screen, and otherwise as delivered. */
  const acknowledgeMessages = id => {
    const conversation = getConversation(id);
    const sequence = conversation?.unreadSequences[0];
    if (sequence === undefined) {
      return;
    }
    if (isVisible(id)) {
      sendReceipt('message.read', 'readSequence', id, sequence);
    } else if (sequence > conversation.deliveredSequence) {
      sendReceipt('message.delivered', 'deliveredSequence', id, sequence);
    }
  };

  const applyList = async list => {
    const {conversations, conversationIdsByPeerId, blockedUserIds} = list;
    const entries = conversations.map(remote => [
      remote.id,
      mergeConversation(remote, getConversation(remote.id), list.sequence),
    ]);
    store.setState({conversationsById: Object.fromEntries(entries)});
    await records.applyRecords(list.lastMessages, 'page', list.sequence);

    store.setState({
      conversationIdsByPeerId,
      blockedUserIds,
      isLoaded: true,
      errorCode: null,
    });
    for (const remote of conversations) {
      const {readSequence} = getConversation(remote.id);
      // A receipt is dropped while the socket is closed.
      if (readSequence > remote.readSequence) {
        sendReceipt('message.read', 'readSequence', remote.id, readSequence);
      }
      acknowledgeMessages(remote.id);
    }
    await saveConversations();
    await saveContacts();
  };

  const addPeer = ({member, conversationId}) => {
    store.setState(state => ({
      conversationIdsByPeerId: {
        ...state.conversationIdsByPeerId,
        [member.userId]: conversationId,
      },
    }));
    return saveContacts();
  };

  const refreshConversations = coalesceCalls(async () => {
    try {
      await enqueueUpdate(() =>
        client.api.listConversations(orgId).then(applyList),
      );
    } catch (error) {
      store.setState({errorCode: getErrorCode(error)});
      throw error;
    }
  });

  const isInNewConversation = message => !getConversation(message.parentId);

  const isUnread = message =>
    message.authorId !== userId &&
    message.createdSequence > getConversation(message.parentId)?.readSequence;

  records.subscribeToCommits((changes, source) => {
    const messages = changes
      .map(change => change.record)
      .filter(record => record.type === 'message');
    for (const message of messages.filter(isUnread)) {
      updateConversation(message.parentId, conversation =>
        applyIncomingMessage(conversation, message),
      );
    }
    new Set(messages.map(message => message.parentId)).forEach(
      acknowledgeMessages,
    );
    if (source !== 'page' && messages.some(isInNewConversation)) {
      runInBackground(refreshConversations());
    }
  });

  org.subscribeToPush('message.delivered', receipt =>
    applyReceipt('peerDeliveredSequence', receipt),
  );
  org.subscribeToPush('message.read', receipt =>
    applyReceipt(
      receipt.userId === userId ? 'readSequence' : 'peerReadSequence',
      receipt,
    ),
  );
  org.onClose(
    client.connection.store.subscribe(() =>
      acknowledgeMessages(store.getState().activeConversationId),
    ),
  );

  return {
    store,
    getConversation,
    isVisible,
    refreshConversations,
    /** Declares that the conversation is on screen. Returns the function that declares it is not. */
    activateConversation: id => {
      store.setState({activeConversationId: id});
      acknowledgeMessages(id);
      return () => {
        if (store.getState().activeConversationId === id) {
          store.setState({activeConversationId: null});
        }
      };
    },
    load: async () => {
      store.setState({
        ...(await cacheStorage.getItem('contacts')),
        conversationsById: (await cacheStorage.getItem('conversations')) ?? {},
      });
      org.subscribeToPush('conversations.changed', () =>
        runInBackground(refreshConversations()),
      );
      org.subscribeToPush(
        'org.changed',
        ({join}) => join && runInBackground(enqueueUpdate(() => addPeer(join))),
      );
    },
  };
};
