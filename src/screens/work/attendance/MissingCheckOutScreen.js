import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import OrgAppBar from '../../../components/OrgAppBar';
import PageTitle from '../../../components/PageTitle';
import Screen from '../../../components/Screen';
import {getClockTime} from '../../../domain/calendarDates';
import {
  resolveCorrectedTimes,
  suggestCheckOutTime,
} from '../../../domain/work/corrections';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useGuardedForm} from '../../../hooks/useGuardedForm';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {formatLongDate, formatZonedTime} from '../../../i18n/workFormatters';
import ClockTimeField from '../components/ClockTimeField';
import DurationHint from '../components/DurationHint';
import {useToday} from '../hooks/useToday';

const MissingCheckOutScreen = ({route}) => {
  const {entry} = route.params;
  const {date, checkInAt, zone} = entry;
  const {t} = useTranslation();
  const {work} = useOrg();
  const canWrite = useCanWrite();
  const {nowMs} = useToday();
  const {values, updateValues, closeForm} = useGuardedForm({
    startTime: getClockTime(checkInAt, zone),
    endTime: suggestCheckOutTime(entry, nowMs),
  });
  const {end} = resolveCorrectedTimes(entry, values);
  const isInFuture = Date.parse(end) > nowMs;
  const [saveCheckOut, isSaving] = useAsyncAction(async () => {
    await work.addMissingCheckOut(entry, end);
    closeForm();
  });

  return (
    <Screen
      isScrollable
      header={<OrgAppBar isModal />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isInFuture || !canWrite}
          isLoading={isSaving}
          onPress={saveCheckOut}
        />
      }>
      <PageTitle
        title={t('work.missingCheckOut.question')}
        subtitle={t('work.missingCheckOut.checkedIn', {
          date: formatLongDate(date),
          time: formatZonedTime(checkInAt, zone),
        })}
      />
      <ClockTimeField
        label={t('work.correction.checkOut')}
        value={values.endTime}
        error={isInFuture && t('work.correction.inFuture')}
        onChange={endTime => updateValues({endTime})}
      />
      <DurationHint start={checkInAt} end={end} zone={zone} />
      <Notice body={t('work.missingCheckOut.hint')} />
    </Screen>
  );
};

export default MissingCheckOutScreen;
