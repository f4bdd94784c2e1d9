import {useWindowDimensions} from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 740;

/** Whether artwork must give way to content, because the phone is small or its text is large. */
export const useIsShortScreen = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_FULL_LAYOUT_HEIGHT;
};
