import ComposerScreen from './ComposerScreen';

export const FEED_SCREENS = {
  Composer: {component: ComposerScreen},
};
