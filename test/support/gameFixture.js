import {afterEach, beforeEach, vi} from 'vitest';
import {getPlayerView} from '../../src/domain/games/gameView';
import {INTRO_DURATION_MS} from '../../src/domain/games/timing';
import {setUpBackend} from './backend';
import {
  commitActivity,
  getHostSession,
  joinRunningGame,
  waitForPhase,
} from './games';

export const advanceClock = durationMs =>
  vi.setSystemTime(Date.now() + durationMs);

export const finishIntro = async phone => {
  await waitForPhase(phone, 'intro');
  advanceClock(INTRO_DURATION_MS);
  return waitForPhase(phone, 'question');
};

/** Resolves to the player's `{team, score, points, streak}` in `phase`. */
export const getPlayerInPhase = async (phone, phase) => {
  const {view, playerIndex} = await waitForPhase(phone, phase);
  return getPlayerView(view, playerIndex);
};

/** The clock, which the server and the phones share, then moves only through `advanceClock`. */
export const setUpFixedClock = () => {
  beforeEach(() => {
    vi.setSystemTime(Date.now());
  });
  afterEach(() => {
    vi.useRealTimers();
  });
};

export const setUpGames = () => {
  const backendTools = setUpBackend();
  setUpFixedClock();

  /** The host wrote the questions and only watches. Tom plays for the foxes and Priya for the owls. */
  const createLobby = async activityFields => {
    const [host, tom, priya] = await backendTools.createOrgPhones(
      'Maya',
      'Tom',
      'Priya',
    );
    const activity = await commitActivity(host, {
      hasAuthorSeenAnswers: true,
      ...activityFields,
    });
    await host.org.games.hostGame(activity.id);
    await joinRunningGame(tom);
    await joinRunningGame(priya);
    return {host, tom, priya, activity};
  };

  const createOpenQuestion = async activityFields => {
    const fixture = await createLobby(activityFields);
    getHostSession(fixture.host).startGame();
    await finishIntro(fixture.tom);
    return fixture;
  };

  return {...backendTools, createLobby, createOpenQuestion};
};
