import {FlashList} from '@shopify/flash-list';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import OrgAppBar from '../../components/OrgAppBar';
import PagingFooter from '../../components/PagingFooter';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {SPACING} from '../../constants/theme';
import {useCanWrite} from '../../hooks/useOrg';
import {useRecords} from '../../hooks/useRecords';
import CommentBar from './components/CommentBar';
import CommentRow from './components/CommentRow';
import FeedSkeleton from './components/FeedSkeleton';
import PostContent from './components/PostContent';
import PostMenuButton from './components/PostMenuButton';
import {usePostThread} from './hooks/usePostThread';

/** Route params are `{postId, focusesComment?}`. */
const PostDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {postId, focusesComment = false} = route.params;
  const {post, query} = usePostThread(postId);
  const comments = useRecords('comment', postId);
  const canWrite = useCanWrite();
  const listRef = useRef(null);
  const [editedComment, setEditedComment] = useState(null);

  const renderComment = useCallback(
    ({item}) => <CommentRow comment={item} onEdit={setEditedComment} />,
    [],
  );

  const renderMissingPost = () => {
    if (query.isLoaded) {
      return (
        <StateView
          illustration="empty-feed"
          title={t('feed.missingTitle')}
          body={t('feed.missingBody')}>
          <Button label={t('feed.goBack')} onPress={navigation.goBack} />
        </StateView>
      );
    }
    return query.errorCode ? (
      <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
    ) : (
      <FeedSkeleton />
    );
  };

  return (
    <Screen
      header={
        <OrgAppBar title={t('feed.detailTitle')}>
          {post && <PostMenuButton post={post} onDeleted={navigation.goBack} />}
        </OrgAppBar>
      }>
      {post ? (
        <FlashList
          ref={listRef}
          data={comments}
          keyExtractor={comment => comment.id}
          renderItem={renderComment}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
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
