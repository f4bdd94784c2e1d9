import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Touchable from '../../../../components/Touchable';
import {MIN_TOUCH_SIZE} from '../../../../constants/theme';
import {useMember} from '../../../../hooks/useMembers';
import PlayerChip, {CHIP_HEIGHT} from './PlayerChip';

// A swipe that starts on a name still scrolls the screen.
const DRAG_DELAY_MS = 150;
const NO_OFFSET = {x: 0, y: 0};

/** `onDragEnd` gets no point when the system cancels the gesture. */
const DraggablePlayerChip = ({
  userId,
  onDragStart,
  onDragMove,
  onDragEnd,
  onPress,
  style,
}) => {
  const {t} = useTranslation();
  const {name} = useMember(userId);
  const [isDragged, setIsDragged] = useState(false);
  const hasMovedRef = useRef(false);
  const offset = useSharedValue(NO_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get().x}, {translateY: offset.get().y}],
  }));

  const drag = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .runOnJS(true)
    .onStart(() => {
      setIsDragged(true);
      onDragStart();
    })
    .onUpdate(event => {
      hasMovedRef.current = true;
      offset.set({x: event.translationX, y: event.translationY});
      onDragMove(event);
    })
    .onEnd((event, isCompleted) => {
      offset.set(NO_OFFSET);
      setIsDragged(false);
      onDragEnd(isCompleted ? event : undefined);
    });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={[style, isDragged && styles.dragged, animatedStyle]}>
        <Touchable
          aria-label={t('games.lobby.move', {name})}
          hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
          onPressIn={() => {
            hasMovedRef.current = false;
          }}
          onPress={() => !hasMovedRef.current && onPress()}>
          <PlayerChip userId={userId} isDragged={isDragged} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({dragged: {zIndex: 1}});

export default DraggablePlayerChip;
