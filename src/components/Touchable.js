import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

const LONG_PRESS_DELAY_MS = 350;
const PRESS_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 100,
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const ScalingPressable = ({style, onPressIn, onPressOut, ...props}) => {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AnimatedPressable
      onPressIn={event => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[PRESS_TRANSITION, style, isPressed && styles.scaled]}
      {...props}
    />
  );
};

const DimmingPressable = ({style, ...props}) => (
  <Pressable
    style={({pressed}) => [style, pressed && styles.dimmed]}
    {...props}
  />
);

/** A button that scales while pressed. It dims instead with `feedback="opacity"`, for rows, and under reduced motion. */
const Touchable = ({feedback = 'scale', ...props}) => {
  const isMotionReduced = useReducedMotion();
  const Component =
    feedback === 'scale' && !isMotionReduced
      ? ScalingPressable
      : DimmingPressable;
  return (
    <Component role="button" delayLongPress={LONG_PRESS_DELAY_MS} {...props} />
  );
};

const styles = StyleSheet.create({
  scaled: {opacity: 0.9, transform: [{scale: 0.97}]},
  dimmed: {opacity: 0.6},
});

export default Touchable;
