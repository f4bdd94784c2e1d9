import {DateTime} from 'luxon';
import {generateRound} from '../../src/domain/activities/questionPacks';
import {seedRecord} from './seedRecord';

/** `teams` maps a team id to `[score, ...logins]`. The first login of the first team is the top scorer. */
const PAST_GAMES = [
  {
    eventTitle: 'Pub quiz night',
    template: 'trivia',
    title: 'Trivia Quiz',
    teams: {
      owl: [3865, 'aisha', 'maya', 'owen'],
      fox: [3410, 'tom', 'leo', 'niamh'],
    },
  },
  {
    eventTitle: 'Studio retreat',
    template: 'flag',
    title: 'Guess the Flag',
    teams: {
      fox: [3645, 'priya', 'aisha', 'leo'],
      owl: [2980, 'maya', 'callum', 'hana'],
      flamingo: [2980, 'sofia', 'jonas', 'owen'],
      whale: [2720, 'tom', 'felix', 'niamh'],
    },
  },
  {
    eventTitle: 'Studio retreat',
    template: 'song',
    title: 'Guess the Song',
    teams: {
      flamingo: [4120, 'callum', 'priya', 'sofia', 'felix'],
      fox: [3875, 'aisha', 'tom', 'leo', 'hana'],
      owl: [3190, 'maya', 'jonas', 'owen', 'niamh'],
    },
  },
];
const TOP_SCORE_FRACTION = 0.36;

const seedActivity = async (org, event, {template, title}) => {
  const questions = generateRound({template});
  const activityId = await seedRecord(org, {
    type: 'activity',
    parentId: event.id,
    data: {
      template,
      title,
      questionCount: questions.length,
      timeLimitSec: questions[0].timeLimitSec,
    },
  });
  await seedRecord(org, {
    type: 'question_set',
    parentId: activityId,
    data: {questions},
  });
  return {activityId, questions};
};

const seedResult = async (orgsByLogin, event, pastGame) => {
  const org = orgsByLogin.maya;
  const {activityId, questions} = await seedActivity(org, event, pastGame);
  const teams = Object.entries(pastGame.teams).map(
    ([id, [score, ...logins]]) => ({
      id,
      score,
      memberIds: logins.map(login => orgsByLogin[login].userId),
    }),
  );
  // Only the host of a game may write its result.
  const game = await org.client.api.createGame(org.orgId, activityId);
  await org.games.cancelGame(game.id);
  await seedRecord(
    org,
    {
      type: 'game_result',
      parentId: event.id,
      effectiveAt: event.effectiveAt,
      attributes: {gameId: game.id},
      data: {
        gameId: game.id,
        activityId,
        title: pastGame.title,
        template: pastGame.template,
        questionCount: questions.length,
        sourceIds: questions.map(question => question.sourceId),
        teams,
        topPlayer: {
          userId: teams[0].memberIds[0],
          score: Math.round(teams[0].score * TOP_SCORE_FRACTION),
        },
      },
    },
    DateTime.now().diff(DateTime.fromISO(event.effectiveAt)),
  );
};

export const seedGames = async orgsByLogin => {
  const {records} = orgsByLogin.maya;
  await records.loadAllPages({type: 'event', includeChildren: false});
  for (const pastGame of PAST_GAMES) {
    const event = records
      .listRecords('event')
      .find(({data}) => data.title === pastGame.eventTitle);
    await seedResult(orgsByLogin, event, pastGame);
  }
};
