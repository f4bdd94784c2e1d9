import {useWindowDimensions} from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Whether the text size is so large that text which shares a row must stack. */
export const useIsLargeText = () =>
  useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
