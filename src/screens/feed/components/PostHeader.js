import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MemberAvatar from '../../../components/MemberAvatar';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {useIsOffline} from '../../../hooks/useClient';
import {useMember} from '../../../hooks/useMembers';
import {useServerTime} from '../../../hooks/useServerTime';
import {formatRelativeTime} from '../../../i18n/formatters';

const PostHeader = ({post}) => {
  const {t} = useTranslation();
  const author = useMember(post.authorId);
  const isOffline = useIsOffline();
  const nowMs = useServerTime();
  const isPending = post.syncState === 'pending';
  const subtitle = isPending
    ? t(isOffline ? 'feed.postsWhenOnline' : 'feed.posting')
    : [author.teamNames[0], formatRelativeTime(post.createdAt, nowMs)]
        .filter(Boolean)
        .join(' · ');

  return (
    <View style={styles.header}>
      <MemberAvatar userId={post.authorId} />
      <View style={styles.titles}>
        <Text variant="titleSmall" numberOfLines={1}>
          {author.name}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      {isPending && (
        <Tag
          tone="warning"
          icon="clock-outline"
          label={t('common.sync.pending')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: {flex: 1},
});

export default PostHeader;
