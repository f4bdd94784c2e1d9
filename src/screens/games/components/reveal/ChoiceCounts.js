import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import {RADII, SPACING} from '../../../../constants/theme';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import AnswerShape, {
  ANSWER_SHAPES,
} from '../../../activities/components/AnswerShape';
import {
  COUNT_UP_DURATION_MS,
  useEntranceProgress,
} from '../../hooks/useGameMotion';

const ChoiceRow = ({choice, index, count, fraction, isCorrect}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {hue, path} = ANSWER_SHAPES[index];
  const {base} = useTheme().teamColors[hue];
  const progress = useEntranceProgress({durationMs: COUNT_UP_DURATION_MS});
  const barStyle = useAnimatedStyle(() => ({
    width: `${100 * fraction * progress.get()}%`,
  }));
  const color = isCorrect ? 'onGame' : 'onGameVariant';

  return (
    <View
      accessible
      role="listitem"
      aria-label={t('games.reveal.choiceCount', {
        context: isCorrect ? 'correct' : undefined,
        choice,
        count,
      })}
      style={styles.row}>
      <View style={styles.titles}>
        <AnswerShape path={path} color={base} size={16} />
        <Text variant="titleSmall" color={color} style={styles.choice}>
          {choice}
        </Text>
        {isCorrect && (
          <Icon name="check-circle" size={18} color="gameSuccess" />
        )}
        <Text variant="titleSmall" color={color} style={styles.count}>
          {count}
        </Text>
      </View>
      <View style={styles.track}>
        <Animated.View
          style={[styles.bar, {backgroundColor: base}, barStyle]}
        />
      </View>
    </View>
  );
};

/** A bar chart of how many players picked each of the question's choices. */
const ChoiceCounts = ({question: {choices = [], answer}, counts}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const maxCount = Math.max(1, ...counts);

  return (
    <View style={styles.card}>
      <Text role="heading" variant="titleMedium" color="onGame">
        {t('games.reveal.choices')}
      </Text>
      <View role="list" style={styles.rows}>
        {choices.map((choice, index) => (
          <ChoiceRow
            key={choice}
            choice={choice}
            index={index}
            count={counts[index]}
            fraction={counts[index] / maxCount}
            isCorrect={choice === answer}
          />
        ))}
      </View>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADII.card,
      backgroundColor: colors.gameSurface,
    },
    rows: {gap: 10},
    row: {gap: SPACING.xs},
    titles: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    choice: {flexShrink: 1, minWidth: 0, textAlign: 'left'},
    count: {marginLeft: 'auto'},
    track: {
      borderRadius: RADII.pill,
      backgroundColor: colors.gameBackgroundEnd,
    },
    bar: {height: 6, borderRadius: RADII.pill},
  });

export default ChoiceCounts;
