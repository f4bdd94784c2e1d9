import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import {MAX_POST_LENGTH, MAX_POST_MEDIA_COUNT} from '../../../constants/limits';
import {MIN_TOUCH_SIZE, SPACING} from '../../../constants/theme';
import {findMissingPollField} from '../../../domain/feed/posts';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import {useOverlays} from '../../../hooks/useOverlays';
import LengthCounter from './LengthCounter';

/** With large text, three labels do not fit in a row, so each tool is its icon. */
const ToolButton = ({label, shortLabel = label, isEnabled, ...props}) => {
  const isNarrowScreen = useIsNarrowScreen();
  return useIsLargeText() ? (
    <IconButton
      tone="neutral"
      label={label}
      isDisabled={!isEnabled}
      style={styles.tool}
      {...props}
    />
  ) : (
    <Chip
      aria-label={label}
      label={isNarrowScreen ? shortLabel : label}
      disabled={!isEnabled}
      style={[styles.tool, !isEnabled && styles.disabled]}
      {...props}
    />
  );
};

/** Returns why the draft cannot be posted yet, or else its number of attachments. */
const formatHint = (t, draft, {isPreparing, compressedFraction}) => {
  if (draft.pollOptions) {
    const missingField = findMissingPollField(draft);
    return missingField && t(`feed.poll.missing.${missingField}`);
  }
  if (isPreparing) {
    return compressedFraction === null
      ? t('feed.composer.preparing')
      : t('feed.composer.compressing', {
          percent: Math.round(compressedFraction * 100),
        });
  }
  const count = draft.media.length;
  return (
    count > 0 &&
    t('feed.composer.mediaCount', {count, limit: MAX_POST_MEDIA_COUNT})
  );
};

/** Without `onAddPoll` there is no Poll tool. */
const ComposerToolbar = ({draft, attachments, canAddPoll, onAddPoll}) => {
  const {t} = useTranslation();
  const {showActionSheet} = useOverlays();
  const {addMedia, canAddMedia} = attachments;

  const chooseCameraMode = () =>
    showActionSheet({
      actions: [
        {
          icon: 'camera-outline',
          label: t('feed.composer.takePhoto'),
          onPress: () => addMedia('camera'),
        },
        {
          icon: 'video-outline',
          label: t('feed.composer.recordVideo'),
          onPress: () => addMedia('videoCamera'),
        },
      ],
    });

  return (
    <>
      <View style={[styles.row, styles.counters]}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {formatHint(t, draft, attachments)}
        </Text>
        <LengthCounter text={draft.body} limit={MAX_POST_LENGTH} />
      </View>
      {!draft.pollOptions && (
        <View style={styles.row}>
          <ToolButton
            icon="image-multiple-outline"
            label={t('feed.composer.library')}
            shortLabel={t('feed.composer.libraryShort')}
            isEnabled={canAddMedia}
            onPress={() => addMedia('library')}
          />
          <ToolButton
            icon="camera-outline"
            label={t('feed.composer.camera')}
            isEnabled={canAddMedia}
            onPress={chooseCameraMode}
          />
          {onAddPoll && (
            <ToolButton
              icon="chart-box-outline"
              label={t('feed.composer.poll')}
              isEnabled={canAddPoll}
              onPress={onAddPoll}
            />
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  counters: {justifyContent: 'space-between', rowGap: 0},
  tool: {flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10},
  disabled: {opacity: 0.45},
});

export default ComposerToolbar;
