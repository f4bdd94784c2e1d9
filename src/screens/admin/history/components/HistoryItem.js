import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import SectionHeader from '../../../../components/SectionHeader';
import {SPACING} from '../../../../constants/theme';
import {useClient} from '../../../../hooks/useClient';
import {useOrg} from '../../../../hooks/useOrg';
import {useRecordQuery} from '../../../../hooks/useRecordQuery';
import {formatDay} from '../../../../i18n/formatters';
import {getHistoryAction} from '../actions';
import HistoryRow from './HistoryRow';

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
  const {getServerTimeMs} = useClient();
  const action = getHistoryAction(entry.action);
  const Row =
    action.recordType && entry.targetRef ? RecordHistoryRow : HistoryRow;

  return (
    <>
      {isFirstOfDay && (
        <SectionHeader
          title={formatDay(entry.at, getServerTimeMs())}
          style={styles.heading}
        />
      )}
      <Row entry={entry} action={action} hasConnector={!isLastOfDay} />
    </>
  );
};

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.sm, marginBottom: SPACING.md},
});

export default memo(HistoryItem);
