import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useOrg} from '../hooks/useOrg';
import {useOverlays} from '../hooks/useOverlays';
import {formatError} from '../i18n/formatters';
import Button from './Button';
import Notice from './Notice';

/** The reason for a record's failed write, with Retry and Discard. */
const FailedWriteNotice = ({record, style}) => {
  const {t} = useTranslation();
  const {records} = useOrg();
  const {confirmAction} = useOverlays();
  const [retryWrite] = useAsyncAction(() => records.retryRecord(record.id));
  const [discardWrite] = useAsyncAction(async () => {
    const isConfirmed =
      record.isDeletionFailed ||
      (await confirmAction({
        title: t('common.sync.discardTitle'),
        body: t('common.sync.discardBody'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await records.discardRecord(record.id);
    }
  });

  return (
    <Notice
      tone="error"
      title={t(
        record.isDeletionFailed
          ? 'common.sync.deletionFailed'
          : 'common.sync.failed',
      )}
      body={formatError(record.errorCode)}
      style={style}>
      <Button
        isCompact
        variant="danger"
        icon="refresh"
        label={t('common.retry')}
        onPress={retryWrite}
      />
      <Button
        isCompact
        variant="plain"
        label={t(record.isDeletionFailed ? 'common.keep' : 'common.discard')}
        onPress={discardWrite}
      />
    </Notice>
  );
};

export default FailedWriteNotice;
