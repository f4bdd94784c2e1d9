import {describe, expect, it} from 'vitest';
import {findLastMessage} from '../../src/stores/chat/selectors';
import {setUpBackend} from '../support/backend';
import {
  commitDirectMessage,
  getDirectId,
  loadMessageBodies,
  waitForOutbox,
} from '../support/chat';

const {createOrgPhones} = setUpBackend();

const listTombstones = ({org}, conversationId) =>
  org.records.listTombstones('message', conversationId);

const buildExpectedTombstone = ({
  id,
  authorId,
  createdSequence,
  createdAt,
}) => ({
  id,
  authorId,
  createdSequence,
  createdAt,
  data: null,
});

const exchangeMessage = async () => {
  const [ada, ben] = await createOrgPhones('Ada', 'Ben');
  const message = await commitDirectMessage(ada, ben, 'deleted-text');
  await ben.org.synchronize();
  return {ada, ben, message};
};

describe('a deleted message', () => {
  const deleteMessage = async () => {
    const {ada, ben, message} = await exchangeMessage();
    await ada.org.chat.deleteMessage(message.id);
    await waitForOutbox(ada);
    await ben.org.synchronize();
    return {ada, ben, message};
  };

  it.each([
    ['author', 'ada'],
    ['recipient', 'ben'],
  ])(
    "keeps its position on the %s's phone after an offline restart",
    async (label, phoneName) => {
      const {message, [phoneName]: phone} = await deleteMessage();
      phone.setOnline(false);

      await phone.restartApp();

      expect(listTombstones(phone, message.parentId)).toMatchObject([
        buildExpectedTombstone(message),
      ]);
    },
  );

  it('keeps its position on a phone with an empty cache', async () => {
    const {ada, ben, message} = await deleteMessage();
    await ben.client.session.signOut();
    await ben.signIn();
    await ben.client.orgList.openOrg(ada.org.orgId);

    await loadMessageBodies(ben, message.parentId);

    expect(listTombstones(ben, message.parentId)).toMatchObject([
      buildExpectedTombstone(message),
    ]);
  });

  it('leaves its id but not its text in the stored cache', async () => {
    const {ben, message} = await deleteMessage();

    const storedText = JSON.stringify(
      await ben.org.cacheStorage.getAllValues(),
    );

    expect(storedText).toContain(message.id);
    expect(storedText).not.toContain('deleted-text');
  });

  it("is its conversation's last message until another follows", async () => {
    const {ada, ben, message} = await deleteMessage();
    const getLastId = () =>
      findLastMessage(ada.org.records, message.parentId).id;
    const idBefore = getLastId();

    const nextMessage = await commitDirectMessage(ada, ben, 'next');

    expect([idBefore, getLastId()]).toEqual([message.id, nextMessage.id]);
  });
});

it('marks a message at once when it is deleted offline', async () => {
  const {ada, message} = await exchangeMessage();
  ada.setOnline(false);

  await ada.org.chat.deleteMessage(message.id);

  expect(listTombstones(ada, message.parentId)).toMatchObject([
    {...buildExpectedTombstone(message), syncState: 'pending'},
  ]);
});

it('neither sends nor marks a message that is written and deleted offline', async () => {
  const [ada, ben] = await createOrgPhones('Ada', 'Ben');
  const conversationId = getDirectId(ada, ben);
  ada.setOnline(false);
  const id = await ada.org.chat.sendMessage(conversationId, {body: 'Oops'});

  await ada.org.chat.deleteMessage(id);

  expect(ada.org.records.listOutboxEntries()).toEqual([]);
  expect(listTombstones(ada, conversationId)).toEqual([]);
});
