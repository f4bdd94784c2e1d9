import {useTranslation} from 'react-i18next';
import AppBar from '../../../components/AppBar';
import Button from '../../../components/Button';
import Checkbox from '../../../components/Checkbox';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import PageTitle from '../../../components/PageTitle';
import Screen from '../../../components/Screen';
import TextField from '../../../components/TextField';
import {getClockTime, resolveTimeRange} from '../../../domain/calendarDates';
import {MAX_WORK_NOTE_LENGTH} from '../../../domain/records/work';
import {getEntryState} from '../../../domain/work/attendance';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useMember} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {formatCalendarDate, formatZoneName} from '../../../i18n/workFormatters';
import ClockTimeField from '../components/ClockTimeField';
import DurationHint from '../components/DurationHint';
import FieldRow from '../components/FieldRow';
import {useGuardedForm} from '../hooks/useGuardedForm';
import {useToday} from '../hooks/useToday';

const buildInitialValues = (
  {checkInAt, checkOutAt, zone, correction},
  isStillIn,
) => ({
  startTime: checkInAt ? getClockTime(checkInAt, zone) : '09:00',
  endTime: checkOutAt ? getClockTime(checkOutAt, zone) : '17:00',
  isStillIn,
  note: correction?.data.note ?? '',
});

/** Params: `entry`, an attendance entry to correct, or `{userId, date, zone}` for a day without one. */
const AttendanceCorrectionScreen = ({route}) => {
  const {entry} = route.params;
  const {date, zone} = entry;
  const {t} = useTranslation();
  const {work, records} = useOrg();
  const member = useMember(entry.userId);
  const {nowMs, today} = useToday();
  const isOpen = entry.id
    ? getEntryState(entry, nowMs) === 'open'
    : date === today;
  const {values, updateValues, closeForm} = useGuardedForm(
    buildInitialValues(entry, isOpen),
  );
  const {start, end} = resolveTimeRange({...values, date, zone});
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
      header={
        <AppBar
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
        </AppBar>
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={Boolean(startError || endError)}
          isLoading={isSaving}
          onPress={saveCorrection}
        />
      }>
      <PageTitle title={formatCalendarDate(date)} subtitle={member.name} />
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

export default AttendanceCorrectionScreen;
