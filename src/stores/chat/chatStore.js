import {version as getUuidVersion} from 'uuid';
import {AppError} from '../../domain/appError';
import {createConversationStore} from './conversationStore';
import {createMessageActions} from './messageActions';
import {createPublicKeyStore} from './publicKeyStore';
import {createRelayStore} from './relayStore';
import {createTypingStore} from './typingStore';

// The ids of organisations and reports, the other key scopes, are version 4.
const isConversationId = scopeId => getUuidVersion(scopeId) === 5;

export const createChatStore = org => {
  const {client, orgId} = org;
  const {api} = client;
  const conversations = createConversationStore(org);
  const publicKeys = createPublicKeyStore(org);
  const relay = createRelayStore(org);
  const {store, getConversation, refreshConversations} = conversations;

  const findPeerId = conversationId =>
    Object.entries(store.getState().conversationIdsByPeerId).find(
      ([, id]) => id === conversationId,
    )?.[0];

  const isListed = conversationId =>
    Boolean(getConversation(conversationId) ?? findPeerId(conversationId));

  /** The list may be older than a queued message, or its recipient may have left since. */
  const assertListed = async conversationId => {
    if (!isListed(conversationId)) {
      await refreshConversations();
    }
    if (!isListed(conversationId)) {
      throw new AppError(
        'recipient_unavailable',
        `conversationId ${conversationId} is not one of the user's`,
      );
    }
  };

  // A direct conversation is created when its first message leaves the outbox and needs a key.
  // The phone names the two holders itself, so that the server cannot add a third.
  org.keyring.setKeyHolderResolver(async scopeId => {
    if (!isConversationId(scopeId)) {
      return null;
    }
    await assertListed(scopeId);
    const peerId = getConversation(scopeId)?.peerId ?? findPeerId(scopeId);
    if (!peerId) {
      return null;
    }
    await api.createDirectConversation(orgId, peerId);
    return [org.userId, peerId];
  });

  return {
    ...conversations,
    ...createMessageActions(org, relay),
    relay,
    publicKeys,
    typing: createTypingStore(org),
    findPeerId,
    setMuted: (conversationId, isMuted) =>
      api
        .setConversationMuted(orgId, conversationId, isMuted)
        .then(refreshConversations),
    blockMember: peerId =>
      api.blockMember(orgId, peerId).then(refreshConversations),
    unblockMember: peerId =>
      api.unblockMember(orgId, peerId).then(refreshConversations),
    load: () => Promise.all([conversations.load(), publicKeys.load()]),
    synchronize: refreshConversations,
  };
};
