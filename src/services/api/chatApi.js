import {getResponseBody} from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const createChatApi = httpClient => ({
  /** @returns {Promise<Schemas['ConversationList']>} */
  listConversations: orgId =>
    httpClient.get(`/orgs/${orgId}/conversations`).then(getResponseBody),

  createDirectConversation: (orgId, peerId) =>
    httpClient.put(`/orgs/${orgId}/direct-conversations/${peerId}`),

  setConversationMuted: (orgId, conversationId, isMuted) =>
    httpClient.patch(`/orgs/${orgId}/conversations/${conversationId}`, {
      isMuted,
    }),

  blockMember: (orgId, peerId) =>
    httpClient.put(`/orgs/${orgId}/blocks/${peerId}`),

  unblockMember: (orgId, peerId) =>
    httpClient.delete(`/orgs/${orgId}/blocks/${peerId}`),
});
