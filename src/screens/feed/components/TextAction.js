import {StyleSheet} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, TYPOGRAPHY} from '../../../constants/theme';

/** A button as high as one line of text. */
const TextAction = ({label, onPress}) => (
  <Touchable
    feedback="opacity"
    hitSlop={(MIN_TOUCH_SIZE - TYPOGRAPHY.labelMedium.lineHeight) / 2}
    onPress={() => onPress()}
    style={styles.action}>
    <Text variant="labelMedium" color="primary">
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({action: {alignSelf: 'flex-start'}});

export default TextAction;
