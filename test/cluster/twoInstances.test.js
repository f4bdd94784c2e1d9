import {randomBytes} from 'node:crypto';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import {startProcessBackend} from '../../server/dev/processBackend';
import {commitDirectMessage, listMessageBodies} from '../support/chat';
import {getPlayerInPhase} from '../support/gameFixture';
import {
  answerQuestion,
  commitActivity,
  getHostSession,
  joinRunningGame,
  waitForState,
} from '../support/games';
import {assembleOrg} from '../support/orgActions';
import {buildAccount, startPhone} from '../support/phone';
import {commitPost, listPostBodies} from '../support/posts';
import {startRedisProxy} from './redisProxy';

const MAX_INVITE_ATTEMPTS = 20;

let redisProxy;
let backend;

beforeAll(async () => {
  if (!process.env.REDIS_URL) {
    throw new Error('REDIS_URL must be set, such as redis://localhost:6379');
  }
  redisProxy = await startRedisProxy(process.env.REDIS_URL);
  backend = await startProcessBackend({
    instanceCount: 2,
    environment: {REDIS_URL: redisProxy.url, LOG_LEVEL: 'error'},
  });
});

afterAll(async () => {
  await backend?.stopBackend();
  await redisProxy?.close();
});

const connectPhone = async (instanceIndex, account) => {
  const {apiUrl} = backend.instances[instanceIndex];
  const phone = await startPhone({apiUrl, account});
  onTestFinished(phone.dispose);
  await waitForState(phone.client.connection.store, state => state.isConnected);
  return phone;
};

/** Returns one member of a new organisation on each of `instanceIndexes`. */
const connectOrgPhones = async (...instanceIndexes) => {
  const phones = await Promise.all(
    instanceIndexes.map(index => connectPhone(index)),
  );
  await assembleOrg(phones);
  return phones;
};

/** Returns two phones of one user, on different instances. */
const connectUserPhones = async () => {
  const account = buildAccount();
  return [await connectPhone(0, account), await connectPhone(1, account)];
};

const waitForEvent = (phone, type) =>
  new Promise(resolve => phone.client.realtime.subscribe(type, resolve));

const lookUpUnknownInvite = phone =>
  phone.client.httpClient
    .post('/invites/lookup', {lookupToken: randomBytes(32).toString('base64')})
    .catch(error => error.code);

it('pushes a post to a member on the other instance', async () => {
  const [author, reader] = await connectOrgPhones(0, 1);
  const pushedIds = [];
  reader.org.subscribeToPush('record.changed', ({record}) =>
    pushedIds.push(record.id),
  );

  const {id} = await commitPost(author, 'pushed');

  await expect.poll(() => pushedIds).toContain(id);
});

it('relays a message to the other instance before the drive has it', async () => {
  const [sender, recipient] = await connectOrgPhones(0, 1);
  const {parentId} = await commitDirectMessage(sender, recipient, 'first');
  backend.google.faults.setSwitches(sender.account.email, {
    writeBarrier: new Promise(() => {}),
  });

  await sender.org.chat.sendMessage(parentId, {body: 'relayed'});

  await expect
    .poll(() => listMessageBodies(recipient, parentId))
    .toEqual(['first', 'relayed']);
});

it('scores the players of a game on both instances', async () => {
  const [host, ...players] = await connectOrgPhones(0, 0, 1);
  const activity = await commitActivity(host, {hasAuthorSeenAnswers: true});
  await host.org.games.hostGame(activity.id);
  await Promise.all(players.map(joinRunningGame));
  getHostSession(host).startGame();

  await Promise.all(players.map(phone => answerQuestion(phone, 'Canberra')));

  const results = await Promise.all(
    players.map(phone => getPlayerInPhase(phone, 'reveal')),
  );
  expect(results.map(({score}) => score >= 100)).toEqual([true, true]);
});

it('ends a session whose socket is on the other instance', async () => {
  const [currentPhone, otherPhone] = await connectUserPhones();

  await currentPhone.client.session.endOtherSessions();

  await expect
    .poll(() => otherPhone.client.session.store.getState().status)
    .toBe('signedOut');
});

it("counts a user's invite attempts across instances", async () => {
  const phones = await connectUserPhones();
  const codes = [];

  for (let index = 0; index <= MAX_INVITE_ATTEMPTS; index++) {
    codes.push(await lookUpUnknownInvite(phones[index % 2]));
  }

  expect(codes.slice(-2)).toEqual(['invite_not_found', 'rate_limited']);
});

describe('a Redis interruption', () => {
  it('is followed by a reconnect that delivers the missed post', async () => {
    const [author, reader] = await connectOrgPhones(0, 1);
    const reconnected = waitForEvent(reader, 'open');
    redisProxy.interrupt();
    await commitPost(author, 'missed');

    redisProxy.restore();
    await reconnected;

    await expect.poll(() => listPostBodies(reader)).toEqual(['missed']);
  });

  it('leaves invite attempts limited on each instance', async () => {
    const phone = await connectPhone(0);
    redisProxy.interrupt();
    onTestFinished(redisProxy.restore);

    for (let index = 0; index < MAX_INVITE_ATTEMPTS; index++) {
      await lookUpUnknownInvite(phone);
    }

    expect(await lookUpUnknownInvite(phone)).toBe('rate_limited');
  });
});
