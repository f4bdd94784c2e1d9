import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MemberAvatar from '../../../components/MemberAvatar';
import SyncTag from '../../../components/SyncTag';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {SPACING} from '../../../constants/theme';
import {isCommitted} from '../../../domain/syncState';
import {useIsOffline} from '../../../hooks/useClient';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import {useMember} from '../../../hooks/useMembers';
import {useServerTime} from '../../../hooks/useServerTime';
import {
  formatDay,
  formatRelativeTime,
  formatTime,
  joinDetails,
} from '../../../i18n/formatters';

/** `children` follow the author. */
const PostHeader = ({post, showsExactTime = false, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const author = useMember(post.authorId);
  const isOffline = useIsOffline();
  const isNarrowScreen = useIsNarrowScreen();
  const nowMs = useServerTime();
  const isPending = post.syncState === 'pending';
  const time = showsExactTime
    ? t('feed.postedAt', {
        date: formatDay(post.createdAt, nowMs),
        time: formatTime(post.createdAt),
      })
    : formatRelativeTime(post.createdAt, nowMs);
  const pendingKey = `feed.pending.${isCommitted(post) ? 'edit' : 'post'}`;
  const subtitle = isPending
    ? t(`${pendingKey}.${isOffline ? 'offline' : 'online'}`)
    : joinDetails(
        author.teamNames[0],
        time,
        post.version > 1 && t('feed.edited'),
      );

  return (
    <View style={styles.header}>
      <Touchable
        feedback="opacity"
        hitSlop={2}
        onPress={() =>
          navigation.navigate('MemberProfile', {userId: post.authorId})
        }
        style={styles.author}>
        <MemberAvatar userId={post.authorId} />
        <View style={styles.titles}>
          <Text variant="titleSmall" numberOfLines={1}>
            {author.name}
          </Text>
          {isPending && isNarrowScreen ? (
            <SyncTag syncState="pending" style={styles.stackedTag} />
          ) : (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {subtitle}
            </Text>
          )}
        </View>
      </Touchable>
      {isPending && !isNarrowScreen && <SyncTag syncState="pending" />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  author: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: 'auto',
  },
  titles: {flexShrink: 1},
  stackedTag: {minHeight: 20, alignSelf: 'flex-start'},
});

export default PostHeader;
