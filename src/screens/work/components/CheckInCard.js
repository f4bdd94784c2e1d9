import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {FadeIn} from 'react-native-reanimated';
import Button from '../../../components/Button';
import GradientFill from '../../../components/GradientFill';
import Illustration from '../../../components/Illustration';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import Text from '../../../components/Text';
import {BRAND_COLORS, RADII, SPACING} from '../../../constants/theme';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {
  formatAttendanceTimes,
  formatTimeRange,
  formatZonedTime,
} from '../../../i18n/workFormatters';
import {useCheckOut} from '../hooks/useCheckOut';
import CheckInClock from './CheckInClock';
import EntryTags from './EntryTags';

const HEIGHT = 264;
const FADE_IN = FadeIn.duration(200);

const formatStatus = ({entry, today}, t) => {
  if (!entry) {
    return t('work.checkIn.notCheckedIn');
  }
  if (entry.checkOutAt) {
    return t('work.checkIn.finished');
  }
  return t(
    entry.date < today
      ? 'work.attendance.inSinceYesterday'
      : 'work.attendance.inSince',
    {
      time: formatZonedTime(entry.checkInAt, entry.zone),
    },
  );
};

const formatDetail = ({entry, shift, isOnLeave}, t) => {
  if (entry?.checkOutAt) {
    return formatAttendanceTimes(entry, entry.zone);
  }
  if (isOnLeave) {
    return t('work.checkIn.onLeave');
  }
  return shift && t('work.checkIn.yourShift', {times: formatTimeRange(shift)});
};

const CheckInCard = ({entry, today, shift, isOnLeave, isLoading}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {work} = useOrg();
  const {haptics} = useAdapters();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const canWrite = useCanWrite();
  const [checkOut, isCheckingOut] = useCheckOut(entry);
  const [checkIn, isCheckingIn] = useAsyncAction(async () => {
    await work.checkIn();
    haptics.playFeedback('success');
  });

  if (isLoading && !entry) {
    return (
      <Skeleton>
        <SkeletonBlock height={HEIGHT} radius={RADII.hero} />
      </Skeleton>
    );
  }

  const isOpen = entry && !entry.checkOutAt;
  const status = formatStatus({entry, today}, t);
  const detail = formatDetail({entry, shift, isOnLeave}, t);

  return (
    <View style={styles.card}>
      {/* Large text would cross the illustration's sun and hills. */}
      {isLargeText ? (
        <GradientFill colors={[colors.gameBackground, colors.gameSurface]} />
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <Illustration
            name="check-in-background"
            preserveAspectRatio="xMinYMax slice"
          />
        </View>
      )}
      <Animated.View key={status} entering={FADE_IN} style={styles.summary}>
        <Text
          aria-live="polite"
          variant="titleSmall"
          color={BRAND_COLORS.cream}>
          {status}
        </Text>
        <CheckInClock entry={entry} />
        <View style={!isLargeText && styles.details}>
          {detail && (
            <Text variant="bodySmall" color={BRAND_COLORS.white}>
              {detail}
            </Text>
          )}
          {entry && <EntryTags entry={entry} style={styles.tags} />}
        </View>
      </Animated.View>
      {!entry && (
        <Button
          icon="check-circle-outline"
          label={t('work.checkIn.checkIn')}
          isDisabled={!canWrite}
          isLoading={isCheckingIn}
          onPress={checkIn}
        />
      )}
      {isOpen && (
        <Button
          icon="logout"
          label={t('work.checkIn.checkOut')}
          isDisabled={!canWrite}
          isLoading={isCheckingOut}
          onPress={checkOut}
        />
      )}
      {isOpen && canWrite && entry.date < today && (
        <Button
          isCompact
          variant="navy"
          label={t('work.checkIn.leftEarlier')}
          onPress={() => navigation.navigate('MissingCheckOut', {entry})}
        />
      )}
      {entry?.checkOutAt && (
        <Text
          isCentered
          variant="titleSmall"
          color={BRAND_COLORS.cream}
          style={styles.signOff}>
          {t('work.checkIn.signOff')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: HEIGHT,
    gap: SPACING.sm,
    overflow: 'hidden',
    padding: SPACING.lg,
    borderRadius: RADII.hero,
    backgroundColor: BRAND_COLORS.violet,
  },
  summary: {flexGrow: 1, padding: SPACING.xs},
  // Keeps small text off the illustration's sun.
  details: {maxWidth: 200},
  tags: {marginTop: SPACING.sm},
  signOff: {paddingVertical: SPACING.md},
});

export default CheckInCard;
