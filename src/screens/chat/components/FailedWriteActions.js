import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '../../../components/Chip';
import IconLabel from '../../../components/IconLabel';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {describeFailure} from '../../../domain/chat/failures';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useOrg} from '../../../hooks/useOrg';
import {formatError} from '../../../i18n/formatters';
import {useDeleteMessage} from '../hooks/useDeleteMessage';
import {MAX_BUBBLE_WIDTH} from './MessageBubble';

/** Returns the function that abandons the write. It asks first when that loses typed text. */
const useDiscardWrite = (record, kind) => {
  const {t} = useTranslation();
  const {records} = useOrg();
  const deleteMessage = useDeleteMessage();
  const [discardWrite] = useAsyncAction(() => records.discardRecord(record.id));
  const [discardEdit] = useConfirmedAction(() => ({
    title: t('chat.discardEdit.title'),
    body: t('chat.discardEdit.body'),
    confirmLabel: t('common.discard'),
    onConfirm: discardWrite,
  }));

  if (kind === 'message') {
    return () => deleteMessage(record);
  }
  return kind === 'edit' ? discardEdit : discardWrite;
};

/** Under a bubble: why `record`, the message or a reaction to it, was not saved, with Retry and Discard. */
const FailedWriteActions = ({record, isOwnMessage}) => {
  const {kind, errorCode, canRetry} = describeFailure(record);
  const {t} = useTranslation();
  const {records} = useOrg();
  const discardWrite = useDiscardWrite(record, kind);
  const [retryWrite] = useAsyncAction(() => records.retryRecord(record.id));

  return (
    <>
      <View role="alert" style={[styles.line, isOwnMessage && styles.ownLine]}>
        <IconLabel
          icon="alert-circle-outline"
          color="error"
          label={t(`chat.failed.${kind}`)}
        />
        <View style={styles.chips}>
          {canRetry && (
            <Chip
              icon="refresh"
              label={t('common.retry')}
              onPress={retryWrite}
            />
          )}
          <Chip
            label={t(kind === 'deletion' ? 'common.keep' : 'common.discard')}
            onPress={discardWrite}
          />
        </View>
      </View>
      <Text
        variant="bodySmall"
        color="onSurfaceVariant"
        style={[styles.reason, isOwnMessage && styles.ownReason]}>
        {formatError(errorCode)}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 6,
  },
  ownLine: {justifyContent: 'flex-end'},
  chips: {flexDirection: 'row', gap: SPACING.sm},
  reason: {maxWidth: MAX_BUBBLE_WIDTH, marginVertical: SPACING.xs},
  ownReason: {textAlign: 'right'},
});

export default FailedWriteActions;
