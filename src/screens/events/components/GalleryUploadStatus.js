import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {useStore} from 'zustand';
import Text from '../../../components/Text';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
import {useIsOffline} from '../../../hooks/useClient';
import {useOrg} from '../../../hooks/useOrg';
import {useRecords} from '../../../hooks/useRecords';
import {useUploadProgress} from '../../../hooks/useUploadProgress';
import {IDLE_IMPORT} from '../../../stores/events/galleryStore';

/** The progress of the items being compressed or uploaded. */
const GalleryUploadStatus = ({eventId}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const items = useRecords('gallery_item', eventId);
  const mediaImport = useStore(
    useOrg().events.gallery.store,
    state => state.imports[eventId] ?? IDLE_IMPORT,
  );
  const pendingItems = items.filter(item => item.syncState === 'pending');
  const uploadFraction = useUploadProgress(pendingItems[0]?.id) ?? 0;

  const remainingCount = mediaImport.unpreparedCount + pendingItems.length;
  // Pending items outlive the import when the app restarts.
  const totalCount = Math.max(mediaImport.totalCount, remainingCount);
  const completedCount = totalCount - remainingCount;
  const label = isOffline
    ? t('events.gallery.waiting', {count: remainingCount})
    : t('events.gallery.adding', {
        position: completedCount + 1,
        count: totalCount,
      });

  return (
    remainingCount > 0 && (
      <View style={styles.progress}>
        <Text variant="labelMedium" aria-live="polite">
          {label}
        </Text>
        <View style={styles.track}>
          <ProgressBar
            aria-label={label}
            progress={(completedCount + uploadFraction) / totalCount}
            style={styles.track}
          />
        </View>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  progress: {
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    marginBottom: SPACING.md,
  },
  track: {height: 6, borderRadius: RADII.pill},
});

export default GalleryUploadStatus;
