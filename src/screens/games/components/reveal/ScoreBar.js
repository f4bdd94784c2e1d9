import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {RADII} from '../../../../constants/theme';
import {MASCOTS} from '../../../../domain/games/mascots';
import {
  COUNT_UP_DURATION_MS,
  useEntranceProgress,
} from '../../hooks/useGameMotion';

const MIN_BAR_WIDTH = 12;

/** A team's score relative to `topScore`. The part that this question added to it grows in `gainColor`. */
const ScoreBar = ({
  team: {id, score, points},
  topScore,
  height,
  gainColor,
  trackColor,
}) => {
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
    <View style={[styles.track, {backgroundColor: colors[trackColor]}]}>
      <Animated.View style={[styles.bar, {height}, barStyle]}>
        <View
          style={[
            styles.previous,
            {
              flexGrow: Math.max(1, previousScore),
              backgroundColor: teamColors[MASCOTS[id].hue].base,
            },
          ]}
        />
        {points > 0 && previousScore > 0 && (
          <Animated.View
            style={[{backgroundColor: colors[gainColor]}, gainStyle]}
          />
        )}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {borderRadius: RADII.pill},
  bar: {
    minWidth: MIN_BAR_WIDTH,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  previous: {minWidth: MIN_BAR_WIDTH},
});

export default ScoreBar;
