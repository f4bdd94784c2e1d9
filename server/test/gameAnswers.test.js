import {eq} from 'drizzle-orm';
import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {gameAnswers} from '../src/db/schema/games.js';
import {createAnswerQueue, submitAnswer} from '../src/modules/games/answers.js';
import {countLockWaiters} from './support/database.js';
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

  it('is accepted from an admin while the organisation is paused', async () => {
    const {org, owner, connectUser} = await createGameFixture(
      server,
      'question',
    );
    const admin = await connectUser(owner);
    await admin.sendGameFrame('game.join');
    await server.updateOrgRow(org, {isPaused: true});

    expect(await admin.submitAnswer()).toEqual({receivedAtMs: Date.now()});
  });

  it('is counted in the acknowledgement of the lock', async () => {
    const {host, player} = await createGameFixture(server, 'question');
    await player.submitAnswer();

    expect(await host.publishState('locked')).toMatchObject({answerCount: 1});
  });

  it('is requested again from its player alone when the host resumes', async () => {
    const {host, player} = await createGameFixture(server, 'question');
    await player.submitAnswer();

    await host.sendGameFrame('game.resume');

    expect(await player.listPushes('game.resend')).toHaveLength(1);
    expect(await host.listPushes('game.resend')).toEqual([]);
  });
});

describe('an answer that is resent to another instance', () => {
  /** Resolves to `submitToNewInstance(db)`, which sends the same answer on each call. */
  const createResendFixture = async () => {
    const {org, game, playerUser} = await createGameFixture(server, 'question');
    const {hub} = server.backend.context;
    const payload = {
      gameId: game.id,
      questionIndex: 0,
      keyId: org.id,
      envelope: buildEnvelope(),
    };
    return db =>
      submitAnswer(
        {enqueueAnswer: createAnswerQueue({db, hub})},
        {userId: playerUser.id, payload},
      );
  };

  it('keeps its original time after the deadline', async () => {
    const {db} = server.backend.context;
    const submitToNewInstance = await createResendFixture();
    const {receivedAtMs} = await submitToNewInstance(db);

    advanceClock(60_000);

    expect(await submitToNewInstance(db)).toEqual({receivedAtMs});
  });

  it('keeps its original time while the first insert is still committing', async () => {
    const {db} = server.backend.context;
    const submitToNewInstance = await createResendFixture();
    let resending;

    const {receivedAtMs} = await db.transaction(async transaction => {
      const response = await submitToNewInstance(transaction);
      advanceClock(1000);
      resending = submitToNewInstance(db);
      await expect.poll(() => countLockWaiters(server.backend)).toBe(1);
      return response;
    });

    expect(await resending).toEqual({receivedAtMs});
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
