import {StyleSheet, View} from 'react-native';
import BodyInput from '../../../components/BodyInput';
import Text from '../../../components/Text';
import {TYPOGRAPHY} from '../../../constants/theme';

const MAX_LINE_COUNT = 5;

/**
 * A multiline input that grows to five lines and then scrolls. An invisible copy of the text sets its
 * height, so it also shrinks when `value` is cleared without a keystroke.
 */
const GrowingInput = ({value, placeholder, ...inputProps}) => {
  return (
    <View style={styles.frame}>
      <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={styles.sizer}>
        {`${value}\u200B`}
      </Text>
      <BodyInput
        aria-label={placeholder}
        value={value}
        placeholder={placeholder}
        style={[StyleSheet.absoluteFill, styles.input]}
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
