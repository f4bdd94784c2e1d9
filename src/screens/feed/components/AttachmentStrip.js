import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import MediaTile from '../../../components/MediaTile';
import Spinner from '../../../components/Spinner';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const TILE_SIZE = {width: 160, height: 224};
const SMALL_TILE_SIZE = {width: 120, height: 120};

/** A draft's media `items`, followed by one placeholder for each of the `pendingCount` that are being prepared. */
const AttachmentStrip = ({items, pendingCount, onRemove}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const tileSize = useIsShortScreen() ? SMALL_TILE_SIZE : TILE_SIZE;
  const scrollRef = useRef(null);

  // Keeps the newest item and the one in preparation in view.
  useEffect(() => {
    if (pendingCount > 0) {
      scrollRef.current.scrollTo({
        x: Math.max(0, items.length - 1) * (tileSize.width + SPACING.sm),
      });
    }
  }, [items.length, pendingCount, tileSize]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {items.map((item, index) => (
        <View key={item.file.ref}>
          <MediaTile
            item={item}
            label={t('feed.composer.viewMedia', {position: index + 1})}
            onPress={() =>
              navigation.navigate('MediaViewer', {items, initialIndex: index})
            }
            style={[styles.tile, tileSize]}
          />
          <IconButton
            tone="overlay"
            size={28}
            icon="close"
            label={t('feed.composer.removeMedia', {position: index + 1})}
            onPress={() => onRemove(item)}
            style={styles.removeButton}
          />
        </View>
      ))}
      {Array.from({length: pendingCount}, (_, index) => (
        <View key={index} style={[styles.tile, tileSize, styles.progressTile]}>
          {index === 0 && <Spinner />}
        </View>
      ))}
    </ScrollView>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    strip: {flexGrow: 0, marginHorizontal: -GUTTER},
    content: {gap: SPACING.sm, paddingHorizontal: GUTTER},
    tile: {borderRadius: RADII.card},
    progressTile: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surfaceVariant,
    },
    removeButton: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
  });

export default AttachmentStrip;
