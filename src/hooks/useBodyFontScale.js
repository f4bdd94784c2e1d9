import {useWindowDimensions} from 'react-native';

export const MAX_BODY_FONT_SCALE = 2;

/** The scale at which `Text` draws body text, for a size that must follow it. */
export const useBodyFontScale = () =>
  Math.min(MAX_BODY_FONT_SCALE, useWindowDimensions().fontScale);
