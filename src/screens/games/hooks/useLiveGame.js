import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import {getPlayerView} from '../../../domain/games/gameView';
import {useOrg} from '../../../hooks/useOrg';

export const PlayerSessionContext = createContext(null);

export const useRunningGames = () =>
  useStore(useOrg().games.store, state => state.runningGames);

/** The game on screen. `player` is null for a user who only watches, and `hostSession` unless this phone hosts it. */
export const useLiveGame = () => {
  const {gameId, store, submitAnswer} = useContext(PlayerSessionContext);
  const {game, view, playerIndex, answer} = useStore(store);
  const hostSession = useStore(useOrg().games.store, state =>
    state.hostSession?.gameId === gameId ? state.hostSession : null,
  );
  return {
    game,
    view,
    hostSession,
    submitAnswer,
    player: getPlayerView(view, playerIndex),
    answer: answer?.questionIndex === game.questionIndex ? answer : null,
  };
};
