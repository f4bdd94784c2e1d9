import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MediaTile from '../../../components/MediaTile';
import MemberAvatar from '../../../components/MemberAvatar';
import SyncTag from '../../../components/SyncTag';
import Text from '../../../components/Text';
import {BRAND_COLORS, RADII, SPACING} from '../../../constants/theme';
import {useMember, useMemberFirstNames} from '../../../hooks/useMembers';

/** Opens the viewer on the items that match `filter`. */
const GalleryTile = ({item, filter, showsAuthor = false, style}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name} = useMember(item.authorId);
  const getMemberFirstName = useMemberFirstNames();
  const {media} = item.data;

  return (
    <MediaTile
      item={media}
      label={t(`events.gallery.itemLabel.${media.kind}`, {name})}
      onPress={() =>
        navigation.navigate('GalleryViewer', {
          eventId: item.parentId,
          itemId: item.id,
          filter,
        })
      }
      style={style}>
      {showsAuthor && media.kind === 'photo' && (
        <View aria-hidden style={styles.author}>
          <MemberAvatar userId={item.authorId} size={24} />
          <Text
            variant="labelSmall"
            color="onGame"
            numberOfLines={1}
            style={styles.authorName}>
            {getMemberFirstName(item.authorId)}
          </Text>
        </View>
      )}
      <SyncTag
        syncState={item.syncState}
        maxFontSizeMultiplier={1.2}
        style={styles.status}
      />
    </MediaTile>
  );
};

const styles = StyleSheet.create({
  author: {
    position: 'absolute',
    bottom: SPACING.sm,
    left: SPACING.sm,
    maxWidth: '70%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 3,
    paddingRight: 10,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.navy,
    pointerEvents: 'none',
  },
  authorName: {flexShrink: 1},
  status: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    pointerEvents: 'none',
  },
});

export default GalleryTile;
