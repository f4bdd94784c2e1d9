import {useWindowDimensions} from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 740;

export const useIsShortScreen = () =>
  useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
