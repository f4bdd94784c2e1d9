import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING} from '../../../constants/theme';
import {RSVP_RESPONSES} from '../../../domain/records/events';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {usePulse} from '../../../hooks/usePulse';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {formatResponse} from '../../../i18n/eventFormatters';

const RsvpOption = ({
  label,
  icon,
  isSelected,
  isEmphasized,
  isDisabled,
  onPress,
}) => {
  const styles = useThemedStyles(createStyles);
  const [pulseStyle, startPulse] = usePulse();
  const idleColor = isEmphasized ? 'onSurface' : 'onSurfaceVariant';

  const selectOption = () => {
    startPulse();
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
      style={[
        styles.option,
        isEmphasized && styles.emphasizedOption,
        isSelected && styles.selectedOption,
      ]}>
      <Animated.View style={[styles.content, pulseStyle]}>
        {isSelected && <Icon name={icon} size={18} color="onPrimaryFixed" />}
        <Text
          variant="labelMedium"
          color={isSelected ? 'onPrimaryFixed' : idleColor}>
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
  const isLargeText = useIsLargeText();
  const {guestIds, ownRsvp, isLoaded, setResponse} = guests;
  const isAwaitingReply = !ownRsvp && !guests.isLoading && !isDisabled;

  return (
    <View style={styles.control}>
      {isAwaitingReply && (
        <Text aria-hidden variant="titleMedium">
          {t('events.rsvp.question')}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={t('events.rsvp.question')}
        style={[styles.track, !isLargeText && styles.inlineTrack]}>
        {RSVP_RESPONSES.map(response => (
          <RsvpOption
            key={response}
            label={formatResponse(
              response,
              isLoaded ? guestIds[response].length : undefined,
            )}
            icon={ownRsvp?.syncState === 'synced' ? 'check' : 'clock-outline'}
            isSelected={ownRsvp?.data.response === response}
            isEmphasized={isAwaitingReply}
            isDisabled={isDisabled}
            onPress={() => setResponse(response)}
          />
        ))}
      </View>
    </View>
  );
};

const createStyles = ({colors, dark}) =>
  StyleSheet.create({
    control: {gap: SPACING.sm},
    track: {
      gap: SPACING.xs,
      padding: SPACING.xs,
      borderRadius: RADII.hero,
      backgroundColor: colors.surfaceVariant,
    },
    inlineTrack: {flexDirection: 'row', flexWrap: 'wrap'},
    option: {
      flexGrow: 1,
      minHeight: 40,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 2,
      borderRadius: RADII.pill,
    },
    emphasizedOption: {
      backgroundColor: dark ? colors.background : colors.surface,
    },
    selectedOption: {backgroundColor: colors.primaryFixed},
    content: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  });

export default RsvpControl;
