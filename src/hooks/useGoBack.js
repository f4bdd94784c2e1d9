import {useNavigation} from '@react-navigation/native';

/** Returns `goBack()`, which does nothing once the screen has lost focus, so that a double tap closes one screen. */
export const useGoBack = () => {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
};
