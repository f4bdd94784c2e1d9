import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, RADII} from '../../../constants/theme';
import {LIKE_EMOJI} from '../../../domain/reactions';
import {useCanWrite} from '../../../hooks/useOrg';
import {usePulse} from '../../../hooks/usePulse';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

export const CHIP_HEIGHT = 34;
// Keeps the emoji's line no higher than that of its count.
const MAX_EMOJI_FONT_SCALE = 1.6;

/** One emoji with its count. `onToggle(emoji)` adds or removes the member's reaction. */
const ReactionChip = ({
  group: {emoji, count, isOwn},
  onToggle,
  onLongPress,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const canWrite = useCanWrite();
  const [pulseStyle, startPulse] = usePulse();

  const handlePress = () => {
    startPulse();
    onToggle(emoji);
  };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isOwn}
      aria-label={t(
        emoji === LIKE_EMOJI ? 'feed.reactions.like' : 'feed.reactions.emoji',
        {emoji, count},
      )}
      disabled={!canWrite}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={[
        styles.chip,
        isOwn && styles.ownChip,
        !canWrite && count === 0 && styles.disabled,
      ]}>
      <Animated.View style={pulseStyle}>
        {count === 0 ? (
          <Icon name="heart-outline" size={18} color="onSurfaceVariant" />
        ) : (
          <Text maxFontSizeMultiplier={MAX_EMOJI_FONT_SCALE}>{emoji}</Text>
        )}
      </Animated.View>
      <Text
        variant="labelMedium"
        color={isOwn ? 'onPrimaryContainer' : 'onSurface'}>
        {count === 0 ? t('feed.reactions.like', {count}) : count}
      </Text>
    </Touchable>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    chip: {
      minHeight: CHIP_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: 10,
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceVariant,
    },
    disabled: {opacity: 0.45},
    ownChip: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });

export default ReactionChip;
