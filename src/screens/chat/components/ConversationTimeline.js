import {useImperativeHandle} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import StateView from '../../../components/StateView';
import {FLOATING_SHADOW, GUTTER, SPACING} from '../../../constants/theme';
import {getDeliveryStatus} from '../../../domain/chat/messages';
import {UNREAD_DIVIDER_ID} from '../../../domain/chat/timeline';
import {useMemberFirstNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useTimeline} from '../hooks/useTimeline';
import {useTimelineScroll} from '../hooks/useTimelineScroll';
import InteractiveMessage from './InteractiveMessage';
import MessageList from './MessageList';
import TypingIndicator from './TypingIndicator';

const EmptyConversation = ({conversation: {team, peerId, title}}) => {
  const {t} = useTranslation();
  const getMemberFirstName = useMemberFirstNames();
  const kind = team ? 'teamConversation' : 'directConversation';
  const name = team ? title : getMemberFirstName(peerId);
  return (
    <StateView
      illustration="empty-chats"
      title={t(`chat.empty.${kind}.title`, {name})}
      body={t(`chat.empty.${kind}.body`, {name})}
    />
  );
};

/** The messages of a conversation that the user takes part in. `ref` has `scrollToNewest()`. */
const ConversationTimeline = ({
  ref,
  conversation,
  initialMessageId,
  selectedId,
  ...messageProps
}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const {items, query, hasUnread} = useTimeline(conversation);
  const {isFollowing, highlightedId, scrollToNewest, scrollToItem, listProps} =
    useTimelineScroll({
      items,
      query,
      initialItemId: initialMessageId ?? (hasUnread ? UNREAD_DIVIDER_ID : null),
    });

  useImperativeHandle(ref, () => ({scrollToNewest}), [scrollToNewest]);

  const getStatus = message =>
    message?.authorId === userId
      ? getDeliveryStatus(message, conversation)
      : undefined;

  const renderMessage = ({message, isFirstInGroup, isLastInGroup}, index) => (
    <InteractiveMessage
      {...messageProps}
      message={message}
      status={getStatus(message)}
      isLastWithStatus={
        getStatus(message) !== getStatus(items[index - 1]?.message)
      }
      isSelected={message.id === selectedId}
      isFirstInGroup={isFirstInGroup}
      isLastInGroup={isLastInGroup}
      isHighlighted={message.id === highlightedId}
      showsAuthor={conversation.teamId !== null && message.authorId !== userId}
      onPressQuote={scrollToItem}
    />
  );

  return (
    <View style={styles.timeline}>
      <MessageList
        {...listProps}
        items={items}
        query={query}
        renderMessage={renderMessage}
        emptyState={<EmptyConversation conversation={conversation} />}
      />
      <TypingIndicator conversation={conversation} />
      {!isFollowing && items.length > 0 && (
        <IconButton
          tone="inverse"
          icon="chevron-down"
          label={t('chat.scrollToNewest')}
          onPress={scrollToNewest}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  timeline: {flex: 1},
  scrollButton: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    right: GUTTER,
    bottom: SPACING.sm,
  },
});

export default ConversationTimeline;
