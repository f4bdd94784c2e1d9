import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import MediaMosaic from '../../../components/MediaMosaic';
import {GUTTER} from '../../../constants/theme';
import {isCommitted} from '../../../domain/syncState';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {useOpenMedia} from '../hooks/useOpenMedia';
import CollapsibleText from './CollapsibleText';
import CommentCountButton from './CommentCountButton';
import Poll from './Poll';
import PostHeader from './PostHeader';
import PostMenuButton from './PostMenuButton';
import QueuedPostContent from './QueuedPostContent';
import ReactionBar from './ReactionBar';
import UploadProgress from './UploadProgress';

const PostRow = ({post}) => {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {kind, media} = post.data;
  const isQueued = !isCommitted(post);
  const openMedia = useOpenMedia(post);

  return (
    <View role="article" testID={`post-${post.syncState}`} style={styles.post}>
      <PostHeader post={post}>
        <PostMenuButton post={post} />
      </PostHeader>
      {isQueued && media.length > 0 ? (
        <QueuedPostContent post={post} onPressItem={openMedia} />
      ) : (
        <>
          <CollapsibleText
            suppressHighlighting
            record={post}
            onPress={() => navigation.navigate('PostDetail', {postId: post.id})}
          />
          {media.length > 0 && (
            <MediaMosaic items={media} onPressItem={openMedia} />
          )}
        </>
      )}
      {kind === 'poll' && <Poll post={post} />}
      {post.syncState === 'pending' && <UploadProgress recordId={post.id} />}
      {post.syncState === 'failed' && <FailedWriteNotice record={post} />}
      {!isQueued && (
        <ReactionBar recordId={post.id}>
          <CommentCountButton postId={post.id} />
        </ReactionBar>
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    post: {
      gap: 10,
      padding: GUTTER,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
  });

export default memo(PostRow);
