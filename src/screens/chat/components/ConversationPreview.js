import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {
  getDeliveryStatus,
  hasDraftContent,
} from '../../../domain/chat/messages';
import {useDraft} from '../../../hooks/useDraft';
import {useMemberFirstNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {
  describeContentlessMessage,
  formatLeadingName,
  formatMessageSummary,
} from '../../../i18n/chatFormatters';
import {useIsBlocked, useTypingUserIds} from '../hooks/useChatState';
import {getDraftName} from '../hooks/useMessageDraft';
import DeliveryTicks from './DeliveryTicks';

/** Returns `{text, color?, icon?, status?}` for the highest-priority state of the conversation. */
const usePreview = (conversation, message) => {
  const {id, peerId, teamId, unreadSequences} = conversation;
  const {t} = useTranslation();
  const {userId} = useOrg();
  const getMemberFirstName = useMemberFirstNames();
  const [typingUserId] = useTypingUserIds(id);
  const [draft] = useDraft(getDraftName(id), null);
  const isBlocked = useIsBlocked(peerId);
  const hasUnread = unreadSequences.length > 0;
  const isOwn = message?.authorId === userId;
  const status = isOwn ? getDeliveryStatus(message, conversation) : undefined;

  if (isBlocked) {
    return {text: t('chat.preview.blocked'), icon: 'cancel'};
  }
  if (status === 'failed') {
    const icon = 'alert-circle-outline';
    return {text: t('chat.preview.failed'), color: 'error', icon};
  }
  if (typingUserId) {
    const name = formatLeadingName(getMemberFirstName(typingUserId));
    return {text: t('chat.typing', {name, count: 1}), color: 'primary'};
  }
  if (!hasUnread && hasDraftContent(draft)) {
    const text = t('chat.preview.draft', {text: formatMessageSummary(draft)});
    return {text, icon: 'pencil-outline'};
  }
  if (!message) {
    return {text: t('chat.preview.empty')};
  }
  if (message.isDeleted) {
    const {icon, label} = describeContentlessMessage(message, isOwn);
    return {text: label, icon};
  }
  const text = formatMessageSummary(message.data);
  const name = formatLeadingName(getMemberFirstName(message.authorId));
  return {
    status,
    text: teamId && !isOwn ? t('chat.preview.authored', {name, text}) : text,
    color: hasUnread ? 'onSurface' : undefined,
    icon: message.data.media.length > 0 ? 'image-outline' : undefined,
  };
};

const ConversationPreview = ({conversation, message}) => {
  const preview = usePreview(conversation, message);
  const {text, icon, status, color = 'onSurfaceVariant'} = preview;
  return (
    <View style={styles.preview}>
      {status && <DeliveryTicks status={status} />}
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text color={color} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: {flexShrink: 1},
});

export default ConversationPreview;
