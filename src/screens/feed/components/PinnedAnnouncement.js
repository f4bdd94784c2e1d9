import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FoldedCorner from '../../../components/FoldedCorner';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {BRAND_COLORS, GUTTER, RADII, SPACING} from '../../../constants/theme';
import {splitHeadline} from '../../../domain/feed/posts';
import {useRecordQuery} from '../../../hooks/useRecordQuery';
import {ANNOUNCEMENT_QUERY} from '../../../stores/feed/queries';
import {usePostThread} from '../hooks/usePostThread';
import AnnouncementActions from './AnnouncementActions';
import PinnedLabel from './PinnedLabel';

const MAX_LARGE_HEADLINE_LENGTH = 60;

const AnnouncementCard = ({announcement}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {post} = usePostThread(announcement.parentId);
  if (!post) {
    return null;
  }
  const {headline, detail} = splitHeadline(
    post.data.body || t('feed.announcement.untitled'),
  );

  return (
    <View testID="announcement" style={styles.card}>
      <Touchable
        feedback="opacity"
        onPress={() => navigation.navigate('PostDetail', {postId: post.id})}
        style={styles.summary}>
        <PinnedLabel announcement={announcement} style={styles.label} />
        <Text
          variant={
            headline.length > MAX_LARGE_HEADLINE_LENGTH
              ? 'titleMedium'
              : 'titleLarge'
          }
          color="onPrimaryFixed"
          numberOfLines={3}>
          {headline}
        </Text>
        {detail !== '' && (
          <Text variant="bodySmall" color="onPrimaryFixed" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Touchable>
      <AnnouncementActions announcement={announcement} />
      <FoldedCorner size={38} flapColor="primaryFixedFlap" />
    </View>
  );
};

const PinnedAnnouncement = () => {
  const announcement = useRecordQuery(ANNOUNCEMENT_QUERY).records.at(-1);
  return announcement && <AnnouncementCard announcement={announcement} />;
};

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.card,
    backgroundColor: BRAND_COLORS.apricot,
  },
  summary: {gap: 3},
  label: {marginRight: SPACING.xl},
});

export default PinnedAnnouncement;
