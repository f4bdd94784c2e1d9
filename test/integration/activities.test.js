import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {loadPack} from '../../src/domain/activities/questionPacks';
import {
  MAX_ANSWER_LENGTH,
  MAX_CLUE_LENGTH,
  MAX_PROMPT_LENGTH,
  MAX_QUESTION_COUNT,
} from '../../src/domain/records/activities';
import {commitRound} from '../support/activities';
import {setUpBackend} from '../support/backend';
import {commitEvent} from '../support/eventActions';
import {commitRecord} from '../support/orgActions';
import {PHOTO_ASSET} from '../support/posts';

const {createOrgPhones} = setUpBackend();

const createEventFixture = async () => {
  const [author, member] = await createOrgPhones('Maya', 'Tom');
  return {
    author,
    member,
    eventId: (await commitEvent(author, 'Quiz night')).id,
  };
};

const listSourceIds = questionSet =>
  questionSet.data.questions.map(question => question.sourceId);

/** Every text field is at its maximum length, in characters of three bytes. */
const buildLargestQuestions = media => {
  const choices = [...'一二三四'].map(character =>
    character.repeat(MAX_ANSWER_LENGTH),
  );
  return Array.from({length: MAX_QUESTION_COUNT}, () => ({
    id: randomUUID(),
    prompt: '問'.repeat(MAX_PROMPT_LENGTH),
    clue: '謎'.repeat(MAX_CLUE_LENGTH),
    media,
    answerType: 'choice',
    choices,
    answer: choices[0],
    timeLimitSec: 60,
  }));
};

const commitGameResult = async (host, eventId, sourceIds) => {
  const {parentId: activityId} = await commitRound(host, {
    eventId,
    template: 'song',
  });
  const {id: gameId} = await host.client.api.createGame(
    host.org.orgId,
    activityId,
  );
  return commitRecord(host, {
    type: 'game_result',
    parentId: eventId,
    effectiveAt: new Date().toISOString(),
    attributes: {gameId},
    data: {
      gameId,
      activityId,
      sourceIds,
      title: 'Songs',
      template: 'song',
      questionCount: sourceIds.length,
      teams: ['fox', 'owl'].map(id => ({id, score: 0, memberIds: []})),
    },
  });
};

describe('drawing a round', () => {
  it('avoids the questions of a game that another member hosted', async () => {
    const {author, member, eventId} = await createEventFixture();
    const songIds = loadPack('song').entries.map(entry => entry.id);
    await commitGameResult(member, eventId, songIds.slice(8));

    const questionSet = await commitRound(author, {eventId, template: 'song'});

    expect(new Set(listSourceIds(questionSet))).toEqual(
      new Set(songIds.slice(0, 8)),
    );
  });

  it('avoids the questions of another activity in the event', async () => {
    const {author, eventId} = await createEventFixture();

    const firstSet = await commitRound(author, {eventId, template: 'song'});
    const secondSet = await commitRound(author, {eventId, template: 'song'});
    const thirdSet = await commitRound(author, {eventId, template: 'song'});

    expect(
      new Set([firstSet, secondSet, thirdSet].flatMap(listSourceIds)).size,
    ).toBe(24);
  });

  it('works offline and syncs on reconnect', async () => {
    const {author, eventId} = await createEventFixture();
    const {activities, records} = author.org;
    author.setOnline(false);

    const draft = await activities.buildNewDraft({
      eventId,
      template: 'flag',
      title: 'Flags',
    });
    const questionSetId = await activities.saveDraft(draft);
    author.setOnline(true);

    const questionSet = await records.waitUntilSynced(questionSetId);
    expect(questionSet.data.questions).toHaveLength(10);
  });
});

describe('saving a draft', () => {
  it('accepts the largest questions that the editor allows', async () => {
    const {author, eventId} = await createEventFixture();
    const {activities, records, media} = author.org;
    const questions = buildLargestQuestions(
      await media.prepareMedia(PHOTO_ASSET),
    );
    const draft = await activities.buildNewDraft({
      eventId,
      template: 'custom',
      title: 'Quiz',
    });

    const questionSetId = await activities.saveDraft({...draft, questions});

    expect(
      (await records.waitUntilSynced(questionSetId)).data.questions,
    ).toHaveLength(MAX_QUESTION_COUNT);
  });

  it('writes no activity when the question set is too large', async () => {
    const {author, eventId} = await createEventFixture();
    const photo = await author.org.media.prepareMedia(PHOTO_ASSET);
    const questions = buildLargestQuestions({
      ...photo,
      placeholder: 'A'.repeat(4096),
    });

    await expect(
      commitRound(author, {eventId, template: 'custom', questions}),
    ).rejects.toMatchObject({code: 'too_large'});

    expect(author.org.records.listRecords('activity')).toEqual([]);
  });

  it('refuses to overwrite questions that changed after the draft was built', async () => {
    const {author, eventId} = await createEventFixture();
    const {activities} = author.org;
    const {parentId} = await commitRound(author, {eventId, template: 'trivia'});
    const draft = activities.buildEditDraft(parentId);

    await activities.saveDraft({...draft, questions: draft.questions.slice(1)});

    await expect(activities.saveDraft(draft)).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  it('never resets hasAuthorSeenAnswers', async () => {
    const {author, eventId} = await createEventFixture();
    const {activities, records} = author.org;
    const {parentId} = await commitRound(author, {eventId, template: 'trivia'});
    const draft = activities.buildEditDraft(parentId);

    await activities.markAnswersSeen(parentId);
    const questionSet = await records.waitUntilSynced(
      await activities.saveDraft(draft),
    );

    expect(questionSet.data.hasAuthorSeenAnswers).toBe(true);
  });
});

it('asks the other members for their photo when Whose Baby Photo is added', async () => {
  const {author, member, eventId} = await createEventFixture();

  const {parentId: activityId} = await commitRound(author, {
    eventId,
    template: 'baby_photo',
  });

  await expect
    .poll(() =>
      member.org.notifications.store
        .getState()
        .entries.map(entry => entry.route),
    )
    .toContainEqual({name: 'ActivityDetail', params: {activityId}});
});
