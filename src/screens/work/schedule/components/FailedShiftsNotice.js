import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../../components/Button';
import Notice from '../../../../components/Notice';
import {GUTTER, SPACING} from '../../../../constants/theme';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useConfirmedAction} from '../../../../hooks/useConfirmedAction';
import {useOrg} from '../../../../hooks/useOrg';
import {formatError} from '../../../../i18n/formatters';

/** One notice for all of a week's failed writes, because a copied week fails as a whole. */
const FailedShiftsNotice = ({shifts}) => {
  const {t} = useTranslation();
  const {records} = useOrg();
  const failedShifts = shifts.filter(shift => shift.syncState === 'failed');
  const count = failedShifts.length;
  const applyToAll = action =>
    Promise.all(failedShifts.map(shift => action(shift.id)));

  const [retryShifts] = useAsyncAction(() => applyToAll(records.retryRecord));
  const [discardShifts] = useConfirmedAction(() => ({
    title: t('work.schedule.discardTitle', {count}),
    body: t('work.schedule.discardBody'),
    confirmLabel: t('common.discard'),
    onConfirm: () => applyToAll(records.discardRecord),
  }));

  return (
    count > 0 && (
      <Notice
        tone="error"
        title={t('work.schedule.failed', {count})}
        body={formatError(failedShifts[0].errorCode)}
        style={styles.notice}>
        <Button
          isCompact
          variant="danger"
          icon="refresh"
          label={t('common.retry')}
          onPress={retryShifts}
        />
        <Button
          isCompact
          variant="plain"
          label={t('common.discard')}
          onPress={discardShifts}
        />
      </Notice>
    )
  );
};

const styles = StyleSheet.create({
  notice: {marginHorizontal: GUTTER, marginBottom: SPACING.sm},
});

export default FailedShiftsNotice;
