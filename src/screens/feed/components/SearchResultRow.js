import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import MediaImage from '../../../components/MediaImage';
import MemberAvatar from '../../../components/MemberAvatar';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {FONT_FAMILIES, GUTTER, RADII, SPACING} from '../../../constants/theme';
import {buildExcerpt} from '../../../domain/feed/postSearch';
import {useMember} from '../../../hooks/useMembers';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {formatDate} from '../../../i18n/formatters';

const SearchResultRow = ({post, searchText}) => {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const author = useMember(post.authorId);
  const [firstItem] = post.data.media;

  return (
    <Touchable
      feedback="opacity"
      onPress={() => navigation.navigate('PostDetail', {postId: post.id})}
      style={styles.row}>
      <MemberAvatar userId={post.authorId} />
      <View style={styles.content}>
        <Text variant="titleSmall" numberOfLines={1}>
          {author.name}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {formatDate(post.createdAt)}
        </Text>
        <Text numberOfLines={3} style={styles.excerpt}>
          {buildExcerpt(post.data, searchText).map(({text, isMatch}, index) =>
            isMatch ? (
              <Text key={index} color="primary" style={styles.match}>
                {`${text} `}
              </Text>
            ) : (
              `${text} `
            ),
          )}
        </Text>
      </View>
      {firstItem && <MediaImage item={firstItem} style={styles.thumbnail} />}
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
    content: {flex: 1},
    excerpt: {marginTop: SPACING.xs},
    match: {fontFamily: FONT_FAMILIES.bold},
    thumbnail: {width: 64, height: 64, borderRadius: RADII.control},
  });

export default SearchResultRow;
