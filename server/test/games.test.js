import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {gamePlayers, games} from '../src/db/schema/games.js';
import {HOST_TIMEOUT_MS, expireGames} from '../src/modules/games/lifecycle.js';
import {endMembership} from '../src/modules/members/removal.js';
import {runOrgTransaction} from '../src/modules/orgs/transaction.js';
import {countLockWaiters, holdLock} from './support/database.js';
import {createActivity, createGameFixture, postGame} from './support/games.js';
import {deleteRecord} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const server = setUpServer();

const listGames = async (user, org) =>
  (await user.sendRequest('GET', `/orgs/${org.id}/games`)).body.games;

const removeMember = (org, user) =>
  runOrgTransaction(server.backend.context, org.id, transaction =>
    endMembership(transaction, user.id),
  );

const lockGame = game =>
  holdLock(
    server.backend,
    `select from games where id = '${game.id}' for no key update`,
  );

describe('hosting', () => {
  it('allows one running game per activity', async () => {
    const {owner, activity} = await createGameFixture(server);

    expect((await postGame(owner, activity)).body).toMatchObject({
      code: 'game_running',
    });
  });

  it('allows one running game per host', async () => {
    const {org, owner, member} = await createGameFixture(server);

    expect(
      (await postGame(member, await createActivity(org, owner))).body,
    ).toMatchObject({code: 'already_hosting'});
  });

  it('replaces a game that the host never published', async () => {
    const {org, owner} = await server.createOrgFixture();
    const activity = await createActivity(org, owner);
    await postGame(owner, activity);

    expect((await postGame(owner, activity)).status).toBe(200);
  });

  it('sends every state to the players', async () => {
    const {host, player} = await createGameFixture(server);

    await host.publishState('intro');

    expect(await player.listPushes('game.state')).toMatchObject([
      {game: {phase: 'lobby'}},
      {game: {phase: 'intro'}},
    ]);
  });

  it('sends only the start to members who have not joined', async () => {
    const {owner, host, connectUser} = await createGameFixture(server);
    const otherMember = await connectUser(owner);

    await host.publishState('intro');
    await host.publishState('question');

    expect(await otherMember.listPushes('game.state')).toEqual([]);
    expect(await otherMember.listPushes('game.changed')).toMatchObject([
      {game: {phase: 'intro'}},
    ]);
  });

  it("refuses the host's frames from a player", async () => {
    const {player} = await createGameFixture(server);

    expect(await player.publishState('intro')).toMatchObject({
      code: 'forbidden',
    });
    expect(await player.sendGameFrame('game.resume')).toMatchObject({
      code: 'forbidden',
    });
  });

  it('refuses to reopen a revealed question', async () => {
    const {host} = await createGameFixture(server, 'reveal');

    expect(await host.publishState('question')).toMatchObject({
      code: 'stale_game_state',
    });
  });
});

describe('joining', () => {
  it('gives simultaneous players distinct indexes', async () => {
    const {org, owner, connectUser} = await createGameFixture(server);
    const sockets = await Promise.all(
      [1, 2, 3, 4].map(async () =>
        connectUser(await server.addMember(org, owner)),
      ),
    );

    const responses = await Promise.all(
      sockets.map(socket => socket.sendGameFrame('game.join')),
    );

    expect(responses.map(response => response.playerIndex).sort()).toEqual([
      2, 3, 4, 5,
    ]);
  });

  it('gives a returning player their index again', async () => {
    const {player} = await createGameFixture(server);
    await player.sendGameFrame('game.leave');

    expect(await player.sendGameFrame('game.join')).toMatchObject({
      playerIndex: 1,
    });
  });

  it("serves other requests while many joins wait for the game's lock", async () => {
    const {org, owner, game, connectUser} = await createGameFixture(server);
    const {sendGameFrame} = await connectUser(owner);
    const lock = await lockGame(game);
    const poolSize = server.backend.context.db.$client.options.max;
    const joins = Array.from({length: poolSize}, () =>
      sendGameFrame('game.join'),
    );
    await expect
      .poll(() => countLockWaiters(server.backend))
      .toBeGreaterThan(0);

    const runningGames = await listGames(owner, org);
    await lock.release();
    await Promise.all(joins);

    expect(runningGames).toHaveLength(1);
  });

  it('gives simultaneous joins of one player the same index', async () => {
    const {owner, game} = await createGameFixture(server);
    const {enqueueJoin} = server.backend.context;

    const players = await Promise.all([
      enqueueJoin(game.id, owner.id),
      enqueueJoin(game.id, owner.id),
    ]);

    expect(players.map(player => player.playerIndex)).toEqual([2, 2]);
  });

  it('sends no state to a member who was removed while joining', async () => {
    const {org, owner, game, host, connectUser} =
      await createGameFixture(server);
    const user = await server.addMember(org, owner);
    const socket = await connectUser(user);
    const lock = await lockGame(game);
    const joining = socket.sendGameFrame('game.join');
    await expect.poll(() => countLockWaiters(server.backend)).toBe(1);
    await removeMember(org, user);
    await lock.release();
    await joining;

    await host.publishState('intro');

    expect(await socket.listPushes('game.state')).toEqual([]);
  });

  it('hides the game from a user outside the organisation', async () => {
    const {connectUser} = await createGameFixture(server);
    const nonMember = await connectUser(await server.createUser());

    expect(await nonMember.sendGameFrame('game.join')).toMatchObject({
      code: 'not_found',
    });
  });
});

