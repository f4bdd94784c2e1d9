import {isAnswerCorrect} from '../answerMatching';
import {MIN_TEAM_COUNT, TEAM_IDS} from './mascots';
import {calculatePoints, getSecondsLeft} from '../scoring';
import {
  canStartGame,
  listActivePlayers,
  listOccupiedTeams,
  listTeamPlayers,
} from './teamAssignment';

// Each transition returns the next state, or the same state when it does not apply in the current phase.

const UNSCORED_PHASES = ['intro', 'question', 'locked'];

export const hasGameEnded = ({phase}) =>
  phase === 'finished' || phase === 'cancelled';

export const isSameStep = (first, second) =>
  first.phase === second.phase && first.questionIndex === second.questionIndex;

export const getCurrentQuestion = state => state.questions[state.questionIndex];

/**
 * `spectatorId` is the user who has seen the answers, if any. `previousTeams` are those of a result; their
 * members return to the same team.
 */
export const createHostState = ({
  game,
  activity,
  questions,
  spectatorId,
  resultId,
  previousTeams = TEAM_IDS.slice(0, MIN_TEAM_COUNT).map(id => ({id})),
}) => ({
  gameId: game.id,
  eventId: game.eventId,
  activityId: game.activityId,
  hostId: game.hostId,
  resultId,
  title: activity.title,
  template: activity.template,
  questions,
  spectatorId,
  canHostPlay: game.hostId !== spectatorId,
  isHostPlaying: game.hostId !== spectatorId,
  phase: 'lobby',
  questionIndex: 0,
  scoredQuestionCount: 0,
  teams: previousTeams.map(({id, name, memberIds}) => ({
    id,
    name,
    preferredUserIds: memberIds,
  })),
  players: [],
});

export const startGame = state =>
  state.phase === 'lobby' && canStartGame(state)
    ? {...state, phase: 'intro', teams: listOccupiedTeams(state)}
    : state;

export const openQuestion = state =>
  state.phase === 'intro' ? {...state, phase: 'question'} : state;

export const lockQuestion = state =>
  state.phase === 'question' ? {...state, phase: 'locked'} : state;

export const includesEveryPlayer = (state, userIdSet) => {
  const players = listActivePlayers(state);
  return (
    players.length > 0 && players.every(({userId}) => userIdSet.has(userId))
  );
};

const scoreAnswer = (question, {text, receivedAtMs}, deadlineMs) => {
  const {answerType, answer, alternatives, timeLimitSec} = question;
  const isCorrect =
    answerType === 'choice'
      ? text === answer
      : [answer, ...alternatives].some(other => isAnswerCorrect(text, other));
  const secondsLeft = getSecondsLeft({
    deadlineMs,
    nowMs: receivedAtMs,
    timeLimitSec,
  });
  return calculatePoints({isCorrect, secondsLeft, timeLimitSec});
};

/** `answersByUserId` maps to `{text, receivedAtMs}`. A player without an answer gets `points` null. */
export const revealAnswer = (state, {answersByUserId, deadlineMs}) => {
  if (state.phase !== 'locked') {
    return state;
  }
  const players = state.players.map(player => {
    const answer = player.teamId && answersByUserId.get(player.userId);
    const points = answer
      ? scoreAnswer(getCurrentQuestion(state), answer, deadlineMs)
      : null;
    return {
      ...player,
      points,
      score: player.score + (points ?? 0),
      streak: points > 0 ? player.streak + 1 : 0,
    };
  });
  const getArrivalMs = ({userId}) => answersByUserId.get(userId).receivedAtMs;
  const [fastestPlayer] = players
    .filter(player => player.points > 0)
    .sort((first, second) => getArrivalMs(first) - getArrivalMs(second));
  return {
    ...state,
    phase: 'reveal',
    players,
    fastestUserId: fastestPlayer?.userId,
    scoredQuestionCount: state.scoredQuestionCount + 1,
  };
};

/** A game with no scored question has no podium. */
export const endGame = state =>
  hasGameEnded(state)
    ? state
    : {
        ...state,
        phase: state.scoredQuestionCount > 0 ? 'finished' : 'cancelled',
      };

const advanceQuestion = state =>
  state.questionIndex + 1 < state.questions.length
    ? {...state, phase: 'intro', questionIndex: state.questionIndex + 1}
    : endGame(state);

export const showNextQuestion = state =>
  state.phase === 'reveal' ? advanceQuestion(state) : state;

/** Nobody scores. `questionIndex` keeps a repeated call from skipping a second question. */
export const skipQuestion = (state, questionIndex) =>
  UNSCORED_PHASES.includes(state.phase) && state.questionIndex === questionIndex
    ? advanceQuestion(state)
    : state;

export const sumField = (players, field) =>
  players.reduce((total, player) => total + (player[field] ?? 0), 0);

export const findTopPlayer = ({players}) => {
  const [player] = [...players].sort(
    (first, second) => second.score - first.score,
  );
  return player?.score > 0
    ? {userId: player.userId, score: player.score}
    : undefined;
};

export const summarizeTeam = (state, {id, name}) => {
  const players = listTeamPlayers(state, id);
  return {
    id,
    name,
    score: sumField(players, 'score'),
    memberIds: players.map(player => player.userId),
  };
};

/** The data of the `game_result` record. */
export const buildGameResult = state => ({
  gameId: state.gameId,
  activityId: state.activityId,
  title: state.title,
  template: state.template,
  questionCount: state.scoredQuestionCount,
  sourceIds: state.questions
    .slice(0, state.questionIndex + 1)
    .flatMap(question => question.sourceId ?? []),
  teams: state.teams.map(team => summarizeTeam(state, team)),
  topPlayer: findTopPlayer(state),
});
