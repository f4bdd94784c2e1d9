import {describe, expect, it, onTestFinished} from 'vitest';
import {countUnreadMessages} from '../../src/domain/chat/conversationState';
import {getDeliveryStatus} from '../../src/domain/chat/messages';
import {AppError} from '../../src/domain/appError';
import {CHAT_NOTIFICATION_RULES} from '../../src/stores/notifications/rules/chat';
import {setUpBackend} from '../support/backend';
import {
  commitDirectMessage,
  commitMessage,
  createTeamChat,
  getDirectId,
  listMessageBodies,
  loadMessageBodies,
  waitForOutbox,
} from '../support/chat';
import {commitPost} from '../support/posts';

const HOUR_MS = 60 * 60_000;
const {backend, createOrgPhones} = setUpBackend();

const createPair = async () => {
  const [ada, ben] = await createOrgPhones('Ada', 'Ben');
  return {ada, ben, conversationId: getDirectId(ada, ben)};
};

const getBadgeCount = ({org}) =>
  countUnreadMessages(org.chat.store.getState().conversationsById);

const getStatus = ({org}, message) =>
  getDeliveryStatus(
    org.records.getRecord(message.id),
    org.chat.getConversation(message.parentId) ?? {},
  );

/** Makes the owner's drive hold every write. Returns `releaseWrites(switches)`. */
const holdDriveWrites = owner => {
  const setSwitches = switches =>
    backend.google.faults.setSwitches(owner.account.email, switches);
  let resolveBarrier;
  setSwitches({
    writeBarrier: new Promise(resolve => (resolveBarrier = resolve)),
  });
  onTestFinished(() => resolveBarrier());
  return switches => {
    setSwitches(switches);
    resolveBarrier();
  };
};

describe('order', () => {
  it("is the same on both phones when one phone's clock is an hour slow", async () => {
    const {ada, ben, conversationId} = await createPair();
    ben.client.getServerTimeMs = () => Date.now() - HOUR_MS;

    await commitDirectMessage(ada, ben, 'Lunch?');
    await commitDirectMessage(ben, ada, 'Yes');

    expect([
      await loadMessageBodies(ada, conversationId),
      await loadMessageBodies(ben, conversationId),
    ]).toEqual([
      ['Lunch?', 'Yes'],
      ['Lunch?', 'Yes'],
    ]);
  });

  it('puts an answer after the relayed message whose drive write is slow', async () => {
    const {ada, ben, conversationId} = await createPair();
    await commitDirectMessage(ada, ben, 'Hello');
    let resolveBarrier;
    const barrier = new Promise(resolve => (resolveBarrier = resolve));
    backend.google.faults.setSwitches(ada.account.email, {
      failures: [{barrier, operation: 'write'}],
    });
    await ada.org.chat.sendMessage(conversationId, {body: 'Lunch?'});
    await expect
      .poll(() => listMessageBodies(ben, conversationId))
      .toContain('Lunch?');

    await ben.org.chat.sendMessage(conversationId, {body: 'Yes'});
    // A later write commits first, as the answer would if it did not wait.
    await commitPost(ben, 'Later');
    resolveBarrier();
    await Promise.all([ada, ben].map(waitForOutbox));

    expect(await loadMessageBodies(ada, conversationId)).toEqual([
      'Hello',
      'Lunch?',
      'Yes',
    ]);
  });

  it('is kept when the first of three queued messages times out once', async () => {
    const {ada, ben, conversationId} = await createPair();
    const {realtime} = ada.client;
    const {sendRequest} = realtime;
    let sendCount = 0;
    realtime.sendRequest = (type, payload) =>
      type === 'message.send' && ++sendCount === 1
        ? Promise.reject(new AppError('timeout', `No ack for ${type}`))
        : sendRequest(type, payload);

    for (const body of ['1', '2', '3']) {
      await ada.org.chat.sendMessage(conversationId, {body});
    }
    await waitForOutbox(ada);

    expect({
      sendCount,
      bodies: await loadMessageBodies(ben, conversationId),
    }).toEqual({sendCount: 4, bodies: ['1', '2', '3']});
  });
});

describe('a new conversation', () => {
  it('is one conversation when both members start it at once', async () => {
    const {ada, ben, conversationId} = await createPair();

    await Promise.all([
      commitDirectMessage(ada, ben, 'from Ada'),
      commitDirectMessage(ben, ada, 'from Ben'),
    ]);

    for (const phone of [ada, ben]) {
      const bodies = await loadMessageBodies(phone, conversationId);
      expect(bodies.sort()).toEqual(['from Ada', 'from Ben']);
      expect(
        Object.keys(phone.org.chat.store.getState().conversationsById),
      ).toEqual([conversationId]);
    }
  });

  it('delivers a first message typed offline between two restarts', async () => {
    const {ada, ben, conversationId} = await createPair();
    ada.setOnline(false);
    await ada.restartApp();
    await ada.org.chat.sendMessage(getDirectId(ada, ben), {body: 'Hello'});
    await ada.restartApp();

    ada.setOnline(true);
    await waitForOutbox(ada);

    expect(await loadMessageBodies(ben, conversationId)).toEqual(['Hello']);
  });

  it('names the reason when its recipient was removed', async () => {
    const {ada, ben, conversationId} = await createPair();
    await ada.org.admin.removeMember(ben.userId);
    await ada.org.synchronize();

    await expect(
      commitMessage(ada, conversationId, 'Hello'),
    ).rejects.toMatchObject({code: 'recipient_unavailable'});
  });
});

