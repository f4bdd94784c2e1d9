import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import Text from './Text';
import Touchable from './Touchable';

/** The circle alone, for a row or card that is itself the control. */
export const RadioMark = ({isSelected}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      {isSelected && <View style={styles.dot} />}
    </View>
  );
};

const RadioRow = ({label, isSelected, onPress}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      feedback="opacity"
      onPress={() => onPress()}
      style={styles.row}>
      <RadioMark isSelected={isSelected} />
      <Text
        variant={isSelected ? 'titleSmall' : 'bodyMedium'}
        style={styles.label}>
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
    label: {flex: 1},
  });

export default RadioRow;
