import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AvatarStack from '../../../components/AvatarStack';
import DamagedRecordsNotice from '../../../components/DamagedRecordsNotice';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useRecords} from '../../../hooks/useRecords';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {useOpenMedia} from '../hooks/useOpenMedia';
import AnnouncementBar from './AnnouncementBar';
import ContentText from './ContentText';
import MediaCarousel from './MediaCarousel';
import Poll from './Poll';
import PostHeader from './PostHeader';
import ReactionBar from './ReactionBar';

/** A whole post, down to the heading of its comments. Counts appear once the thread has loaded. */
const PostContent = ({post, isThreadLoaded}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const reactions = useRecords('reaction', post.id);
  const commentCount = useRecords('comment', post.id).length;
  const openMedia = useOpenMedia(post);
  const {kind, media} = post.data;

  return (
    <View testID="post-detail" style={styles.content}>
      <View style={styles.section}>
        <PostHeader showsExactTime post={post} />
        <ContentText selectable record={post} />
        {post.syncState === 'failed' && <FailedWriteNotice record={post} />}
      </View>
      {media.length > 0 && (
        <MediaCarousel
          key={media.length}
          items={media}
          onPressItem={openMedia}
        />
      )}
      {isThreadLoaded && (
        <View style={styles.section}>
          {kind === 'poll' && <Poll post={post} />}
          <AnnouncementBar postId={post.id} />
          <ReactionBar recordId={post.id}>
            {reactions.length > 0 && (
              <Touchable
                aria-label={t('feed.reactions.seeWho')}
                hitSlop={SPACING.sm}
                onPress={() =>
                  navigation.navigate('Reactions', {recordId: post.id})
                }>
                <AvatarStack
                  userIds={reactions.map(reaction => reaction.authorId)}
                />
              </Touchable>
            )}
          </ReactionBar>
        </View>
      )}
      <View style={styles.commentsHeading}>
        <Text role="heading" variant="titleMedium">
          {isThreadLoaded
            ? t('feed.comments.count', {count: commentCount})
            : t('feed.comments.title')}
        </Text>
        <DamagedRecordsNotice query={{type: 'comment', parentId: post.id}} />
        {isThreadLoaded && commentCount === 0 && (
          <Text color="onSurfaceVariant">{t('feed.comments.empty')}</Text>
        )}
      </View>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    content: {gap: 10, paddingTop: SPACING.sm},
    section: {gap: 10, paddingHorizontal: GUTTER},
    commentsHeading: {
      gap: SPACING.xs,
      marginTop: 2,
      paddingHorizontal: GUTTER,
      paddingTop: 14,
      paddingBottom: SPACING.xs,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
    },
  });

export default PostContent;
