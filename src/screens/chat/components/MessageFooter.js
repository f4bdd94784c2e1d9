import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {formatTime} from '../../../i18n/formatters';
import DeliveryTicks from './DeliveryTicks';

/** The time and ticks. Unless `isRequired`, they show only where they add something to the next message's. */
const MessageFooter = ({message, status, isRequired}) => {
  const {t} = useTranslation();
  const {data, version} = message;
  const isEdited = version > 1 && data !== null;
  const isSending = status === 'sending';
  const isOnBrand = status !== undefined && data !== null;
  const isInformative = isEdited || isSending || data?.body === '';
  const color = isOnBrand ? 'onPrimaryFixed' : 'onSurfaceVariant';
  const time = formatTime(message.createdAt);

  if (status === 'failed' || !(isRequired || isInformative)) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <Text variant="bodySmall" color={color} style={styles.time}>
        {isEdited ? t('chat.editedAt', {time}) : time}
      </Text>
      {(isOnBrand || isSending) && (
        <DeliveryTicks status={status} color={color} readTone="overlay" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginLeft: 'auto',
  },
  time: {fontSize: 11},
});

export default MessageFooter;
