import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import Chip from '../../../components/Chip';
import Text from '../../../components/Text';
import {MAX_POST_LENGTH, MAX_POST_MEDIA_COUNT} from '../../../constants/limits';
import {GUTTER, MIN_TOUCH_SIZE, SPACING} from '../../../constants/theme';
import {useOverlays} from '../../../hooks/useOverlays';
import LengthCounter from './LengthCounter';

const MIN_WIDTH_FOR_FULL_LABELS = 375;

const ToolChip = ({isEnabled, ...props}) => (
  <Chip
    disabled={!isEnabled}
    style={[styles.chip, !isEnabled && styles.disabled]}
    {...props}
  />
);

const ComposerToolbar = ({
  draft,
  canAddMedia,
  canAddPoll,
  onAddMedia,
  onAddPoll,
}) => {
  const {t} = useTranslation();
  const {showActionSheet} = useOverlays();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_LABELS;

  const chooseCameraMode = () =>
    showActionSheet({
      actions: [
        {
          icon: 'camera-outline',
          label: t('feed.composer.takePhoto'),
          onPress: () => onAddMedia('camera'),
        },
        {
          icon: 'video-outline',
          label: t('feed.composer.recordVideo'),
          onPress: () => onAddMedia('videoCamera'),
        },
      ],
    });

  return (
    <>
      <View style={styles.counters}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {draft.media.length > 0 &&
            t('feed.composer.mediaCount', {
              count: draft.media.length,
              limit: MAX_POST_MEDIA_COUNT,
            })}
        </Text>
        <LengthCounter text={draft.body} limit={MAX_POST_LENGTH} />
      </View>
      {!draft.pollOptions && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.tools}
          contentContainerStyle={styles.toolsContent}>
          <ToolChip
            icon="image-multiple-outline"
            aria-label={t('feed.composer.library')}
            label={t(
              isNarrow ? 'feed.composer.libraryShort' : 'feed.composer.library',
            )}
            isEnabled={canAddMedia}
            onPress={() => onAddMedia('library')}
          />
          <ToolChip
            icon="camera-outline"
            label={t('feed.composer.camera')}
            isEnabled={canAddMedia}
            onPress={chooseCameraMode}
          />
          <ToolChip
            icon="chart-box-outline"
            label={t('feed.composer.poll')}
            isEnabled={canAddPoll}
            onPress={onAddPoll}
          />
        </ScrollView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  tools: {marginHorizontal: -GUTTER},
  toolsContent: {flexGrow: 1, gap: SPACING.sm, paddingHorizontal: GUTTER},
  chip: {flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10},
  disabled: {opacity: 0.45},
});

export default ComposerToolbar;
