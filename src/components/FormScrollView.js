import {useScrollToTop} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import {SPACING} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';

// Shows the rest of the field, and its error, below the caret.
const CARET_MARGIN_DP = 48;
// The content's bottom padding may overflow without hiding anything.
const OVERFLOW_TOLERANCE_DP = SPACING.lg;

/**
 * Keeps the focused input above the keyboard and a footer, and draws a divider where content continues behind
 * that footer. Its parent must be a `KeyboardAvoidingView`.
 */
const FormScrollView = ({footerHeight, ...props}) => {
  const styles = useThemedStyles(createStyles);
  const keyboardHeight = useKeyboardState(state => state.height);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + OVERFLOW_TOLERANCE_DP;
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <View
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      style={styles.fill}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_MARGIN_DP}
        // The parent has already shrunk by the keyboard's height.
        extraKeyboardSpace={-keyboardHeight}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(width, height) => setContentHeight(height)}
        style={styles.fill}
        {...props}
      />
      {footerHeight > 0 && isOverflowing && <View style={styles.divider} />}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    fill: {flex: 1},
    // Translucent, so that it suits a screen with its own background.
    divider: {
      height: 1,
      marginTop: -1,
      opacity: 0.25,
      backgroundColor: colors.outline,
    },
  });

export default FormScrollView;
