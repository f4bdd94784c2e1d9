import {DateTime} from 'luxon';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../../components/Button';
import DateTimeField from '../../../../components/DateTimeField';
import Sheet from '../../../../components/Sheet';
import {buildRecentDateRange} from '../../../../domain/history';
import {useClient} from '../../../../hooks/useClient';

const INITIAL_DAY_COUNT = 7;

const DateRangeSheet = ({isVisible, onSubmit, onDismiss}) => {
  const {t} = useTranslation();
  const {getServerTimeMs} = useClient();
  const [range, setRange] = useState(() =>
    buildRecentDateRange(INITIAL_DAY_COUNT, getServerTimeMs()),
  );
  const isReversed = range.lastDate < range.firstDate;

  const getFieldProps = name => ({
    mode: 'date',
    label: t(`admin.history.${name}`),
    value: DateTime.fromISO(range[name]).toJSDate(),
    onChange: date =>
      setRange({...range, [name]: DateTime.fromJSDate(date).toISODate()}),
  });

  const submitRange = () => {
    onSubmit(range);
    onDismiss();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('admin.history.chooseDates')}
      onDismiss={onDismiss}>
      <DateTimeField {...getFieldProps('firstDate')} />
      <DateTimeField
        {...getFieldProps('lastDate')}
        error={isReversed && t('admin.history.reversedDates')}
      />
      <Button
        label={t('admin.history.showChanges')}
        isDisabled={isReversed}
        onPress={submitRange}
      />
    </Sheet>
  );
};

export default DateRangeSheet;
