import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

/** The row of a checkbox or a radio button. `children` are its mark. */
const ChoiceRow = ({
  label,
  labelVariant = 'titleSmall',
  children,
  ...props
}) => (
  <Touchable
    aria-label={label}
    feedback="opacity"
    style={styles.row}
    {...props}>
    {children}
    <Text variant={labelVariant} style={styles.label}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: {flex: 1},
});

export default ChoiceRow;
