import {useCallback} from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const GROW_DURATION_MS = 120;

/** Returns `[pulseStyle, startPulse]`. A pulse scales an `Animated.View` up to `peakScale` and back. */
export const usePulse = ({
  peakScale = 1.25,
  shrinkDurationMs = GROW_DURATION_MS,
} = {}) => {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  const startPulse = useCallback(
    () =>
      scale.set(
        withSequence(
          withTiming(peakScale, {duration: GROW_DURATION_MS}),
          withTiming(1, {duration: shrinkDurationMs}),
        ),
      ),
    [peakScale, scale, shrinkDurationMs],
  );
  return [pulseStyle, startPulse];
};
