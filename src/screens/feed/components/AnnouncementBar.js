import {StyleSheet, View} from 'react-native';
import {BRAND_COLORS, RADII, SPACING} from '../../../constants/theme';
import {useAnnouncement} from '../hooks/useAnnouncement';
import AnnouncementActions from './AnnouncementActions';
import PinnedLabel from './PinnedLabel';

/** Follows the whole text of a pinned post, so that its reader can acknowledge it there. */
const AnnouncementBar = ({postId}) => {
  const announcement = useAnnouncement();
  return (
    announcement?.parentId === postId && (
      <View style={styles.bar}>
        <PinnedLabel announcement={announcement} />
        <AnnouncementActions announcement={announcement} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: BRAND_COLORS.apricot,
  },
});

export default AnnouncementBar;
