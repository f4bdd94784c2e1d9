import {useEffect, useState} from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

export const COUNT_UP_DURATION_MS = 600;
const COUNT_UP_STEP_COUNT = 15;
const EASE_OUT = Easing.out(Easing.cubic);

/** A shared value that goes from 0 to 1 after mounting, or starts at 1 under reduced motion. */
export const useEntranceProgress = ({
  durationMs,
  delayMs = 0,
  easing = EASE_OUT,
}) => {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(
      withDelay(delayMs, withTiming(1, {duration: durationMs, easing})),
    );
  }, [progress, durationMs, delayMs, easing]);
  return progress;
};

/** A number that counts from `startValue` to `endValue` after mounting. */
export const useCountUp = (startValue, endValue) => {
  const [stepIndex, setStepIndex] = useState(
    useReducedMotion() ? COUNT_UP_STEP_COUNT : 0,
  );
  useEffect(() => {
    if (stepIndex === COUNT_UP_STEP_COUNT) {
      return undefined;
    }
    const timer = setTimeout(
      () => setStepIndex(stepIndex + 1),
      COUNT_UP_DURATION_MS / COUNT_UP_STEP_COUNT,
    );
    return () => clearTimeout(timer);
  }, [stepIndex]);
  const fraction = stepIndex / COUNT_UP_STEP_COUNT;
  return Math.round(startValue + (endValue - startValue) * fraction);
};
