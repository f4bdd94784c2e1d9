import {useTranslation} from 'react-i18next';
import {
  MAX_TIME_LIMIT_SEC,
  MIN_TIME_LIMIT_SEC,
} from '../../../domain/records/activities';
import StepperRow from './StepperRow';

const STEP_SEC = 5;

const TimeLimitRow = ({timeLimitSec, isMixed = false, onChange}) => {
  const {t} = useTranslation();
  return (
    <StepperRow
      title={t('activities.timeLimit.title')}
      valueLabel={
        isMixed
          ? t('activities.timeLimit.mixed')
          : t('activities.timeLimit.value', {timeLimitSec})
      }
      decrement={{
        label: t('activities.timeLimit.decrease'),
        isDisabled: timeLimitSec <= MIN_TIME_LIMIT_SEC,
        onPress: () => onChange(timeLimitSec - STEP_SEC),
      }}
      increment={{
        label: t('activities.timeLimit.increase'),
        isDisabled: timeLimitSec >= MAX_TIME_LIMIT_SEC,
        onPress: () => onChange(timeLimitSec + STEP_SEC),
      }}
    />
  );
};

export default TimeLimitRow;
