import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import PagingFooter from '../../../components/PagingFooter';
import SectionHeader from '../../../components/SectionHeader';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
import {useGallery, useGallerySummary} from '../hooks/useGallery';
import EmptySection from './EmptySection';
import {TilesSkeleton} from './EventSkeletons';
import FailedGalleryItems from './FailedGalleryItems';
import GalleryTile from './GalleryTile';

const PREVIEW_ITEM_COUNT = 6;
const TILE_HEIGHT = 116;

const GallerySection = ({eventId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const gallery = useGallery(eventId, {pageSize: PREVIEW_ITEM_COUNT});
  const itemCount = useGallerySummary(gallery)?.itemCount;
  const openGallery = () => navigation.navigate('Gallery', {eventId});

  const renderEmptyState = () => {
    if (gallery.isLoading) {
      return (
        <TilesSkeleton
          rowCount={1}
          gap={SPACING.sm}
          height={TILE_HEIGHT}
          radius={RADII.control}
        />
      );
    }
    return !gallery.isLoaded ? (
      <PagingFooter query={gallery} />
    ) : (
      <EmptySection
        icon="image-multiple-outline"
        tone="teal"
        title={t('events.gallery.empty.all')}
        subtitle={t('events.gallery.emptyBody')}
        onPress={openGallery}
      />
    );
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('events.gallery.title')}
        action={{
          label:
            itemCount > 1
              ? t('events.gallery.seeAll', {count: itemCount})
              : t('events.gallery.open'),
          onPress: openGallery,
        }}
      />
      <FailedGalleryItems eventId={eventId} />
      {gallery.items.length > 0 ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}>
          {gallery.items.slice(0, PREVIEW_ITEM_COUNT).map(item => (
            <GalleryTile key={item.id} item={item} style={styles.tile} />
          ))}
        </ScrollView>
      ) : (
        renderEmptyState()
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: SPACING.md},
  strip: {marginHorizontal: -GUTTER},
  stripContent: {gap: SPACING.sm, paddingHorizontal: GUTTER},
  tile: {width: 104, height: TILE_HEIGHT, borderRadius: RADII.control},
});

export default GallerySection;
