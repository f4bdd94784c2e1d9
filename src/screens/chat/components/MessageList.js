import {FlatList, StyleSheet} from 'react-native';
import ErrorState from '../../../components/ErrorState';
import PagingFooter from '../../../components/PagingFooter';
import {SPACING} from '../../../constants/theme';
import MessagesSkeleton from './MessagesSkeleton';
import TimelineMarker from './TimelineMarker';

// In an inverted list the "top" is the newest message.
const SCROLL_ANCHORING = {minIndexForVisible: 0, autoscrollToTopThreshold: 24};
const RENDER_BATCH_SIZE = 20;

/**
 * Timeline `items`, newest first, with the loading and error states of `query`. The list is inverted, so an
 * older page is appended and cannot move what is on screen, and the keyboard keeps the newest message in view.
 * It is not a FlashList, because version 2.3 leaves rows blank when inverted in the preview, where it is tested.
 */
const MessageList = ({items, query, renderMessage, emptyState, ...props}) => {
  if (items.length === 0 && query.isLoading) {
    return <MessagesSkeleton />;
  }
  if (items.length === 0) {
    return query.errorCode ? (
      <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
    ) : (
      emptyState
    );
  }
  return (
    <FlatList
      inverted
      testID="message-list"
      data={items}
      keyExtractor={item => item.id}
      initialNumToRender={RENDER_BATCH_SIZE}
      maxToRenderPerBatch={RENDER_BATCH_SIZE}
      windowSize={9}
      renderItem={({item, index}) =>
        item.message ? (
          renderMessage(item, index)
        ) : (
          <TimelineMarker item={item} />
        )
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onEndReached={query.errorCode ? undefined : query.loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={<PagingFooter query={query} />}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

const styles = StyleSheet.create({content: {paddingTop: SPACING.md}});

export default MessageList;
