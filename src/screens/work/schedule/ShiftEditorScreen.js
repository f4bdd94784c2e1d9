import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import {getClockTime} from '../../../domain/calendarDates';
import {buildShiftDrafts} from '../../../domain/work/shifts';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useGuardedForm} from '../../../hooks/useGuardedForm';
import {useTeams} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {joinParagraphs} from '../../../i18n/formatters';
import AssigneeList from './components/AssigneeList';
import ShiftFields from './components/ShiftFields';
import {useConflictWarnings} from './hooks/useConflictWarnings';

const buildInitialValues = ({teamId, userId, date, start, end}) => ({
  teamId,
  date,
  startTime: start ? getClockTime(start) : '09:00',
  endTime: end ? getClockTime(end) : '17:00',
  extraWeekdays: [],
  userIds: userId ? [userId] : [],
});

/** Params: the `shift` to edit, or `{teamId, date, userId?}` for new shifts. */
const ShiftEditorScreen = ({navigation, route}) => {
  const {shift} = route.params;
  const {t} = useTranslation();
  const {work, records} = useOrg();
  const {confirmAction} = useOverlays();
  const listWarnings = useConflictWarnings();
  const {values, updateValues, closeForm} = useGuardedForm(
    buildInitialValues(shift ?? route.params),
  );
  const team = useTeams().find(({id}) => id === values.teamId);
  const drafts = buildShiftDrafts(values, shift);

  const [saveShifts, isSaving] = useAsyncAction(async () => {
    const warnings = await listWarnings(drafts);
    // The form can be discarded while the conflicts load.
    if (!navigation.isFocused()) {
      return;
    }
    const isConfirmed =
      warnings.length === 0 ||
      (await confirmAction({
        title: t('work.conflicts.title'),
        body: joinParagraphs(...warnings),
        confirmLabel: t('work.conflicts.saveAnyway'),
        cancelLabel: t('common.unsaved.keepEditing'),
      }));
    if (isConfirmed) {
      await (shift ? work.replaceShift(shift, drafts) : work.addShifts(drafts));
      closeForm();
    }
  });

  const [deleteShift] = useConfirmedAction(() => ({
    title: t('work.shiftForm.deleteTitle'),
    body: t('work.shiftForm.deleteBody'),
    confirmLabel: t('common.delete'),
    onConfirm: async () => {
      await records.deleteRecord(shift.id);
      closeForm();
    },
  }));

  return (
    <Screen
      header={
        <OrgAppBar
          isModal
          title={t(
            shift ? 'work.shiftForm.editTitle' : 'work.shiftForm.addTitle',
          )}
          subtitle={team?.name}>
          {shift && (
            <IconButton
              icon="trash-can-outline"
              color="error"
              label={t('work.shiftForm.delete')}
              onPress={deleteShift}
            />
          )}
        </OrgAppBar>
      }
      footer={
        <Button
          label={t('work.shiftForm.save', {count: drafts.length})}
          isDisabled={drafts.length === 0}
          isLoading={isSaving}
          onPress={saveShifts}
        />
      }>
      <AssigneeList
        values={values}
        shift={shift}
        onChange={userIds => updateValues({userIds})}>
        <ShiftFields values={values} onChange={updateValues} />
      </AssigneeList>
    </Screen>
  );
};

export default ShiftEditorScreen;
