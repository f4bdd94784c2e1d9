import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING} from '../../../constants/theme';
import {RSVP_RESPONSES} from '../../../domain/records/events';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {formatResponse} from '../eventFormatters';

const PULSE_SCALE = 1.25;
const PULSE_TIMING = {duration: 120};

const RsvpOption = ({label, icon, isSelected, isDisabled, onPress}) => {
  const styles = useThemedStyles(createStyles);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  const selectOption = () => {
    scale.set(
      withSequence(
        withTiming(PULSE_SCALE, PULSE_TIMING),
        withTiming(1, PULSE_TIMING),
      ),
    );
    onPress();
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      hitSlop={{top: SPACING.xs, bottom: SPACING.xs}}
      onPress={selectOption}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <Animated.View style={[styles.content, animatedStyle]}>
        {isSelected && <Icon name={icon} size={18} color="onPrimaryFixed" />}
        <Text
          variant="labelMedium"
          color={isSelected ? 'onPrimaryFixed' : 'onSurfaceVariant'}>
          {label}
        </Text>
      </Animated.View>
    </Touchable>
  );
};

/** `guests` is the result of `useGuests`. */
const RsvpControl = ({guests, isDisabled}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {guestIds, ownRsvp, isLoaded, setResponse} = guests;

  return (
    <View
      role="radiogroup"
      aria-label={t('events.rsvp.question')}
      style={styles.track}>
      {RSVP_RESPONSES.map(response => (
        <RsvpOption
          key={response}
          label={formatResponse(
            response,
            isLoaded ? guestIds[response].length : undefined,
          )}
          icon={ownRsvp?.syncState === 'synced' ? 'check' : 'clock-outline'}
          isSelected={ownRsvp?.data.response === response}
          isDisabled={isDisabled}
          onPress={() => setResponse(response)}
        />
      ))}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: SPACING.xs,
      borderRadius: RADII.hero,
      backgroundColor: colors.surfaceVariant,
    },
    option: {
      flexGrow: 1,
      minHeight: 40,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.pill,
    },
    selectedOption: {backgroundColor: colors.primaryFixed},
    content: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  });

export default RsvpControl;
