import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CountBadge from '../../../components/CountBadge';
import Touchable from '../../../components/Touchable';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useRelayedMessages} from '../hooks/useChatState';
import ConversationAvatar from './ConversationAvatar';
import ConversationPreview from './ConversationPreview';
import ConversationTitle from './ConversationTitle';
import RowTime from './RowTime';

const ConversationRow = ({conversation, title, team, lastMessage}) => {
  const {id, peerId, isMuted, unreadSequences} = conversation;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const message = useRelayedMessages(id).at(-1) ?? lastMessage;
  const unreadCount = unreadSequences.length;

  return (
    <Touchable
      testID="conversation-row"
      feedback="opacity"
      onPress={() => navigation.navigate('Conversation', {conversationId: id})}
      style={styles.row}>
      <ConversationAvatar team={team} peerId={peerId} size={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <ConversationTitle
            title={title}
            isMuted={isMuted}
            variant="labelLarge"
            style={styles.title}
          />
          {message && (
            <RowTime time={message.createdAt} isUnread={unreadCount > 0} />
          )}
        </View>
        <View style={styles.line}>
          <ConversationPreview conversation={conversation} message={message} />
          {unreadCount > 0 && (
            <View
              role="img"
              aria-label={t('chat.unreadCount', {count: unreadCount})}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
  },
  lines: {flex: 1, gap: 2},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1},
});

export default memo(ConversationRow);
