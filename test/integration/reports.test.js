import {describe, expect, it} from 'vitest';
import {selectReportNotes} from '../../src/domain/chat/reports';
import {setUpBackend} from '../support/backend';
import {
  commitDirectMessage,
  commitMessage,
  commitReaction,
  commitReport,
  createTeamChat,
  loadTranscriptBodies,
  setTeamPhones,
  waitForOutbox,
} from '../support/chat';
import {PHOTO_PATH, commitPost} from '../support/posts';

const {createOrgPhones} = setUpBackend();

const createTrio = () => createOrgPhones('Ada', 'Ben', 'Cy');

/** Resolves to the first report of the list, with its notes. */
const loadReport = async ({org}, role) => {
  const [report] = (await org.reports.fetchReportPage({role})).items;
  const notes = org.records.listRecords('report_note', report.id);
  return {...report, ...selectReportNotes(report, notes)};
};

describe('the transcript', () => {
  it('holds the messages and reactions up to the report', async () => {
    const [admin, ben, cy] = await createTrio();
    const message = await commitDirectMessage(cy, ben, 'before');
    await commitReaction(ben, message, '😮');
    const report = await commitReport(ben, cy);
    await commitDirectMessage(cy, ben, 'after');
    await commitReaction(cy, message, '😂');

    const {items} = await admin.org.reports.fetchTranscriptPage(report);

    expect(items).toMatchObject([
      {data: {body: 'before'}, reactions: [{data: {emoji: '😮'}}]},
    ]);
  });

  it("stays out of the reviewer's cache", async () => {
    const [admin, ben, cy] = await createTrio();
    await commitDirectMessage(cy, ben, 'private');
    const report = await commitReport(ben, cy);

    await loadTranscriptBodies(admin, report);
    await admin.org.synchronize();

    expect(admin.org.records.listRecords('message')).toEqual([]);
  });

  it('starts where the reporter joined the team', async () => {
    const [admin, ben, cy] = await createTrio();
    const {teamId, conversationId} = await createTeamChat(admin, [cy]);
    await commitMessage(cy, conversationId, 'before Ben');
    await setTeamPhones(admin, teamId, [ben, cy]);
    await commitMessage(cy, conversationId, 'with Ben');

    const report = await commitReport(ben, cy, {subject: {conversationId}});

    expect(await loadTranscriptBodies(admin, report)).toEqual(['with Ben']);
  });

  it.each([
    ['edited', (chat, message) => chat.editMessage(message, 'polite')],
    ['deleted', (chat, message) => chat.deleteMessage(message.id)],
  ])(
    "keeps the reporter's copy of a message %s after the report",
    async (label, changeMessage) => {
      const [admin, ben, cy] = await createTrio();
      const message = await commitDirectMessage(cy, ben, 'rude');
      await ben.org.synchronize();
      const report = await commitReport(ben, cy);

      await changeMessage(cy.org.chat, message);
      await waitForOutbox(cy);

      const {items} = await admin.org.reports.fetchTranscriptPage(report);
      const {reasonNote} = await loadReport(admin, 'reviewer');
      expect(items).toMatchObject([{data: null, isChangedAfterReport: true}]);
      expect(reasonNote.data.excerptsByRecordId).toEqual({
        [message.id]: 'rude',
      });
    },
  );

  it('opens earlier photos only, until the report is closed', async () => {
    const [admin, ben, cy] = await createTrio();
    const sendPhoto = async () => {
      const photo = await cy.org.media.prepareMedia({
        kind: 'photo',
        uri: PHOTO_PATH,
      });
      await commitDirectMessage(cy, ben, '', {media: [photo]});
      return photo;
    };
    const canDownload = file =>
      admin.org.media.getFileUri(file).then(Boolean, () => false);
    const earlierPhoto = await sendPhoto();
    const report = await commitReport(ben, cy);
    const laterPhoto = await sendPhoto();

    const whileOpen = await canDownload(earlierPhoto.thumbnail);
    const later = await canDownload(laterPhoto.thumbnail);
    await admin.org.reports.closeReport(report.id, 'Done');
    const onceClosed = await canDownload(earlierPhoto.file);

    expect([whileOpen, later, onceClosed]).toEqual([true, false, false]);
  });
});

it('shows the reporter the status and the outcome', async () => {
  const [admin, ben, cy] = await createTrio();
  await commitDirectMessage(cy, ben, 'rude');
  const report = await commitReport(ben, cy);
  await admin.org.synchronize();

  await admin.org.reports.closeReport(report.id, 'We spoke to Cy');
  await waitForOutbox(admin);

  expect(await loadReport(ben, 'reporter')).toMatchObject({
    status: 'closed',
    outcomeNote: {data: {body: 'We spoke to Cy'}},
  });
});

it('queues a reported post while the organisation is paused', async () => {
  const [admin, ben, cy] = await createTrio();
  const post = await commitPost(cy, 'Buy my coins');
  await admin.org.admin.updateSettings({isPaused: true});

  await commitReport(ben, cy, {subject: {recordId: post.id}, body: 'Again'});

  expect(await loadReport(admin, 'reviewer')).toMatchObject({
    subjectType: 'post',
    subjectId: post.id,
    reportedUserId: cy.userId,
    reasonNote: {data: {reason: 'harassment', body: 'Again'}},
  });
});

it('shares a report about the only admin with the next admin appointed', async () => {
  const [admin, ben, cy] = await createTrio();
  await commitDirectMessage(admin, ben, 'rude');
  const report = await commitReport(ben, admin);

  await admin.org.admin.setRole(cy.userId, 'admin');

  await expect.poll(() => cy.org.reports.store.getState().openCount).toBe(1);
  expect(await loadTranscriptBodies(cy, report)).toEqual(['rude']);
});
