import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../../components/Button';
import FailedWriteNotice from '../../../../components/FailedWriteNotice';
import Notice from '../../../../components/Notice';
import Sheet from '../../../../components/Sheet';
import {getEntryState} from '../../../../domain/work/attendance';
import {useMemberNames} from '../../../../hooks/useMembers';
import {useCanWrite, useIsAdmin, useOrg} from '../../../../hooks/useOrg';
import {joinDetails, joinLines} from '../../../../i18n/formatters';
import {
  formatAttendanceTimes,
  formatDateAndTime,
  formatDuration,
  formatLongDate,
} from '../../../../i18n/workFormatters';
import {FLAG_APPEARANCE} from '../../components/EntryTags';

const CorrectionNotice = ({entry: {record, correction, zone}}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const getMemberName = useMemberNames();
  const writerId =
    correction.syncState === 'synced' ? correction.updatedBy : userId;
  const body = joinLines(
    record.data.checkInSource === 'manual'
      ? t('work.entry.noOriginal')
      : t('work.entry.original', {
          times: formatAttendanceTimes(record.data, zone),
        }),
    correction.data.note && t('work.quote', {text: correction.data.note}),
  );
  return (
    <Notice
      {...FLAG_APPEARANCE.corrected}
      title={t('work.entry.correctedBy', {name: getMemberName(writerId)})}
      body={body}
    />
  );
};

/** Explains a flag, with the server's own timestamps to compare. */
const FlagNotice = ({flag, entry: {record, zone}}) => {
  const {t} = useTranslation();
  const isSynced = record.syncState === 'synced';
  const body = joinLines(
    t(`work.entry.explanations.${flag}`),
    isSynced &&
      t('work.entry.checkInReceived', {
        time: formatDateAndTime(record.createdAt, zone),
      }),
    isSynced &&
      record.data.checkOutAt &&
      t('work.entry.checkOutReceived', {
        time: formatDateAndTime(record.updatedAt, zone),
      }),
  );
  return (
    <Notice
      {...FLAG_APPEARANCE[flag]}
      title={t(`work.attendance.flags.${flag}`)}
      body={body}
    />
  );
};

const EntrySheet = ({entry, nowMs, onDismiss}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId} = useOrg();
  const isAdmin = useIsAdmin();
  const canWrite = useCanWrite();
  const [isVisible, setIsVisible] = useState(true);
  const state = getEntryState(entry, nowMs);
  const summary =
    state === 'complete'
      ? formatDuration(entry.minuteCount)
      : t(`work.attendance.flags.${state}`);

  const openForm = routeName => {
    setIsVisible(false);
    navigation.navigate(routeName, {entry});
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={formatLongDate(entry.date)}
      subtitle={joinDetails(formatAttendanceTimes(entry, entry.zone), summary)}
      onDismiss={onDismiss}>
      {entry.unsyncedRecord?.syncState === 'failed' && (
        <FailedWriteNotice record={entry.unsyncedRecord} />
      )}
      {entry.flags.map(flag =>
        flag === 'corrected' ? (
          <CorrectionNotice key={flag} entry={entry} />
        ) : (
          <FlagNotice key={flag} flag={flag} entry={entry} />
        ),
      )}
      {entry.flags.length === 0 && !entry.unsyncedRecord && (
        <Notice tone="success" body={t('work.entry.confirmed')} />
      )}
      {state === 'missingCheckOut' && entry.userId === userId && canWrite && (
        <Button
          icon="clock-plus-outline"
          label={t('work.missingCheckOut.title')}
          onPress={() => openForm('MissingCheckOut')}
        />
      )}
      {isAdmin && (
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('work.correction.title')}
          onPress={() => openForm('AttendanceCorrection')}
        />
      )}
    </Sheet>
  );
};

export default EntrySheet;
