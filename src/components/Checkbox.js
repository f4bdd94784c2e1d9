import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** The box alone, for a row that is itself the control. */
export const CheckboxMark = ({isChecked, style}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.box, isChecked && styles.checkedBox, style]}>
      {isChecked && <Icon name="check-bold" size={16} color="onPrimaryFixed" />}
    </View>
  );
};

const Checkbox = ({label, isChecked, onChange}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      feedback="opacity"
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <CheckboxMark isChecked={isChecked} style={styles.mark} />
      <Text variant="titleSmall" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
    },
    mark: {marginHorizontal: SPACING.sm},
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.outline,
      borderRadius: RADII.checkbox,
    },
    checkedBox: {
      borderColor: colors.primaryFixed,
      backgroundColor: colors.primaryFixed,
    },
    label: {flex: 1},
  });

export default Checkbox;
