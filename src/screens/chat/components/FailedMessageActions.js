import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '../../../components/Chip';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import IconLabel from '../../../components/IconLabel';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {isCommitted} from '../../../domain/syncState';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOrg} from '../../../hooks/useOrg';
import {formatError} from '../../../i18n/formatters';
import {useDeleteMessage} from '../hooks/useDeleteMessage';

const FailedMessageActions = ({message}) => {
  const {t} = useTranslation();
  const {records} = useOrg();
  const deleteMessage = useDeleteMessage();
  const [retryMessage] = useAsyncAction(() => records.retryRecord(message.id));

  // The message itself was sent; its edit or deletion failed.
  if (isCommitted(message)) {
    return <FailedWriteNotice record={message} style={styles.notice} />;
  }
  return (
    <>
      <View role="alert" style={styles.actions}>
        <IconLabel
          icon="alert-circle-outline"
          color="error"
          label={t('common.sync.failed')}
        />
        <Chip icon="refresh" label={t('common.retry')} onPress={retryMessage} />
        <Chip
          label={t('common.discard')}
          onPress={() => deleteMessage(message)}
        />
      </View>
      <Text variant="bodySmall" color="onSurfaceVariant" style={styles.reason}>
        {formatError(message.errorCode)}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  notice: {alignSelf: 'stretch', marginTop: 6},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginTop: 6,
  },
  reason: {marginTop: SPACING.xs, textAlign: 'right'},
});

export default FailedMessageActions;
