import {StyleSheet, View} from 'react-native';
import {RADII} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import ChoiceRow from './ChoiceRow';

/** The circle alone, for a row or card that is itself the control. */
export const RadioMark = ({isSelected}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      {isSelected && <View style={styles.dot} />}
    </View>
  );
};

const RadioRow = ({label, isSelected, onPress}) => (
  <ChoiceRow
    role="radio"
    aria-checked={isSelected}
    label={label}
    labelVariant={isSelected ? 'titleSmall' : 'bodyMedium'}
    onPress={() => onPress()}>
    <RadioMark isSelected={isSelected} />
  </ChoiceRow>
);

const createStyles = ({colors}) =>
  StyleSheet.create({
    ring: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.outline,
      borderRadius: RADII.pill,
    },
    selectedRing: {borderColor: colors.primary},
    dot: {
      width: 12,
      height: 12,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });

export default RadioRow;
