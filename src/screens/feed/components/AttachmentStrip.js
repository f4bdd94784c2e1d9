import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import MediaImage from '../../../components/MediaImage';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';

const AttachmentStrip = ({items, isPreparing, onRemove}) => {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {items.map((item, index) => (
        <View key={item.file.ref}>
          <MediaImage item={item} style={styles.tile} />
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
      {isPreparing && (
        <Skeleton>
          <SkeletonBlock style={styles.tile} />
        </Skeleton>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -GUTTER},
  content: {gap: SPACING.sm, paddingHorizontal: GUTTER},
  tile: {width: 160, height: 224, borderRadius: RADII.card},
  removeButton: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
});

export default AttachmentStrip;
