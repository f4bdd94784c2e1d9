import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import CalendarDateField from '../../../components/CalendarDateField';
import ListGroup from '../../../components/ListGroup';
import Notice from '../../../components/Notice';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import TextField from '../../../components/TextField';
import {addToDate} from '../../../domain/calendarDates';
import {
  findLeaveDatesError,
  findOverlappingLeave,
  listWorkingDates,
} from '../../../domain/leave';
import {MAX_WORK_NOTE_LENGTH} from '../../../domain/records/work';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useGuardedForm} from '../../../hooks/useGuardedForm';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {formatError} from '../../../i18n/formatters';
import {formatPeriod} from '../../../i18n/workFormatters';
import FieldRow from '../components/FieldRow';
import {useToday} from '../hooks/useToday';
import {useMemberLeave, useWorkSettings} from '../hooks/useWorkQueries';
import LeaveTypePicker from './components/LeaveTypePicker';
import WorkingDaysRow from './components/WorkingDaysRow';

/** Params: the pending `request` to edit, if any. */
const LeaveRequestScreen = ({route}) => {
  const editedRequest = route.params?.request;
  const {t} = useTranslation();
  const {userId, work} = useOrg();
  const canWrite = useCanWrite();
  const {today} = useToday();
  const {requests} = useMemberLeave(userId);
  const {workingWeekdays} = useWorkSettings().settings;
  const [nextWorkingDate] = listWorkingDates(
    {startDate: today, endDate: addToDate(today, {days: 6})},
    workingWeekdays,
  );
  const {values, updateValues, closeForm} = useGuardedForm(
    editedRequest ?? {
      userId,
      type: 'annual',
      startDate: nextWorkingDate,
      endDate: nextWorkingDate,
      reason: '',
    },
  );
  const datesErrorCode = findLeaveDatesError(values);
  const overlappingLeave =
    !datesErrorCode && findOverlappingLeave(values, requests);
  const isValid = !datesErrorCode && !overlappingLeave;

  const changeStartDate = startDate =>
    updateValues({
      startDate,
      endDate: values.endDate < startDate ? startDate : values.endDate,
    });

  const [sendRequest, isSending] = useAsyncAction(async () => {
    await work.saveLeaveRequest(values);
    closeForm();
  });

  return (
    <Screen
      isScrollable
      header={
        <OrgAppBar
          isModal
          title={t(
            editedRequest ? 'work.leaveForm.editTitle' : 'work.leave.request',
          )}
        />
      }
      footer={
        <Button
          label={t(editedRequest ? 'common.save' : 'work.leaveForm.send')}
          isDisabled={!isValid || !canWrite}
          isLoading={isSending}
          onPress={sendRequest}
        />
      }>
      <LeaveTypePicker
        value={values.type}
        onChange={type => updateValues({type})}
      />
      <FieldRow minFieldWidth={170}>
        <CalendarDateField
          label={t('work.leaveForm.startDate')}
          value={values.startDate}
          onChange={changeStartDate}
        />
        <CalendarDateField
          label={t('work.leaveForm.endDate')}
          value={values.endDate}
          error={datesErrorCode && formatError(datesErrorCode)}
          onChange={endDate => updateValues({endDate})}
        />
      </FieldRow>
      {overlappingLeave && (
        <Notice
          tone="error"
          body={t('work.leave.overlaps', {
            dates: formatPeriod(overlappingLeave),
          })}
        />
      )}
      {isValid && (
        <ListGroup>
          <WorkingDaysRow request={values} requests={requests} />
        </ListGroup>
      )}
      <TextField
        multiline
        label={t('work.leaveForm.reason')}
        hint={t('work.leaveForm.privacy')}
        maxLength={MAX_WORK_NOTE_LENGTH}
        value={values.reason}
        onChangeText={reason => updateValues({reason})}
      />
    </Screen>
  );
};

export default LeaveRequestScreen;
