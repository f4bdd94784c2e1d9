import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GUTTER, SPACING} from '../constants/theme';
import {useRecordSelector} from '../hooks/useRecords';
import {selectUnreadableRecords} from '../stores/records/selectors';
import Notice from './Notice';

/** Says how many records of `query` are missing because their drive files are damaged. `isInset` adds the gutter. */
const DamagedRecordsNotice = ({query, isInset = false}) => {
  const {t} = useTranslation();
  const count = useRecordSelector(
    records =>
      selectUnreadableRecords(records, query).filter(
        record => record.unreadableReason === 'damaged',
      ).length,
  );

  return (
    count > 0 && (
      <Notice
        tone="warning"
        title={t(`common.damaged.${query.type}`, {count})}
        body={t('common.damaged.body')}
        style={isInset && styles.inset}
      />
    )
  );
};

const styles = StyleSheet.create({
  inset: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
});

export default DamagedRecordsNotice;
