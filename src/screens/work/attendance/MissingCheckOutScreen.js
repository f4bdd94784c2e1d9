import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppBar from '../../../components/AppBar';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import PageTitle from '../../../components/PageTitle';
import Screen from '../../../components/Screen';
import {getClockTime, resolveTimeRange} from '../../../domain/calendarDates';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOrg} from '../../../hooks/useOrg';
import {formatLongDate, formatZonedTime} from '../../../i18n/workFormatters';
import ClockTimeField from '../components/ClockTimeField';
import DurationHint from '../components/DurationHint';
import {useToday} from '../hooks/useToday';

const SUGGESTED_DURATION_MS = 8 * 60 * 60_000;

const MissingCheckOutScreen = ({navigation, route}) => {
  const {entry} = route.params;
  const {date, checkInAt, zone} = entry;
  const {t} = useTranslation();
  const {work} = useOrg();
  const {nowMs} = useToday();
  const [endTime, setEndTime] = useState(() =>
    getClockTime(
      Math.min(nowMs, Date.parse(checkInAt) + SUGGESTED_DURATION_MS),
      zone,
    ),
  );
  const {end} = resolveTimeRange({
    date,
    startTime: getClockTime(checkInAt, zone),
    endTime,
    zone,
  });
  const isInFuture = Date.parse(end) > nowMs;
  const [saveCheckOut, isSaving] = useAsyncAction(async () => {
    await work.addMissingCheckOut(entry, end);
    navigation.goBack();
  });

  return (
    <Screen
      isScrollable
      header={<AppBar isModal />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isInFuture}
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
        value={endTime}
        error={isInFuture && t('work.correction.inFuture')}
        onChange={setEndTime}
      />
      <DurationHint start={checkInAt} end={end} zone={zone} />
      <Notice body={t('work.missingCheckOut.hint')} />
    </Screen>
  );
};

export default MissingCheckOutScreen;
