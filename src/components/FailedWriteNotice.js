import {useTranslation} from 'react-i18next';
import {canRetryWrite} from '../domain/syncState';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useOrg} from '../hooks/useOrg';
import {useOverlays} from '../hooks/useOverlays';
import {formatError} from '../i18n/formatters';
import Button from './Button';
import Notice from './Notice';

/**
 * The reason for the failed write of `record`, with Retry and Discard. Both act on every id in `recordIds`.
 * `textOverrides` replaces any of `{title, retry, discard, discardTitle, discardBody}`.
 */
const FailedWriteNotice = ({
  record,
  recordIds = [record.id],
  textOverrides,
  style,
}) => {
  const {t} = useTranslation();
  const {records} = useOrg();
  const {confirmAction} = useOverlays();
  const {isDeletionFailed} = record;
  const canRetry = canRetryWrite(record.errorCode);
  const text = {
    title: t(
      isDeletionFailed ? 'common.sync.deletionFailed' : 'common.sync.failed',
    ),
    retry: t('common.retry'),
    discard: t(isDeletionFailed ? 'common.keep' : 'common.discard'),
    discardTitle: t('common.sync.discardTitle'),
    discardBody: t('common.sync.discardBody'),
    ...textOverrides,
  };

  const [retryWrites] = useAsyncAction(() =>
    Promise.all(recordIds.map(id => records.retryRecord(id))),
  );
  const [discardWrites] = useAsyncAction(async () => {
    const isConfirmed =
      isDeletionFailed ||
      (await confirmAction({
        title: text.discardTitle,
        body: text.discardBody,
        confirmLabel: text.discard,
        isDestructive: true,
      }));
    if (isConfirmed) {
      await Promise.all(recordIds.map(id => records.discardRecord(id)));
    }
  });

  return (
    <Notice
      tone="error"
      title={text.title}
      body={formatError(record.errorCode)}
      style={style}>
      {canRetry && (
        <Button
          isCompact
          variant="danger"
          icon="refresh"
          label={text.retry}
          onPress={retryWrites}
        />
      )}
      <Button
        isCompact
        variant={canRetry ? 'plain' : 'outlined'}
        label={text.discard}
        onPress={discardWrites}
      />
    </Notice>
  );
};

export default FailedWriteNotice;
