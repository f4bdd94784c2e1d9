import {Info} from 'luxon';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../../constants/theme';
import {toggleItem} from '../../../domain/work/collections';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';

/** `weekdays` are the selected ISO weekdays. */
const WeekdayPicker = ({label, weekdays, error, onChange}) => {
  const {tones} = useTheme();
  const widthStyle = useIsNarrowScreen() ? styles.wrappedDay : styles.inlineDay;
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={styles.days}>
        {Info.weekdays('long').map((name, index) => {
          const isChecked = weekdays.includes(index + 1);
          const {container, onContainer} =
            tones[isChecked ? 'inverse' : 'neutral'];
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isChecked}
              hitSlop={SPACING.xs / 2}
              onPress={() => onChange(toggleItem(weekdays, index + 1))}
              style={[styles.day, widthStyle, {backgroundColor: container}]}>
              <Text variant="labelMedium" color={onContainer}>
                {Info.weekdays('short')[index]}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="bodySmall" color="error">
          {error}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  days: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
  inlineDay: {flex: 1},
  // Four to a row, because seven would be narrower than a touch target.
  wrappedDay: {width: '23.8%'},
  day: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});

export default WeekdayPicker;
