import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MediaImage from '../../../components/MediaImage';
import MemberAvatar from '../../../components/MemberAvatar';
import SearchExcerpt from '../../../components/SearchExcerpt';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
import {getSearchableText} from '../../../domain/feed/postSearch';
import {normalizeName} from '../../../domain/names';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useMember, useMemberFirstNames} from '../../../hooks/useMembers';
import {useRecord} from '../../../hooks/useRecords';
import {useServerTime} from '../../../hooks/useServerTime';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {formatDay, joinDetails} from '../../../i18n/formatters';

/** Large text needs the thumbnail's width. */
const Thumbnail = ({record, style}) => {
  const item = record.data.media?.[0];
  return !useIsLargeText() && item && <MediaImage item={item} style={style} />;
};

const PostQuote = ({post}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const getMemberFirstName = useMemberFirstNames();
  const {body, media} = post.data;
  return (
    <View style={styles.quote}>
      <View style={styles.texts}>
        <Text variant="labelMedium" numberOfLines={1}>
          {t('feed.search.onPost', {name: getMemberFirstName(post.authorId)})}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
          {normalizeName(body) || t(`media.${media[0].kind}`)}
        </Text>
      </View>
      <Thumbnail record={post} style={styles.quoteThumbnail} />
    </View>
  );
};

/** `record` is a post, or a comment, which quotes its post if that is on the phone. */
const SearchResultRow = ({record, searchText}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const author = useMember(record.authorId);
  const nowMs = useServerTime();
  const parentPost = useRecord(record.parentId);
  const isComment = record.type === 'comment';

  const openPost = () =>
    navigation.navigate(
      'PostDetail',
      isComment
        ? {postId: record.parentId, commentId: record.id}
        : {postId: record.id},
    );

  return (
    <Touchable feedback="opacity" onPress={openPost} style={styles.row}>
      <MemberAvatar userId={record.authorId} />
      <View style={styles.texts}>
        <Text variant="titleSmall" numberOfLines={1}>
          {author.name}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(
            isComment && t('feed.search.comment'),
            formatDay(record.createdAt, nowMs),
          )}
        </Text>
        <SearchExcerpt
          text={getSearchableText(record)}
          searchText={searchText}
          style={styles.excerpt}
        />
        {parentPost && <PostQuote post={parentPost} />}
      </View>
      <Thumbnail record={record} style={styles.thumbnail} />
    </Touchable>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: SPACING.md,
      padding: GUTTER,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
    texts: {flex: 1},
    excerpt: {marginTop: SPACING.xs},
    thumbnail: {width: 64, height: 64, borderRadius: RADII.control},
    quote: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginTop: SPACING.sm,
      padding: SPACING.sm,
      paddingLeft: SPACING.md,
      borderRadius: RADII.control,
      backgroundColor: colors.surfaceVariant,
    },
    quoteThumbnail: {width: 36, height: 36, borderRadius: RADII.checkbox},
  });

export default SearchResultRow;
