import {eq} from 'drizzle-orm';
import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {gameAnswers} from '../src/db/schema/games.js';
import {createAnswerQueue, submitAnswer} from '../src/modules/games/answers.js';
import {createBatchQueue} from '../src/modules/games/batchQueue.js';
import {buildEnvelope} from './support/factories.js';
import {createGameFixture} from './support/games.js';
import {setUpServer} from './support/testServer.js';

const server = setUpServer();
const advanceClock = durationMs => vi.setSystemTime(Date.now() + durationMs);

beforeEach(() => {
  advanceClock(0);
});
afterEach(() => {
  vi.useRealTimers();
});

describe('game.answer', () => {
  it('is forwarded to the host alone, with its arrival time', async () => {
    const {host, player, playerUser} = await createGameFixture(
      server,
      'question',
    );
    const envelope = buildEnvelope();

    await player.submitAnswer({envelope});

    expect(await host.listPushes('game.answer')).toMatchObject([
      {answers: [{userId: playerUser.id, envelope, receivedAtMs: Date.now()}]},
    ]);
    expect(await player.listPushes('game.answer')).toEqual([]);
  });

  it('is stored as a hash and a time only', async () => {
    const {game, player, playerUser} = await createGameFixture(
      server,
      'question',
    );

    await player.submitAnswer();

    expect(
      await server.backend.context.db
        .select()
        .from(gameAnswers)
        .where(eq(gameAnswers.gameId, game.id)),
    ).toEqual([
      {
        gameId: game.id,
        questionIndex: 0,
        userId: playerUser.id,
        contentHash: expect.stringMatching(/^.{44}$/),
        receivedAt: new Date(),
      },
    ]);
  });

  it('accepts the first of three simultaneous answers by one player', async () => {
    const {player} = await createGameFixture(server, 'question');

    const responses = await Promise.all(
      [1, 2, 3].map(() => player.submitAnswer()),
    );

    expect(responses.map(response => response.code)).toEqual([
      undefined,
      'already_answered',
      'already_answered',
    ]);
  });

  it('keeps its original time when it is resent to a restarted instance after the deadline', async () => {
    const {org, game, player, playerUser} = await createGameFixture(
      server,
      'question',
    );
    const payload = {
      gameId: game.id,
      questionIndex: 0,
      keyId: org.id,
      envelope: buildEnvelope(),
    };
    const {receivedAtMs} = await player.submitAnswer(payload);
    const restartedContext = {
      enqueueAnswer: createAnswerQueue(server.backend.context),
    };

    advanceClock(60_000);

    expect(
      await submitAnswer(restartedContext, {userId: playerUser.id, payload}),
    ).toEqual({receivedAtMs});
  });

  it.each([
    [19_999, undefined],
    [20_000, 'answer_late'],
  ])('after %i ms of 20 s has error code %s', async (elapsedMs, code) => {
    const {player} = await createGameFixture(server, 'question');

    advanceClock(elapsedMs);

    expect((await player.submitAnswer()).code).toBe(code);
  });

  it.each(['lobby', 'intro', 'locked', 'reveal'])(
    'is refused in phase %s',
    async phase => {
      const {player} = await createGameFixture(server, phase);

      expect(await player.submitAnswer()).toMatchObject({code: 'answer_late'});
    },
  );

  it('is refused for another question', async () => {
    const {player} = await createGameFixture(server, 'question');

    expect(await player.submitAnswer({questionIndex: 1})).toMatchObject({
      code: 'answer_late',
    });
  });

  it('is refused from a member who has not joined', async () => {
    const {owner, connectUser} = await createGameFixture(server, 'question');

    expect(await (await connectUser(owner)).submitAnswer()).toMatchObject({
      code: 'forbidden',
    });
  });

  it('is counted in the acknowledgement of the lock, and requested again on resume', async () => {
    const {host, player} = await createGameFixture(server, 'question');
    await player.submitAnswer();

    const {answerCount} = await host.publishState('locked');
    await host.sendGameFrame('game.resume');

    expect(answerCount).toBe(1);
    expect(await player.listPushes('game.resend')).toHaveLength(1);
    expect(await host.listPushes('game.resend')).toEqual([]);
  });
});

describe('a deadline', () => {
  it('is unchanged when the host publishes the question again', async () => {
    const {host} = await createGameFixture(server, 'question');
    const deadlineMs = Date.now() + 20_000;

    advanceClock(5000);

    expect((await host.publishState('question')).game).toMatchObject({
      deadlineMs,
    });
  });
});

describe('createBatchQueue', () => {
  it('processes the items that arrive during a batch in one further batch', async () => {
    const batches = [];
    let laterResults;
    const enqueue = createBatchQueue(async items => {
      batches.push(items);
      laterResults ??= Promise.all([2, 3, 4].map(enqueue));
      return items.map(item => item * 10);
    });

    expect(await enqueue(1)).toBe(10);

    expect(await laterResults).toEqual([20, 30, 40]);
    expect(batches).toEqual([[1], [2, 3, 4]]);
  });

  it('continues after a failed batch', async () => {
    const enqueue = createBatchQueue(
      vi
        .fn(async items => items)
        .mockRejectedValueOnce(new Error('connection lost')),
    );

    await expect(enqueue(1)).rejects.toThrow('connection lost');

    expect(await enqueue(2)).toBe(2);
  });
});
