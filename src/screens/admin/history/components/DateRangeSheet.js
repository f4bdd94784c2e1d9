import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../../components/Button';
import CalendarDateField from '../../../../components/CalendarDateField';
import Sheet from '../../../../components/Sheet';
import {buildRecentPeriod} from '../../../../domain/admin/history';
import {useClient} from '../../../../hooks/useClient';

const INITIAL_DAY_COUNT = 7;

const DateRangeSheet = ({isVisible, onSubmit, onDismiss}) => {
  const {t} = useTranslation();
  const {getServerTimeMs} = useClient();
  const [range, setRange] = useState(() =>
    buildRecentPeriod(INITIAL_DAY_COUNT, getServerTimeMs()),
  );
  const isReversed = range.endDate < range.startDate;

  const getFieldProps = name => ({
    label: t(`admin.history.${name}`),
    value: range[name],
    onChange: date => setRange({...range, [name]: date}),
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
      <CalendarDateField {...getFieldProps('startDate')} />
      <CalendarDateField
        {...getFieldProps('endDate')}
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
