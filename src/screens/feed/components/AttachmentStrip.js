import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import MediaTile from '../../../components/MediaTile';
import Spinner from '../../../components/Spinner';
import Text from '../../../components/Text';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const AttachmentStrip = ({
  items,
  isPreparing,
  compressionProgress,
  onRemove,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const scrollRef = useRef(null);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => isPreparing && scrollRef.current.scrollToEnd()}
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
            style={styles.tile}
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
      {isPreparing && (
        <View style={[styles.tile, styles.progressTile]}>
          <Spinner />
          {compressionProgress !== null && (
            <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
              {t('feed.composer.compressing', {
                percent: Math.round(compressionProgress * 100),
              })}
            </Text>
          )}
        </View>
      )}
    </ScrollView>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    strip: {flexGrow: 0, marginHorizontal: -GUTTER},
    content: {gap: SPACING.sm, paddingHorizontal: GUTTER},
    tile: {width: 160, height: 224, borderRadius: RADII.card},
    progressTile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      backgroundColor: colors.surfaceVariant,
    },
    removeButton: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
  });

export default AttachmentStrip;
