import {useWindowDimensions} from 'react-native';

const MIN_FULL_LAYOUT_WIDTH = 375;

/** Whether a row must shorten its labels, because the phone is small or its text is enlarged. */
export const useIsNarrowScreen = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / Math.max(1, fontScale) < MIN_FULL_LAYOUT_WIDTH;
};
