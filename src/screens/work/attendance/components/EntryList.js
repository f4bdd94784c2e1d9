import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../../../components/Button';
import Notice from '../../../../components/Notice';
import SectionHeader from '../../../../components/SectionHeader';
import Tag from '../../../../components/Tag';
import Text from '../../../../components/Text';
import {
  containsDate,
  endsOnLaterDate,
  listWeeksWithin,
} from '../../../../domain/calendarDates';
import {getEntryState, sumMinutes} from '../../../../domain/work/attendance';
import {useCanWrite, useOrg} from '../../../../hooks/useOrg';
import {
  formatAttendanceTimes,
  formatDuration,
  formatPeriod,
  formatZonedTime,
} from '../../../../i18n/workFormatters';
import DateBadge from '../../components/DateBadge';
import DividedRow from '../../components/DividedRow';
import EntryTags from '../../components/EntryTags';
import {useCheckOut} from '../../hooks/useCheckOut';

const EntryRow = ({entry, nowMs, onPress}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const canWrite = useCanWrite();
  const [checkOut, isCheckingOut] = useCheckOut(entry);
  const {checkInAt, checkOutAt, zone} = entry;
  const state = getEntryState(entry, nowMs);
  const canCheckOut = state === 'open' && entry.userId === userId && canWrite;
  const tagByState = {
    complete: (
      <Text variant="titleSmall">{formatDuration(entry.minuteCount)}</Text>
    ),
    missingCheckOut: (
      <Tag tone="warning" label={t('work.attendance.flags.missingCheckOut')} />
    ),
    open: canCheckOut && (
      <Button
        isCompact
        label={t('work.checkIn.checkOut')}
        isLoading={isCheckingOut}
        onPress={checkOut}
      />
    ),
  };

  return (
    <DividedRow
      leading={<DateBadge date={entry.date} />}
      title={
        state === 'open'
          ? t('work.attendance.inSince', {
              time: formatZonedTime(checkInAt, zone),
            })
          : formatAttendanceTimes(entry, zone)
      }
      subtitle={
        checkOutAt &&
        endsOnLaterDate(checkInAt, checkOutAt, zone) &&
        t('work.overnight')
      }
      tag={tagByState[state]}
      onPress={canCheckOut ? undefined : onPress}>
      <EntryTags entry={entry} />
    </DividedRow>
  );
};

/** A month's entries by week, newest first, with each week's total. */
const EntryList = ({
  month,
  entries,
  nowMs,
  today,
  canAddEntries,
  onSelectEntry,
}) => {
  const {t} = useTranslation();
  if (entries.length === 0) {
    return (
      <Notice
        icon="calendar-blank-outline"
        title={t('work.attendance.emptyTitle')}
        body={t(
          canAddEntries
            ? 'work.attendance.emptyAdminBody'
            : 'work.attendance.emptyBody',
        )}
      />
    );
  }
  return listWeeksWithin(month)
    .map(week => ({
      week,
      weekEntries: entries
        .filter(entry => containsDate(week, entry.date))
        .reverse(),
    }))
    .filter(({weekEntries}) => weekEntries.length > 0)
    .reverse()
    .map(({week, weekEntries}) => (
      <View key={week.startDate}>
        <SectionHeader
          title={
            containsDate(week, today)
              ? t('work.attendance.thisWeek')
              : formatPeriod(week)
          }
          detail={formatDuration(sumMinutes(weekEntries))}
        />
        {weekEntries.map(entry => (
          <EntryRow
            key={entry.id}
            entry={entry}
            nowMs={nowMs}
            onPress={() => onSelectEntry(entry)}
          />
        ))}
      </View>
    ));
};

export default EntryList;
