import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import {SkeletonBlock} from '../../../components/Skeleton';
import TextField from '../../../components/TextField';
import {RADII, SPACING} from '../../../constants/theme';
import {parseAllowanceText} from '../../../domain/records/work';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useGuardedForm} from '../../../hooks/useGuardedForm';
import {useOrg} from '../../../hooks/useOrg';
import QueryFallback from '../components/QueryFallback';
import WeekdayPicker from '../components/WeekdayPicker';
import {useWorkSettings} from '../hooks/useWorkQueries';

const LeaveSettingsScreen = () => {
  const {t} = useTranslation();
  const {work} = useOrg();
  const query = useWorkSettings();
  const {values, isChanged, updateValues, closeForm} = useGuardedForm({
    allowanceText: String(query.settings.annualLeaveDayCount ?? ''),
    workingWeekdays: query.settings.workingWeekdays,
  });
  const allowance = parseAllowanceText(values.allowanceText);
  const hasWorkingDay = values.workingWeekdays.length > 0;

  const [saveSettings, isSaving] = useAsyncAction(async () => {
    await work.saveSettings({
      annualLeaveDayCount: allowance.data,
      workingWeekdays: values.workingWeekdays,
    });
    closeForm();
  });

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={<OrgAppBar isModal title={t('work.settings.title')} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isChanged || !allowance.success || !hasWorkingDay}
          isLoading={isSaving}
          onPress={saveSettings}
        />
      }>
      {query.isLoaded ? (
        <>
          <TextField
            inputMode="decimal"
            label={t('work.settings.allowance')}
            placeholder={t('work.settings.noAllowance')}
            hint={t('work.settings.allowanceHint')}
            error={!allowance.success && t('work.settings.allowanceError')}
            value={values.allowanceText}
            onChangeText={allowanceText => updateValues({allowanceText})}
          />
          <WeekdayPicker
            label={t('work.settings.workingDays')}
            weekdays={values.workingWeekdays}
            error={!hasWorkingDay && t('work.settings.workingDaysError')}
            onChange={workingWeekdays => updateValues({workingWeekdays})}
          />
          <Notice body={t('work.settings.hint')} />
        </>
      ) : (
        <QueryFallback isInline query={query} rowCount={0}>
          <SkeletonBlock height={82} radius={RADII.card} />
          <SkeletonBlock height={70} radius={RADII.card} />
        </QueryFallback>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.xl, paddingTop: SPACING.sm},
});

export default LeaveSettingsScreen;
