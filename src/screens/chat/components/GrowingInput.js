import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Text from '../../../components/Text';
import {TYPOGRAPHY} from '../../../constants/theme';

const MAX_LINE_COUNT = 5;

/**
 * A multiline input that grows to five lines and then scrolls. An invisible copy of the text sets its
 * height, so it also shrinks when `value` is cleared without a keystroke.
 */
const GrowingInput = ({value, placeholder, ...inputProps}) => {
  const {colors, dark} = useTheme();
  return (
    <View style={styles.frame}>
      <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={styles.sizer}>
        {`${value}\u200B`}
      </Text>
      <TextInput
        multiline
        aria-label={placeholder}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        selectionColor={colors.primaryFixed}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          {color: colors.onSurface},
        ]}
        {...inputProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, marginVertical: 11},
  sizer: {
    maxHeight: MAX_LINE_COUNT * TYPOGRAPHY.bodyMedium.lineHeight,
    opacity: 0,
  },
  input: {...TYPOGRAPHY.bodyMedium, padding: 0, textAlignVertical: 'top'},
});

export default GrowingInput;
