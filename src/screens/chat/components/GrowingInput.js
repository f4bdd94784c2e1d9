import {StyleSheet, View} from 'react-native';
import BodyInput from '../../../components/BodyInput';
import Text from '../../../components/Text';
import {MIN_TOUCH_SIZE, TYPOGRAPHY} from '../../../constants/theme';

const MAX_LINE_COUNT = 5;
const VERTICAL_PADDING =
  (MIN_TOUCH_SIZE - TYPOGRAPHY.bodyMedium.lineHeight) / 2;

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
  frame: {flex: 1},
  sizer: {
    maxHeight: MAX_LINE_COUNT * TYPOGRAPHY.bodyMedium.lineHeight,
    marginVertical: VERTICAL_PADDING,
    opacity: 0,
  },
  input: {
    ...TYPOGRAPHY.bodyMedium,
    paddingHorizontal: 0,
    paddingVertical: VERTICAL_PADDING,
    textAlignVertical: 'top',
  },
});

export default GrowingInput;
