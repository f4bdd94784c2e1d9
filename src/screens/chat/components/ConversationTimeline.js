import {useImperativeHandle} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import StateView from '../../../components/StateView';
import {getDeliveryStatus} from '../../../domain/chat/messages';
import {UNREAD_DIVIDER_ID} from '../../../domain/chat/timeline';
import {useMemberFirstNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useTimeline} from '../hooks/useTimeline';
import {useTimelineScroll} from '../hooks/useTimelineScroll';
import InteractiveMessage from './InteractiveMessage';
import MessageList from './MessageList';
import ScrollToNewestButton from './ScrollToNewestButton';
import TypingIndicator from './TypingIndicator';

const EmptyConversation = ({
  conversation: {team, peerId, title},
  isReadOnly,
}) => {
  const {t} = useTranslation();
  const getMemberFirstName = useMemberFirstNames();
  const kind = team ? 'teamConversation' : 'directConversation';
  const name = team ? title : getMemberFirstName(peerId);
  return (
    <StateView
      illustration="empty-chats"
      title={
        isReadOnly
          ? t('chat.preview.empty')
          : t(`chat.empty.${kind}.title`, {name})
      }
      body={t(`chat.empty.${kind}.body`, {name})}
    />
  );
};

/** The messages of a conversation that the user takes part in. `ref` has `showSentMessage()`. */
const ConversationTimeline = ({
  ref,
  conversation,
  initialMessageId,
  selectedId,
  ...messageProps
}) => {
  const {userId} = useOrg();
  const {items, query, hasUnread, removeUnreadDivider} =
    useTimeline(conversation);
  const {
    isFollowing,
    unseenCount,
    highlightedId,
    scrollToNewest,
    scrollToItem,
    listProps,
  } = useTimelineScroll({
    items,
    query,
    initialItemId: initialMessageId ?? (hasUnread ? UNREAD_DIVIDER_ID : null),
  });

  useImperativeHandle(ref, () => ({
    showSentMessage: () => {
      removeUnreadDivider();
      scrollToItem(null);
      scrollToNewest();
    },
  }));

  const getStatus = message =>
    message?.authorId === userId
      ? getDeliveryStatus(message, conversation)
      : undefined;

  const renderMessage = ({message, isFirstInGroup, isLastInGroup}, index) => (
    <InteractiveMessage
      {...messageProps}
      message={message}
      status={getStatus(message)}
      isFooterRequired={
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
        ListHeaderComponent={<TypingIndicator conversation={conversation} />}
        emptyState={
          <EmptyConversation
            conversation={conversation}
            isReadOnly={messageProps.isReadOnly}
          />
        }
      />
      {!isFollowing && items.length > 0 && (
        <ScrollToNewestButton
          unseenCount={unseenCount}
          onPress={scrollToNewest}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({timeline: {flex: 1}});

export default ConversationTimeline;
