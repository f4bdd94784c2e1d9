import {describe, expect, it} from 'vitest';
import {finishIntro, setUpGames} from '../support/gameFixture';
import {
  commitActivity,
  getHostSession,
  joinRunningGame,
} from '../support/games';
import {commitRecord} from '../support/orgActions';
import {PHOTO_ASSET} from '../support/posts';

const {createOrgPhones} = setUpGames();

describe('hosting', () => {
  it('lets a member host and play questions that they could not read before', async () => {
    const [author, host] = await createOrgPhones('Maya', 'Tom');
    const activity = await commitActivity(author, {hasAuthorSeenAnswers: true});
    await host.org.records.loadAllPages({
      type: 'question_set',
      parentId: activity.id,
    });
    await host.org.synchronize();

    await host.org.games.hostGame(activity.id);

    expect(getHostSession(host).store.getState()).toMatchObject({
      isHostPlaying: true,
      questions: [{answer: 'Canberra'}],
    });
    expect(host.org.records.listRecords('question_set')).toEqual([]);
  });

  it('lets an author who has seen the answers only watch another host’s game', async () => {
    const [author, host, player] = await createOrgPhones(
      'Maya',
      'Tom',
      'Priya',
    );
    const activity = await commitActivity(author, {hasAuthorSeenAnswers: true});
    const {gameId} = await host.org.games.hostGame(activity.id);

    await author.org.games.joinGame(gameId);
    const {view} = await joinRunningGame(player);

    expect(view.teams.flatMap(team => team.memberIds)).toEqual([
      host.userId,
      player.userId,
    ]);
  });

  it('announces no game when the host aborts while the questions load', async () => {
    const [host] = await createOrgPhones('Maya');
    const activity = await commitActivity(host);
    const controller = new AbortController();
    host.client.httpClient.interceptors.request.use(request => {
      if (request.params?.type === 'question_set') {
        controller.abort();
      }
      return request;
    });

    await expect(
      host.org.games.hostGame(activity.id, {signal: controller.signal}),
    ).rejects.toMatchObject({code: 'game_ended'});

    expect(getHostSession(host)).toBeNull();
    expect(await host.client.api.listRunningGames(host.org.orgId)).toEqual({
      games: [],
    });
  });

  it('opens a baby photo question once the players have downloaded it', async () => {
    const [author, host, player] = await createOrgPhones(
      'Maya',
      'Tom',
      'Priya',
    );
    const activity = await commitActivity(author, {
      template: 'baby_photo',
      questions: [],
      questionCount: 12,
    });
    await commitRecord(author, {
      type: 'photo_submission',
      parentId: activity.id,
      data: {
        media: await author.org.media.prepareMedia(PHOTO_ASSET),
      },
    });
    await host.org.games.hostGame(activity.id);
    await joinRunningGame(player);

    getHostSession(host).startGame();
    const {view} = await finishIntro(player);

    player.setOnline(false);
    await expect(
      player.org.media.getFileUri(view.question.media.thumbnail),
    ).resolves.toMatch(/\.jpg$/);
    expect([...view.question.choices].sort()).toEqual(['Maya', 'Priya', 'Tom']);
  });

  it('announces no game when nobody has submitted a baby photo', async () => {
    const [host] = await createOrgPhones('Maya');
    const activity = await commitActivity(host, {
      template: 'baby_photo',
      questions: [],
      questionCount: 12,
    });

    await expect(host.org.games.hostGame(activity.id)).rejects.toMatchObject({
      code: 'no_baby_photos',
    });

    expect(await host.client.api.listRunningGames(host.org.orgId)).toEqual({
      games: [],
    });
  });
});