describe('while the drive holds a write open', () => {
  const relayMessage = async () => {
    const {ada, ben, conversationId} = await createPair();
    const releaseWrites = holdDriveWrites(ada);
    const id = await ada.org.chat.sendMessage(conversationId, {body: 'Hi'});
    const listBodies = () => listMessageBodies(ben, conversationId);
    await expect.poll(listBodies).toEqual(['Hi']);
    return {ada, ben, id, listBodies, releaseWrites};
  };

  it('the recipient already has the message, outside the cache', async () => {
    const {ada, ben, id} = await relayMessage();

    expect(ada.org.records.getRecord(id).syncState).toBe('pending');
    expect(ben.org.records.getRecord(id)).toBeUndefined();
  });

  it('the commit replaces the relayed message', async () => {
    const {ben, listBodies, releaseWrites} = await relayMessage();

    releaseWrites();

    await expect
      .poll(() => ben.org.chat.relay.store.getState().items)
      .toEqual([]);
    expect(listBodies()).toEqual(['Hi']);
  });

  it("a failed write removes the message from the recipient's phone", async () => {
    const {listBodies, releaseWrites} = await relayMessage();

    releaseWrites({isFull: true});

    await expect.poll(listBodies).toEqual([]);
  });

  it('a recipient who could miss the retraction drops the message', async () => {
    const {ben, listBodies} = await relayMessage();

    ben.setOnline(false);

    expect(listBodies()).toEqual([]);
  });

  it('a reaction waits for the commit', async () => {
    const {ada, ben, id, releaseWrites} = await relayMessage();
    const [message] = ben.org.chat.relay.store.getState().items;

    const toggled = ben.org.chat.toggleReaction(message, '👍');
    releaseWrites();
    await toggled;

    await expect
      .poll(() => ada.org.records.listRecords('reaction', id))
      .toMatchObject([{data: {emoji: '👍'}}]);
  });
});

describe('receipts', () => {
  const receiveInBackground = async () => {
    const {ada, ben, conversationId} = await createPair();
    ben.org.chat.activateConversation(conversationId);
    ben.adapters.appState.setValue(false);
    const message = await commitDirectMessage(ada, ben, 'Hi');
    await expect.poll(() => getStatus(ada, message)).toBe('delivered');
    return {ada, ben, message};
  };

  it('leave a message unread when its conversation is open in the background', async () => {
    const {ben} = await receiveInBackground();

    expect(getBadgeCount(ben)).toBe(1);
  });

  it('mark the message as read when the app returns to the foreground', async () => {
    const {ada, ben, message} = await receiveInBackground();

    ben.adapters.appState.setValue(true);

    expect(getBadgeCount(ben)).toBe(0);
    await expect.poll(() => getStatus(ada, message)).toBe('read');
  });

  it('report a message read offline after the reconnect', async () => {
    const {ada, ben, message} = await receiveInBackground();
    ben.setOnline(false);
    ben.adapters.appState.setValue(true);

    ben.setOnline(true);

    await expect.poll(() => getStatus(ada, message)).toBe('read');
  });

  it('stay at sent until an offline recipient reconnects', async () => {
    const {ada, ben} = await createPair();
    ben.setOnline(false);
    const message = await commitDirectMessage(ada, ben, 'Hi');
    await ada.org.synchronize();
    expect(getStatus(ada, message)).toBe('sent');

    ben.setOnline(true);

    await expect.poll(() => getStatus(ada, message)).toBe('delivered');
  });

  it('stop counting an unread message that its author deleted', async () => {
    const {ada, ben, message} = await receiveInBackground();

    await ada.org.chat.deleteMessage(message.id);

    await expect.poll(() => getBadgeCount(ben)).toBe(0);
  });
});

describe('the banner', () => {
  const findBannerKind = async (phone, record) => {
    await phone.org.synchronize();
    return CHAT_NOTIFICATION_RULES.find(
      rule =>
        rule.recordType === 'message' && rule.matchChange({record}, phone.org),
    )?.kind;
  };

  it('distinguishes a direct message from a team message', async () => {
    const {ada, ben} = await createPair();
    const team = await createTeamChat(ada, [ada, ben]);

    const direct = await commitDirectMessage(ada, ben, 'Hi');
    const inTeam = await commitMessage(ada, team.conversationId, 'Hi all');

    expect(await findBannerKind(ben, direct)).toBe('directMessage');
    expect(await findBannerKind(ben, inTeam)).toBe('teamMessage');
  });

  it('and the badge ignore a muted conversation', async () => {
    const {ada, ben, conversationId} = await createPair();
    const message = await commitDirectMessage(ada, ben, 'Hi');

    await ben.org.chat.setMuted(conversationId, true);

    expect(await findBannerKind(ben, message)).toBeUndefined();
    expect(getBadgeCount(ben)).toBe(0);
  });

  it('is not shown for the conversation on screen', async () => {
    const {ada, ben, conversationId} = await createPair();
    ben.org.chat.activateConversation(conversationId);

    const message = await commitDirectMessage(ada, ben, 'Hi');

    expect(await findBannerKind(ben, message)).toBeUndefined();
  });
});
