import findKey from 'lodash/findKey';
import {CHAT_SCRIPTS} from './chatScripts';
import {prepareDemoPhotos, seedRecord} from './seedRecord';

/** Returns `{conversationId, logins}`. */
const findConversation = (orgsByLogin, {team: teamName, logins, messages}) => {
  if (!teamName) {
    const [org, peerOrg] = logins.map(login => orgsByLogin[login]);
    const {conversationIdsByPeerId} = org.chat.store.getState();
    return {conversationId: conversationIdsByPeerId[peerOrg.userId], logins};
  }
  const {chat, members} = orgsByLogin[messages[0][0]];
  const team = members.store
    .getState()
    .teams.find(({name}) => name === teamName);
  return {
    conversationId: findKey(chat.store.getState().conversationsById, {
      teamId: team.id,
    }),
    logins: Object.keys(orgsByLogin).filter(login =>
      team.memberIds.includes(orgsByLogin[login].userId),
    ),
  };
};

/** Resolves to the committed messages. */
const seedMessages = async (orgsByLogin, conversationId, script) => {
  const messages = [];
  for (const [author, minutes, body, extras = {}] of script.messages) {
    const org = orgsByLogin[author];
    const data = {
      body,
      media: await prepareDemoPhotos(org, extras.photos ?? []),
      replyToId: messages[extras.replyToIndex]?.id,
    };
    const record = {type: 'message', parentId: conversationId, data};
    const id = await seedRecord(org, record, {minutes});
    messages.push(org.records.getRecord(id));
    for (const [login, emoji] of Object.entries(extras.reactions ?? {})) {
      await seedRecord(orgsByLogin[login], {
        type: 'reaction',
        parentId: id,
        scopeId: conversationId,
        data: {emoji},
      });
    }
  }
  return messages;
};

/** The first participant reports the second. */
const seedReport = async ([reporter, reported], conversationId, fields) => {
  const subject = {conversationId, reportedUserId: reported.userId};
  const {id} = await reporter.reports.submitReport({...fields, subject});
  const [note] = reporter.records.listRecords('report_note', id);
  await reporter.records.waitUntilSynced(note.id);
};

const seedConversation = async (orgsByLogin, script) => {
  const {conversationId, logins} = findConversation(orgsByLogin, script);
  const messages = await seedMessages(orgsByLogin, conversationId, script);
  for (const login of logins) {
    const {client, orgId} = orgsByLogin[login];
    const lastRead = messages.slice(0, script.readCounts?.[login]).at(-1);
    await client.realtime.sendRequest('message.read', {
      orgId,
      conversationId,
      sequence: lastRead?.createdSequence ?? 0,
    });
  }
  if (script.report) {
    const orgs = logins.map(login => orgsByLogin[login]);
    await seedReport(orgs, conversationId, script.report);
  }
};

export const seedChat = orgsByLogin =>
  Promise.all(
    CHAT_SCRIPTS.map(script => seedConversation(orgsByLogin, script)),
  );
