import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import MediaImage from '../../../components/MediaImage';
import MediaMosaic from '../../../components/MediaMosaic';
import Text from '../../../components/Text';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import PostHeader from './PostHeader';

const PostRow = ({post}) => {
  const styles = useThemedStyles(createStyles);
  const {body, media} = post.data;
  const isSynced = post.syncState === 'synced';

  return (
    <View role="article" testID={`post-${post.syncState}`} style={styles.post}>
      <PostHeader post={post} />
      {isSynced ? (
        <>
          {body !== '' && <Text>{body}</Text>}
          {media.length > 0 && <MediaMosaic items={media} />}
        </>
      ) : (
        <View style={styles.unsyncedContent}>
          <Text style={styles.unsyncedBody}>{body}</Text>
          {media.length > 0 && (
            <MediaImage item={media[0]} style={styles.thumbnail} />
          )}
        </View>
      )}
      {post.syncState === 'failed' && <FailedWriteNotice record={post} />}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    post: {
      gap: SPACING.md,
      padding: GUTTER,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
    unsyncedContent: {flexDirection: 'row', gap: SPACING.md},
    unsyncedBody: {flex: 1},
    thumbnail: {width: 112, height: 84, borderRadius: RADII.control},
  });

export default memo(PostRow);
