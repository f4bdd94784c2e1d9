import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import Icon from '../../../components/Icon';

const ACTIVATION_DISTANCE_DP = 20;
const REPLY_DISTANCE_DP = 56;
// The stack's back gesture starts within this distance of the left edge.
const BACK_GESTURE_WIDTH_DP = 50;

/** Calls `onReply` when its child is dragged to the right and released. */
const SwipeToReply = ({isEnabled, onReply, children}) => {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}],
  }));

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop({left: -BACK_GESTURE_WIDTH_DP})
    .activeOffsetX(ACTIVATION_DISTANCE_DP)
    .failOffsetY([-ACTIVATION_DISTANCE_DP / 2, ACTIVATION_DISTANCE_DP / 2])
    .onUpdate(event => {
      offsetX.set(clamp(event.translationX, 0, REPLY_DISTANCE_DP));
    })
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX >= REPLY_DISTANCE_DP) {
        scheduleOnRN(onReply);
      }
      offsetX.set(withTiming(0, {duration: 160}));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={animatedStyle}>
        <Icon name="reply-outline" color="primary" style={styles.icon} />
        {children}
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  icon: {position: 'absolute', left: -34, top: '50%', marginTop: -6},
});

export default SwipeToReply;