describe('leaving', () => {
  it.each(['player', 'host'])(
    'is reported once to the %s who left',
    async name => {
      const {[name]: socket} = await createGameFixture(server);

      await socket.sendGameFrame('game.leave');

      const pushes = await socket.listPushes('game.player');
      expect(pushes.filter(({player}) => player.hasLeft)).toHaveLength(1);
    },
  );
});

describe('a paused organisation', () => {
  it('refuses every game frame from a member', async () => {
    const {org, host, player} = await createGameFixture(server, 'question');
    await server.updateOrgRow(org, {isPaused: true});

    const responses = await Promise.all([
      host.publishState('locked'),
      host.sendGameFrame('game.resume'),
      player.sendGameFrame('game.join'),
      player.sendGameFrame('game.leave'),
      player.sendGameFrame('game.ready', {questionIndex: 0}),
      player.submitAnswer(),
    ]);

    expect(responses.map(response => response.code)).toEqual(
      Array(6).fill('org_paused'),
    );
  });

  it('refuses a new game from a member', async () => {
    const {org, owner, member} = await server.createOrgFixture({
      isPaused: true,
    });

    expect(
      (await postGame(member, await createActivity(org, owner))).body,
    ).toMatchObject({code: 'org_paused'});
  });
});

describe('a running game', () => {
  it('can be ended by an admin', async () => {
    const {org, owner, game, player} = await createGameFixture(
      server,
      'reveal',
    );

    await owner.sendRequest('DELETE', `/games/${game.id}`);

    expect((await player.listPushes('game.changed')).at(-1).game.phase).toBe(
      'cancelled',
    );
    expect(await listGames(owner, org)).toEqual([]);
  });

  it('cannot be ended by a player', async () => {
    const {playerUser, game} = await createGameFixture(server, 'reveal');

    expect(
      (await playerUser.sendRequest('DELETE', `/games/${game.id}`)).status,
    ).toBe(403);
  });

  const expireGame = async game => {
    const {context} = server.backend;
    await context.db
      .update(games)
      .set({hostSeenAt: new Date(Date.now() - HOST_TIMEOUT_MS - 1)})
      .where(eq(games.id, game.id));
    await expireGames(context);
  };

  it('expires only when its host has timed out', async () => {
    const {org, owner, game} = await createGameFixture(server, 'reveal');
    const active = await createGameFixture(server);

    await expireGame(game);

    expect(await listGames(owner, org)).toEqual([]);
    expect(await listGames(active.owner, active.org)).toHaveLength(1);
  });

  it("loses its players' rows when it expires", async () => {
    const {db} = server.backend.context;
    const {game} = await createGameFixture(server, 'reveal');

    await expireGame(game);

    expect(await db.$count(gamePlayers, eq(gamePlayers.gameId, game.id))).toBe(
      0,
    );
  });

  it('ends when the host is removed', async () => {
    const {org, owner, member} = await createGameFixture(server);

    await removeMember(org, member);

    expect(await listGames(owner, org)).toEqual([]);
  });

  it.each([
    ['activity', 'activityId'],
    ['event', 'eventId'],
  ])('is cancelled when its %s is deleted', async (type, idName) => {
    const {org, owner, game, player} = await createGameFixture(server);

    await deleteRecord(owner, {orgId: org.id, id: game[idName]});

    expect((await player.listPushes('game.changed')).at(-1)).toMatchObject({
      game: {id: game.id, phase: 'cancelled'},
    });
  });

  it('continues when another activity is deleted', async () => {
    const {org, owner} = await createGameFixture(server);

    await deleteRecord(owner, await createActivity(org, owner));

    expect(await listGames(owner, org)).toHaveLength(1);
  });
});
