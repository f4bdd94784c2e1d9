import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ErrorState from '../../components/ErrorState';
import MissingState from '../../components/MissingState';
import OrgAppBar from '../../components/OrgAppBar';
import PagingFooter from '../../components/PagingFooter';
import Screen from '../../components/Screen';
import {SPACING} from '../../constants/theme';
import {useGoBack} from '../../hooks/useGoBack';
import {useCanWrite} from '../../hooks/useOrg';
import {useRecords} from '../../hooks/useRecords';
import CommentBar from './components/CommentBar';
import CommentRow from './components/CommentRow';
import FeedSkeleton from './components/FeedSkeleton';
import PostContent from './components/PostContent';
import PostMenuButton from './components/PostMenuButton';
import {useCommentScroll} from './hooks/useCommentScroll';
import {usePostThread} from './hooks/usePostThread';

/** Route params are `{postId, commentId?, focusesComment?}`. The screen opens at the comment `commentId`. */
const PostDetailScreen = ({route}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const {postId, commentId, focusesComment = false} = route.params;
  const {post, query} = usePostThread(postId);
  const comments = useRecords('comment', postId);
  const canWrite = useCanWrite();
  const {listRef, handleListLoad} = useCommentScroll({
    comments,
    commentId,
    isLoading: query.isLoading,
  });
  const [editedComment, setEditedComment] = useState(null);
  const highlightedId = editedComment?.id ?? commentId;

  const renderComment = useCallback(
    ({item}) => (
      <CommentRow
        comment={item}
        isHighlighted={item.id === highlightedId}
        onEdit={setEditedComment}
      />
    ),
    [highlightedId],
  );

  const renderMissingPost = () => {
    if (query.isLoaded) {
      return (
        <MissingState
          illustration="empty-feed"
          title={t('feed.missingTitle')}
          body={t('feed.missingBody')}
        />
      );
    }
    return query.errorCode ? (
      <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
    ) : (
      <FeedSkeleton postCount={1} />
    );
  };

  return (
    <Screen
      header={
        <OrgAppBar title={t('feed.detailTitle')}>
          {post && <PostMenuButton post={post} onDeleted={goBack} />}
        </OrgAppBar>
      }>
      {post ? (
        <FlashList
          ref={listRef}
          data={comments}
          keyExtractor={comment => comment.id}
          renderItem={renderComment}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          onLoad={handleListLoad}
          ListHeaderComponent={
            <PostContent post={post} isThreadLoaded={query.isLoaded} />
          }
          ListFooterComponent={
            query.isLoaded ? null : <PagingFooter query={query} />
          }
          contentContainerStyle={styles.content}
        />
      ) : (
        renderMissingPost()
      )}
      {post && canWrite && (
        <CommentBar
          key={editedComment?.id}
          postId={postId}
          editedComment={editedComment}
          autoFocus={focusesComment || editedComment !== null}
          onEditEnd={() => setEditedComment(null)}
          onAdded={() => listRef.current?.scrollToEnd()}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({content: {paddingBottom: SPACING.sm}});

export default PostDetailScreen;
