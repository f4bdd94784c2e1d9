import findKey from 'lodash/findKey';
import {mergeRelayedMessages} from '../../src/domain/chat/messages';
import {commitRecord} from './orgActions';

export const getDirectId = (phone, peer) =>
  phone.org.chat.store.getState().conversationIdsByPeerId[peer.userId];

/** Resolves to the message once it is committed. */
export const commitMessage = (phone, conversationId, body, fields) =>
  commitRecord(phone, {
    type: 'message',
    parentId: conversationId,
    data: {body, ...fields},
  });

export const commitDirectMessage = (phone, peer, body, fields) =>
  commitMessage(phone, getDirectId(phone, peer), body, fields);

export const commitReaction = (phone, message, emoji) =>
  commitRecord(phone, {
    type: 'reaction',
    parentId: message.id,
    scopeId: message.scopeId,
    data: {emoji},
  });

/** The texts that the conversation's screen shows now, relayed ones included. */
export const listMessageBodies = ({org}, conversationId) =>
  mergeRelayedMessages(
    org.records.listRecords('message', conversationId),
    org.chat.relay.store
      .getState()
      .items.filter(message => message.parentId === conversationId),
  ).map(message => message.data.body);

export const loadMessageBodies = async (phone, conversationId) => {
  await phone.org.synchronize();
  await phone.org.records.loadAllPages({
    type: 'message',
    parentId: conversationId,
  });
  return listMessageBodies(phone, conversationId);
};

export const setTeamPhones = async (admin, teamId, phones) => {
  await admin.org.admin.setTeamMembers(
    teamId,
    phones.map(phone => phone.userId),
  );
  await Promise.all(phones.map(phone => phone.org.synchronize()));
};

/** Creates a team of `phones`. Resolves to `{teamId, conversationId}`. */
export const createTeamChat = async (admin, phones, name = 'Coaches') => {
  const {id: teamId} = await commitRecord(admin, {type: 'team', data: {name}});
  await setTeamPhones(admin, teamId, phones);
  const {conversationsById} = phones[0].org.chat.store.getState();
  return {teamId, conversationId: findKey(conversationsById, {teamId})};
};

export const waitForOutbox = ({org}) =>
  Promise.all(
    org.records
      .listOutboxEntries()
      .map(entry => org.records.waitUntilSynced(entry.id)),
  );

/** Resolves to the report once its note is committed. `subject` defaults to the two members' conversation. */
export const commitReport = async (
  reporter,
  reported,
  {subject, body} = {},
) => {
  const report = await reporter.org.reports.submitReport({
    subject: {
      reportedUserId: reported.userId,
      ...(subject ?? {conversationId: getDirectId(reporter, reported)}),
    },
    reason: 'harassment',
    body,
  });
  await waitForOutbox(reporter);
  return report;
};

/** Oldest first. A message that cannot be read is undefined. */
export const loadTranscriptBodies = async (reviewer, report) => {
  const {items} = await reviewer.org.reports.fetchTranscriptPage(report);
  return items.map(message => message.data?.body).reverse();
};
