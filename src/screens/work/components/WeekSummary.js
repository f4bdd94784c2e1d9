import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SectionHeader from '../../../components/SectionHeader';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import Text from '../../../components/Text';
import {RADII, SPACING} from '../../../constants/theme';
import {
  containsDate,
  getWeekday,
  listDates,
  parseDate,
} from '../../../domain/calendarDates';
import {sumMinutes} from '../../../domain/work/attendance';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {formatDuration} from '../../../i18n/workFormatters';
import {useWorkSettings} from '../hooks/useWorkQueries';

const BAR_HEIGHT = 58;
const MIN_FILL_HEIGHT = 6;
const FULL_BAR_MINUTE_COUNT = 8.5 * 60;

const WeekChart = ({entries, week, today}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {workingWeekdays} = useWorkSettings().settings;
  const maxMinuteCount = Math.max(
    FULL_BAR_MINUTE_COUNT,
    ...entries.map(entry => entry.minuteCount),
  );
  const days = listDates(week)
    .map(date => ({date, entry: entries.find(entry => entry.date === date)}))
    .filter(
      ({date, entry}) =>
        entry || date === today || workingWeekdays.includes(getWeekday(date)),
    );
  const getFillHeight = ({minuteCount}) =>
    Math.max(MIN_FILL_HEIGHT, (BAR_HEIGHT * minuteCount) / maxMinuteCount);

  return (
    <View style={styles.chart}>
      <View style={styles.total}>
        <Text variant="headlineSmall">
          {formatDuration(sumMinutes(entries))}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('work.overview.soFar')}
        </Text>
      </View>
      <View aria-hidden style={styles.days}>
        {days.map(({date, entry}) => (
          <View key={date} style={styles.day}>
            <View
              style={[
                styles.track,
                date === today && !entry?.checkOutAt && styles.todayTrack,
              ]}>
              {entry?.checkOutAt && (
                <View style={[styles.fill, {height: getFillHeight(entry)}]} />
              )}
            </View>
            <Text
              isCentered
              variant="labelSmall"
              maxFontSizeMultiplier={1.4}
              color={date === today ? 'primary' : 'onSurfaceVariant'}>
              {parseDate(date).toFormat('ccccc')}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
};

const WeekSummary = ({attendance, week, today}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('work.attendance.title')}
        action={{
          icon: 'chevron-right',
          label: t('work.overview.seeMonth', {
            month: parseDate(today).toFormat('LLLL'),
          }),
          onPress: () => navigation.navigate('Attendance'),
          style: styles.monthLink,
        }}
      />
      {attendance.isLoaded && (
        <WeekChart
          entries={attendance.entries.filter(entry =>
            containsDate(week, entry.date),
          )}
          week={week}
          today={today}
        />
      )}
      {attendance.isLoading && (
        <Skeleton>
          <SkeletonBlock height={BAR_HEIGHT + 18} radius={RADII.control} />
        </Skeleton>
      )}
    </View>
  );
};

const createStyles = ({colors, dark, teamColors}) =>
  StyleSheet.create({
    section: {gap: SPACING.sm},
    monthLink: {flexDirection: 'row-reverse', gap: 2},
    chart: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
    total: {maxWidth: '50%', paddingBottom: SPACING.sm},
    days: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 7},
    day: {flex: 1, maxWidth: 30, gap: SPACING.xs},
    track: {
      height: BAR_HEIGHT,
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderRadius: RADII.checkbox,
      backgroundColor: dark ? colors.surface : colors.surfaceVariant,
    },
    todayTrack: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.primary,
    },
    fill: {borderRadius: RADII.checkbox, backgroundColor: teamColors.teal.base},
  });

export default WeekSummary;
