import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useEntranceProgress} from '../hooks/useGameMotion';

const FALL_DURATION_MS = 3000;
const FALL_DISTANCE = 420;
const PIECE_SIZE = 18;
const HUES = ['yellow', 'pink', 'blue', 'red', 'lime', 'purple', 'indigo'];

/** Strip, sparkle, dot, streamer and triangle, in a 20 unit box. */
const SHAPES = [
  {path: 'M7 2H13V18H7Z'},
  {path: 'M10 0Q11.5 8.5 20 10Q11.5 11.5 10 20Q8.5 11.5 0 10Q8.5 8.5 10 0Z'},
  {path: 'M6 10A4 4 0 1 0 14 10A4 4 0 1 0 6 10Z'},
  {path: 'M2 12Q4 3 7.5 10T13 10T18 8', isStroked: true},
  {path: 'M10 4L16 15H4Z'},
];

// Multiples of an irrational number spread evenly without repeating, so the layout needs no random state.
const getFraction = (index, step) => ((index + 1) * step) % 1;

const ConfettiPiece = ({index, count, bandPercent, progress}) => {
  const {colors, teamColors} = useTheme();
  const {path, isStroked} = SHAPES[index % SHAPES.length];
  const color =
    index % 3 === 0
      ? colors.onGame
      : teamColors[HUES[index % HUES.length]].base;
  const variation = getFraction(index, Math.SQRT2);
  const position = {
    [index % 2 === 0 ? 'left' : 'right']:
      `${1 + getFraction(index, Math.LN2) * bandPercent}%`,
    top: `${(100 * index) / count}%`,
  };
  const fallStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 8),
    transform: [
      {translateY: (progress.get() - 1) * FALL_DISTANCE * (1 + variation)},
      {
        rotate: `${360 * variation + 900 * (variation - 0.5) * progress.get()}deg`,
      },
    ],
  }));

  return (
    <Animated.View style={[styles.piece, position, fallStyle]}>
      <Svg width={PIECE_SIZE} height={PIECE_SIZE} viewBox="0 0 20 20">
        <Path
          d={path}
          fill={isStroked ? 'none' : color}
          stroke={isStroked ? color : 'none'}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
};

/** Falls into a band of `bandPercent` on each side of the area that `style` gives it, and stays there. */
const Confetti = ({count, bandPercent, delayMs = 0, style}) => {
  const progress = useEntranceProgress({durationMs: FALL_DURATION_MS, delayMs});
  return (
    <View aria-hidden style={[styles.area, style]}>
      {Array.from({length: count}, (_, index) => (
        <ConfettiPiece
          key={index}
          index={index}
          count={count}
          bandPercent={bandPercent}
          progress={progress}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  area: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
  piece: {position: 'absolute'},
});

export default Confetti;
