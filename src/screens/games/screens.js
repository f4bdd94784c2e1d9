import GameResultScreen from './GameResultScreen';
import LiveGameScreen from './LiveGameScreen';
import SeasonScreen from './SeasonScreen';

export const GAMES_SCREENS = {
  LiveGame: {component: LiveGameScreen, options: {gestureEnabled: false}},
  GameResult: {component: GameResultScreen},
  Season: {component: SeasonScreen},
};
