import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

/** Absorbs touches while a screen animates away, so that a second tap cannot repeat the action that closed it. */
const FocusGuard = ({children}) => {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {!isFocused && (
        <View
          testID="focus-guard"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
};

/** Wraps a screen's optional `layout`. The navigator's `screenLayout` cannot do this, because a `layout` replaces it. */
export const addFocusGuard = layout => props => (
  <FocusGuard>{layout?.(props) ?? props.children}</FocusGuard>
);
