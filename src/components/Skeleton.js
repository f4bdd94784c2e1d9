import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {RADII} from '../constants/theme';

const CYCLE_MS = 1200;

export const SkeletonBlock = ({
  width = '100%',
  height = 12,
  radius = RADII.pill,
  style,
}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.surfaceVariant,
        },
        style,
      ]}
    />
  );
};

/** Animates the `SkeletonBlock`s inside it, and announces that content is loading. */
const Skeleton = ({style, children}) => {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(0.5, {duration: CYCLE_MS / 2}), -1, true),
      );
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
};

export default Skeleton;
