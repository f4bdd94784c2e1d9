import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {buildRecord} from './support/factories.js';
import {createGameFixture} from './support/games.js';
import {
  createRecord,
  listRecords,
  putRecord,
  uploadMedia,
} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const server = setUpServer();

const countReadable = (users, org, type) =>
  Promise.all(
    users.map(
      async user => (await listRecords(user, org, {type})).body.records.length,
    ),
  );

const putResult = async ({org, game}, author) => {
  const record = buildRecord(org, author, {
    type: 'game_result',
    parentId: game.eventId,
    effectiveAt: new Date().toISOString(),
    attributes: {gameId: game.id},
  });
  return (await putRecord(author, record)).status;
};

describe('question_set', () => {
  it('is readable by its author, and by the host until the game ends', async () => {
    const {org, owner, member, playerUser, activity, host} =
      await createGameFixture(server);
    await createRecord(org, owner, {
      type: 'question_set',
      parentId: activity.id,
    });
    const users = [owner, member, playerUser];
    expect(await countReadable(users, org, 'question_set')).toEqual([1, 1, 0]);

    await host.publishState('finished');

    expect(await countReadable(users, org, 'question_set')).toEqual([1, 0, 0]);
  });

  it("cannot be created for another member's activity", async () => {
    const {org, member, activity} = await createGameFixture(server);

    const response = await putRecord(
      member,
      buildRecord(org, member, {type: 'question_set', parentId: activity.id}),
    );

    expect(response.status).toBe(403);
  });

  it('has media that players can download and other members cannot', async () => {
    const {org, owner, playerUser, activity} = await createGameFixture(server);
    const otherMember = await server.addMember(org, owner);
    const mediaRef = randomUUID();
    await uploadMedia(owner, org, Buffer.alloc(64), {mediaRef});
    await createRecord(org, owner, {
      type: 'question_set',
      parentId: activity.id,
      mediaRefs: [mediaRef],
    });

    expect(
      (await playerUser.sendRequest('GET', `/media/${mediaRef}`)).status,
    ).toBe(200);
    expect(
      (await otherMember.sendRequest('GET', `/media/${mediaRef}`)).status,
    ).toBe(404);
  });
});

describe('photo_submission', () => {
  it("is readable by its author, the activity's author and the host, but not by a player", async () => {
    const {org, owner, member, playerUser, activity} =
      await createGameFixture(server);
    const submitter = await server.addMember(org, owner);

    await createRecord(org, submitter, {
      type: 'photo_submission',
      parentId: activity.id,
    });

    expect(
      await countReadable(
        [submitter, owner, member, playerUser],
        org,
        'photo_submission',
      ),
    ).toEqual([1, 1, 1, 0]);
  });
});

describe('game_result', () => {
  it('is written once by the host', async () => {
    const fixture = await createGameFixture(server, 'finished');

    expect(await putResult(fixture, fixture.member)).toBe(200);
    expect(await putResult(fixture, fixture.member)).toBe(403);
  });

  it('cannot be written by an admin who did not host', async () => {
    const fixture = await createGameFixture(server, 'finished');

    expect(await putResult(fixture, fixture.owner)).toBe(403);
  });
});
