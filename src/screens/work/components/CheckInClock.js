import {Duration} from 'luxon';
import {StyleSheet} from 'react-native';
import Text from '../../../components/Text';
import {BRAND_COLORS} from '../../../constants/theme';
import {useServerTime} from '../../../hooks/useServerTime';
import {formatClockTime, formatDuration} from '../../../i18n/workFormatters';

/** Returns the large text and its small suffix. */
const formatClockParts = (entry, nowMs) => {
  if (!entry) {
    // Splits before "AM" or "PM" in a 12-hour locale.
    return formatClockTime(nowMs).split(/(?=\s)/);
  }
  if (entry.checkOutAt) {
    return [formatDuration(entry.minuteCount)];
  }
  const elapsedMs = Math.max(0, nowMs - Date.parse(entry.checkInAt));
  return Duration.fromMillis(elapsedMs)
    .toFormat('h:mm:ss')
    .split(/(?=:\d+$)/);
};

/** The time of day, then a running timer after check-in, then the day's total. */
const CheckInClock = ({entry}) => {
  const nowMs = useServerTime(1000);
  const [text, suffix] = formatClockParts(entry, nowMs);
  return (
    <Text
      role="timer"
      variant={entry?.checkOutAt ? 'displayMedium' : 'displayLarge'}
      color={BRAND_COLORS.cream}
      maxFontSizeMultiplier={1.1}>
      {text}
      <Text
        variant="titleLarge"
        color={BRAND_COLORS.cream}
        style={styles.suffix}>
        {suffix}
      </Text>
    </Text>
  );
};

const styles = StyleSheet.create({
  // On a phone, a nested line height would replace that of the whole line.
  suffix: {lineHeight: undefined, fontVariant: ['tabular-nums']},
});

export default CheckInClock;
