import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import MemberAvatar from '../../../components/MemberAvatar';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
import {useMemberNames} from '../../../hooks/useMembers';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {useTypingUserIds} from '../hooks/useChatState';
import {AUTHOR_AVATAR_SIZE} from './MessageRow';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_DURATION_MS = 480;

// With reduced motion, Reanimated skips to the final opacity.
const TypingDot = ({delayMs}) => {
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(0.3);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    const pulse = withTiming(1, {duration: PULSE_DURATION_MS});
    opacity.set(withDelay(delayMs, withRepeat(pulse, -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, animatedStyle]} />;
};

const TypingIndicator = ({conversation}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const getMemberName = useMemberNames();
  const userIds = useTypingUserIds(conversation.id);

  return (
    userIds.length > 0 && (
      <View
        accessible
        role="status"
        aria-label={t('chat.typing', {
          name: getMemberName(userIds[0]),
          count: userIds.length,
        })}
        style={styles.indicator}>
        {conversation.team && (
          <MemberAvatar userId={userIds[0]} size={AUTHOR_AVATAR_SIZE} />
        )}
        <View style={styles.bubble}>
          {DOT_DELAYS_MS.map(delayMs => (
            <TypingDot key={delayMs} delayMs={delayMs} />
          ))}
        </View>
      </View>
    )
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    indicator: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: SPACING.sm,
      paddingHorizontal: GUTTER,
      paddingTop: SPACING.md,
    },
    bubble: {
      flexDirection: 'row',
      gap: 5,
      padding: 14,
      borderRadius: RADII.card,
      backgroundColor: colors.surfaceVariant,
    },
    dot: {
      width: 7,
      height: 7,
      borderRadius: RADII.pill,
      backgroundColor: colors.onSurfaceVariant,
    },
  });

export default TypingIndicator;
