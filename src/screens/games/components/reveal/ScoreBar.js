import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {RADII} from '../../../../constants/theme';
import {MASCOTS} from '../../../../domain/games/mascots';
import {
  COUNT_UP_DURATION_MS,
  useEntranceProgress,
} from '../../hooks/useGameMotion';

const BAR_HEIGHT = 12;

/** A team's score relative to `topScore`. The part that this question added grows in `gainColor`. */
const ScoreBar = ({team: {id, score, points}, topScore, gainColor}) => {
  const {colors, teamColors} = useTheme();
  const progress = useEntranceProgress({durationMs: COUNT_UP_DURATION_MS});
  const previousScore = score - points;
  const barStyle = useAnimatedStyle(() => ({
    width: `${(100 * (previousScore + points * progress.get())) / Math.max(1, topScore)}%`,
  }));
  const gainStyle = useAnimatedStyle(() => ({
    flexGrow: points * progress.get(),
  }));

  return (
    <Animated.View style={[styles.bar, barStyle]}>
      <View
        style={[
          styles.previous,
          {
            flexGrow: previousScore,
            backgroundColor: teamColors[MASCOTS[id].hue].base,
          },
        ]}
      />
      {points > 0 && (
        <Animated.View
          style={[{backgroundColor: colors[gainColor]}, gainStyle]}
        />
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  previous: {minWidth: BAR_HEIGHT},
});

export default ScoreBar;
