import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {gamePlayers, games} from '../src/db/schema/games.js';
import {HOST_TIMEOUT_MS, expireGames} from '../src/modules/games/lifecycle.js';
import {endMembership} from '../src/modules/members/removal.js';
import {runOrgTransaction} from '../src/modules/orgs/transaction.js';
import {createActivity, createGameFixture, postGame} from './support/games.js';
import {setUpServer} from './support/testServer.js';

const server = setUpServer();

const listGames = async (user, org) =>
  (await user.sendRequest('GET', `/orgs/${org.id}/games`)).body.games;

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

  it('sends states to players, and only the start to other members', async () => {
    const {owner, host, player, connectUser} = await createGameFixture(server);
    const otherMember = await connectUser(owner);

    await host.publishState('intro');
    await host.publishState('question');

    expect(await player.listPushes('game.state')).toHaveLength(3);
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

  it('hides the game from a user outside the organisation', async () => {
    const {connectUser} = await createGameFixture(server);
    const nonMember = await connectUser(await server.createUser());

    expect(await nonMember.sendGameFrame('game.join')).toMatchObject({
      code: 'not_found',
    });
  });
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

describe('a game whose host never returns', () => {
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

  it('expires, unlike a game with an active host', async () => {
    const {context} = server.backend;
    const {org, owner, game} = await createGameFixture(server, 'reveal');
    const active = await createGameFixture(server);
    await context.db
      .update(games)
      .set({hostSeenAt: new Date(Date.now() - HOST_TIMEOUT_MS - 1)})
      .where(eq(games.id, game.id));

    await expireGames(context);

    expect(await listGames(owner, org)).toEqual([]);
    expect(
      await context.db.$count(gamePlayers, eq(gamePlayers.gameId, game.id)),
    ).toBe(0);
    expect(await listGames(active.owner, active.org)).toHaveLength(1);
  });

  it('ends when the host is removed', async () => {
    const {org, owner, member} = await createGameFixture(server);

    await runOrgTransaction(server.backend.context, org.id, transaction =>
      endMembership(transaction, member.id),
    );

    expect(await listGames(owner, org)).toEqual([]);
  });
});
