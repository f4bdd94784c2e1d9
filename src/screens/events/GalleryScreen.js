import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../components/Button';
import ChipSelector from '../../components/ChipSelector';
import DamagedRecordsNotice from '../../components/DamagedRecordsNotice';
import ErrorState from '../../components/ErrorState';
import FloatingButton, {
  FLOATING_BUTTON_INSET,
} from '../../components/FloatingButton';
import OrgAppBar from '../../components/OrgAppBar';
import PagingFooter from '../../components/PagingFooter';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {GUTTER, SPACING} from '../../constants/theme';
import {
  GALLERY_FILTERS,
  MOSAIC_COLUMN_COUNT,
  buildMosaicRows,
} from '../../domain/events/gallery';
import {useCanWrite} from '../../hooks/useOrg';
import {TilesSkeleton} from './components/EventSkeletons';
import EventUnavailable from './components/EventUnavailable';
import FailedGalleryItems from './components/FailedGalleryItems';
import GalleryUploadStatus from './components/GalleryUploadStatus';
import MosaicRow, {TILE_GAP} from './components/MosaicRow';
import {useAddToGallery} from './hooks/useAddToGallery';
import {useEvent} from './hooks/useEvent';
import {useGallery, useGallerySummary} from './hooks/useGallery';

const Gallery = ({event}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - insets.left - insets.right;
  const canWrite = useCanWrite();
  const [filter, setFilter] = useState('all');
  const gallery = useGallery(event.id, {filter});
  const summary = useGallerySummary(gallery);
  const addToGallery = useAddToGallery(event.id);
  const rows = useMemo(() => buildMosaicRows(gallery.items), [gallery.items]);
  const tileSize = (gridWidth + TILE_GAP) / MOSAIC_COLUMN_COUNT - TILE_GAP;

  const subtitle =
    summary?.itemCount > 1
      ? t('events.gallery.summary', {
          items: t('events.gallery.itemCount', {count: summary.itemCount}),
          count: summary.contributorCount,
        })
      : t('events.gallery.title');

  const renderEmptyState = () => {
    if (gallery.errorCode) {
      return (
        <ErrorState errorCode={gallery.errorCode} onRetry={gallery.loadMore} />
      );
    }
    return gallery.isLoading || gallery.hasMore ? (
      <TilesSkeleton rowCount={6} gap={TILE_GAP} height={tileSize} radius={0} />
    ) : (
      <StateView
        illustration="empty-feed"
        title={t(`events.gallery.empty.${filter}`)}
        body={t('events.gallery.emptyBody')}>
        {canWrite && (
          <Button
            icon="camera-plus-outline"
            label={t('events.gallery.addLabel')}
            onPress={addToGallery}
          />
        )}
      </StateView>
    );
  };

  return (
    <Screen
      edges={['top']}
      header={<OrgAppBar title={event.data.title} subtitle={subtitle} />}>
      {(gallery.records.length > 0 || gallery.isLoading) && (
        <ChipSelector
          label={t('events.gallery.filter')}
          options={GALLERY_FILTERS.map(value => ({
            value,
            label: t(`events.gallery.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
          style={styles.filters}
        />
      )}
      <DamagedRecordsNotice
        isInset
        query={{type: 'gallery_item', parentId: event.id}}
      />
      <GalleryUploadStatus eventId={event.id} />
      {rows.length === 0 ? (
        renderEmptyState()
      ) : (
        <>
          <FlashList
            key={filter}
            data={rows}
            getItemType={row => row.layout}
            renderItem={({item}) => (
              <MosaicRow row={item} tileSize={tileSize} filter={filter} />
            )}
            maintainVisibleContentPosition={{disabled: true}}
            onEndReached={gallery.loadMore}
            ListHeaderComponent={
              <FailedGalleryItems eventId={event.id} style={styles.notice} />
            }
            ListFooterComponent={<PagingFooter query={gallery} />}
            contentContainerStyle={{
              paddingBottom: FLOATING_BUTTON_INSET + insets.bottom,
            }}
          />
          {canWrite && (
            <FloatingButton
              showsLabel
              icon="camera-plus-outline"
              label={t('events.gallery.add')}
              onPress={addToGallery}
              style={{bottom: GUTTER + insets.bottom}}
            />
          )}
        </>
      )}
    </Screen>
  );
};

const GalleryScreen = ({route}) => {
  const query = useEvent(route.params.eventId);
  return query.event ? (
    <Gallery event={query.event} />
  ) : (
    <EventUnavailable query={query} />
  );
};

const styles = StyleSheet.create({
  filters: {marginTop: 6, marginBottom: SPACING.md},
  notice: {marginHorizontal: GUTTER, marginBottom: SPACING.md},
});

export default GalleryScreen;
