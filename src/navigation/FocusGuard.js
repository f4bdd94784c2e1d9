import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

/** Absorbs touches while a screen animates away, so that a second tap cannot repeat the action that closed it. */
const FocusGuard = ({children}) => {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {!isFocused && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
};

export default FocusGuard;
