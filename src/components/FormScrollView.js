import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

// Shows the rest of the field, and its error, below the caret.
const CARET_MARGIN_DP = 48;

/** Keeps the focused input above the keyboard and a footer. Its parent must be a `KeyboardAvoidingView`. */
const FormScrollView = ({footerHeight, ...props}) => {
  const keyboardHeight = useKeyboardState(state => state.height);
  return (
    <View style={styles.fill}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN_DP}
        // The parent has already shrunk by the keyboard's height.
        extraKeyboardSpace={-keyboardHeight}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default FormScrollView;
