import {DateTime} from 'luxon';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import SectionHeader from '../../../../components/SectionHeader';
import {SPACING} from '../../../../constants/theme';
import {useOrg} from '../../../../hooks/useOrg';
import {useRecordQuery} from '../../../../hooks/useRecordQuery';
import {formatDate} from '../../../../i18n/formatters';
import {getHistoryAction} from '../actions';
import HistoryRow from './HistoryRow';

const formatDay = (t, time) => {
  const day = DateTime.fromISO(time);
  const now = DateTime.now();
  if (day.hasSame(now, 'day')) {
    return t('common.time.today');
  }
  return day.hasSame(now.minus({days: 1}), 'day')
    ? t('common.time.yesterday')
    : formatDate(time);
};

const RecordHistoryRow = props => {
  const {entry, action} = props;
  const {records} = useRecordQuery({
    type: action.recordType,
    id: entry.targetRef,
    includeChildren: action.includeChildren,
  });
  // `describeEntry` may also read the record's descendants.
  useStore(useOrg().records.store, state => state.revision);

  return <HistoryRow {...props} record={records[0]} />;
};

/** An entry, under its day's heading when it is the first of that day. */
const HistoryItem = ({entry, isFirstOfDay, isLastOfDay}) => {
  const {t} = useTranslation();
  const action = getHistoryAction(entry.action);
  const Row =
    action.recordType && entry.targetRef ? RecordHistoryRow : HistoryRow;

  return (
    <>
      {isFirstOfDay && (
        <SectionHeader title={formatDay(t, entry.at)} style={styles.heading} />
      )}
      <Row entry={entry} action={action} hasConnector={!isLastOfDay} />
    </>
  );
};

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.sm, marginBottom: SPACING.md},
});

export default memo(HistoryItem);
