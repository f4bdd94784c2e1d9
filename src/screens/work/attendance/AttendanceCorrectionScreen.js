import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Checkbox from '../../../components/Checkbox';
import IconButton from '../../../components/IconButton';
import ListGroup from '../../../components/ListGroup';
import MemberRow from '../../../components/MemberRow';
import Notice from '../../../components/Notice';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import TextField from '../../../components/TextField';
import {SPACING} from '../../../constants/theme';
import {getClockTime} from '../../../domain/calendarDates';
import {MAX_WORK_NOTE_LENGTH} from '../../../domain/records/work';
import {getEntryState} from '../../../domain/work/attendance';
import {
  resolveCorrectedTimes,
  suggestCheckOutTime,
} from '../../../domain/work/corrections';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useGuardedForm} from '../../../hooks/useGuardedForm';
import {useMember} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {formatCalendarDate, formatZoneName} from '../../../i18n/workFormatters';
import ClockTimeField from '../components/ClockTimeField';
import DurationHint from '../components/DurationHint';
import FieldRow from '../components/FieldRow';
import {useToday} from '../hooks/useToday';

const buildInitialValues = (entry, {nowMs, today}) =>
  entry.id
    ? {
        startTime: getClockTime(entry.checkInAt, entry.zone),
        endTime: suggestCheckOutTime(entry, nowMs),
        isStillIn: getEntryState(entry, nowMs) === 'open',
        note: entry.correction?.data.note ?? '',
      }
    : {
        startTime: '09:00',
        endTime: '17:00',
        isStillIn: entry.date === today,
        note: '',
      };

/** Params: `entry`, an attendance entry to correct, or `{userId, date, zone}` for a day without one. */
const AttendanceCorrectionScreen = ({route}) => {
  const {entry} = route.params;
  const {date, zone} = entry;
  const {t} = useTranslation();
  const {work, records} = useOrg();
  const member = useMember(entry.userId);
  const {nowMs, today} = useToday();
  const {values, isChanged, updateValues, closeForm} = useGuardedForm(
    buildInitialValues(entry, {nowMs, today}),
  );
  const {start, end} = resolveCorrectedTimes(entry, values);
  // A new day or a suggested check-out is a change even when nothing was edited.
  const hasChanges =
    isChanged || !entry.id || (!entry.checkOutAt && !values.isStillIn);
  const startError = Date.parse(start) > nowMs && t('work.correction.inFuture');
  const endError =
    !values.isStillIn &&
    Date.parse(end) > nowMs &&
    t('work.correction.inFuture');

  const [saveCorrection, isSaving] = useAsyncAction(async () => {
    const saveEntry = entry.id ? work.correctAttendance : work.addAttendance;
    await saveEntry(entry, {
      checkInAt: start,
      checkOutAt: values.isStillIn ? undefined : end,
      note: values.note,
    });
    closeForm();
  });

  const [deleteEntry] = useConfirmedAction(() => ({
    title: t('work.correction.deleteTitle'),
    body: t('work.correction.deleteBody'),
    confirmLabel: t('common.delete'),
    onConfirm: async () => {
      await records.deleteRecord(entry.id);
      closeForm();
    },
  }));

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        <OrgAppBar
          isModal
          title={t(
            entry.id ? 'work.correction.title' : 'work.correction.addTitle',
          )}>
          {entry.id && (
            <IconButton
              icon="trash-can-outline"
              color="error"
              label={t('work.correction.delete')}
              onPress={deleteEntry}
            />
          )}
        </OrgAppBar>
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!hasChanges || Boolean(startError || endError)}
          isLoading={isSaving}
          onPress={saveCorrection}
        />
      }>
      <ListGroup>
        <MemberRow
          member={member}
          subtitle={formatCalendarDate(date)}
          subtitleLineCount={2}
        />
      </ListGroup>
      <FieldRow>
        <ClockTimeField
          label={t('work.correction.checkIn')}
          value={values.startTime}
          error={startError}
          onChange={startTime => updateValues({startTime})}
        />
        {!values.isStillIn && (
          <ClockTimeField
            label={t('work.correction.checkOut')}
            value={values.endTime}
            error={endError}
            onChange={endTime => updateValues({endTime})}
          />
        )}
      </FieldRow>
      {!values.isStillIn && (
        <DurationHint start={start} end={end} zone={zone} />
      )}
      {!entry.record?.data.checkOutAt && (
        <Checkbox
          label={t('work.correction.stillIn')}
          isChecked={values.isStillIn}
          onChange={isStillIn => updateValues({isStillIn})}
        />
      )}
      <TextField
        multiline
        label={t('work.correction.note')}
        placeholder={t('work.correction.notePlaceholder')}
        maxLength={MAX_WORK_NOTE_LENGTH}
        value={values.note}
        onChangeText={note => updateValues({note})}
      />
      <Notice
        icon="history"
        body={t('work.correction.hint', {zone: formatZoneName(zone)})}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({content: {paddingTop: SPACING.sm}});

export default AttendanceCorrectionScreen;
