import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import ChoiceRow from './ChoiceRow';
import Icon from './Icon';

/** The box alone, for a row that is itself the control. */
export const CheckboxMark = ({isChecked, style}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.box, isChecked && styles.checkedBox, style]}>
      {isChecked && <Icon name="check-bold" size={16} color="onPrimaryFixed" />}
    </View>
  );
};

const Checkbox = ({label, isChecked, onChange}) => (
  <ChoiceRow
    role="checkbox"
    aria-checked={isChecked}
    label={label}
    onPress={() => onChange(!isChecked)}>
    <CheckboxMark
      isChecked={isChecked}
      style={useThemedStyles(createStyles).mark}
    />
  </ChoiceRow>
);

const createStyles = ({colors}) =>
  StyleSheet.create({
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
  });

export default Checkbox;
