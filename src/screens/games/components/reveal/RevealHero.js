import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import {
  BRAND_COLORS,
  GUTTER,
  RADII,
  SPACING,
} from '../../../../constants/theme';
import {BASE_POINTS} from '../../../../domain/scoring';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {getTeamName} from '../../../../i18n/gameFormatters';
import QuestionPicture from '../../../activities/components/QuestionPicture';
import {useCountUp} from '../../hooks/useGameMotion';
import {useLiveGame} from '../../hooks/useLiveGame';
import CloseGameButton from '../CloseGameButton';
import Confetti from '../Confetti';
import Sunburst from './Sunburst';

// A longer answer is usually a phrase, which is ungrammatical after the prefix.
const MAX_PREFIXED_ANSWER_LENGTH = 20;

const EarnedPoints = ({points}) => (
  <Text
    variant="displayLarge"
    color="onPrimaryFixed"
    allowFontScaling={false}
    style={!useIsShortScreen() && styles.largePoints}>
    +{useCountUp(0, points)}
  </Text>
);

/** This player's outcome and the right answer. */
const RevealHero = ({outcome, icon, color}) => {
  const {t} = useTranslation();
  const {view, player, answer} = useLiveGame();
  const isShortScreen = useIsShortScreen();
  const expectedAnswer = view.question.answer;
  const isCorrect = outcome === 'correct';
  const isAnswerKnown = answer !== null && answer.status !== 'duplicate';

  return (
    <View style={styles.hero}>
      <View style={[styles.overscrollFill, {backgroundColor: color}]} />
      <Sunburst color={color} />
      {isCorrect && (
        <Confetti
          count={12}
          bandPercent={isShortScreen ? 4 : 9}
          style={styles.confetti}
        />
      )}
      <View
        role="alert"
        style={[
          styles.outcome,
          !isCorrect && !isShortScreen && styles.spacedOutcome,
        ]}>
        <View style={styles.titleRow}>
          <Icon
            name={icon}
            size={isShortScreen ? 28 : 40}
            color="onPrimaryFixed"
          />
          <Text
            role="heading"
            variant={isShortScreen ? 'headlineSmall' : 'headlineLarge'}
            color="onPrimaryFixed"
            style={styles.shrinkable}>
            {t(`games.reveal.${outcome}.title`)}
          </Text>
        </View>
        {isCorrect && <EarnedPoints points={player.points} />}
        <Text
          variant="titleSmall"
          color="onPrimaryFixed"
          isCentered
          style={styles.detail}>
          {t(`games.reveal.${outcome}.detail`, {
            context: isAnswerKnown ? 'answered' : undefined,
            answer: answer?.text,
            team: player && getTeamName(player.team),
            basePoints: BASE_POINTS,
            speedBonus: player?.points - BASE_POINTS,
          })}
        </Text>
        <View style={[styles.answer, !isCorrect && styles.largeAnswer]}>
          <QuestionPicture
            question={view.question}
            style={isCorrect ? styles.picture : styles.largePicture}
          />
          <Text
            variant={isCorrect ? 'titleSmall' : 'titleLarge'}
            color="onPrimaryFixed"
            style={styles.shrinkable}>
            {expectedAnswer.length > MAX_PREFIXED_ANSWER_LENGTH
              ? expectedAnswer
              : t('games.reveal.answer', {answer: expectedAnswer})}
          </Text>
        </View>
      </View>
      <CloseGameButton style={styles.close} />
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: 44,
  },
  // Covers the gap that opens above the hero when iOS bounces the scroll view.
  overscrollFill: {
    position: 'absolute',
    top: -600,
    left: 0,
    right: 0,
    height: 601,
  },
  confetti: {top: 56, bottom: 36},
  close: {position: 'absolute', top: 6, left: GUTTER},
  outcome: {alignItems: 'center'},
  spacedOutcome: {minHeight: 216, justifyContent: 'center'},
  titleRow: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 48,
  },
  largePoints: {fontSize: 88, lineHeight: 96, letterSpacing: -2},
  detail: {alignSelf: 'stretch', paddingHorizontal: SPACING.lg},
  answer: {
    maxWidth: '100%',
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: BRAND_COLORS.white,
  },
  largeAnswer: {
    gap: SPACING.md,
    marginTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
    transform: [{rotate: '-1.5deg'}],
  },
  picture: {width: 32, height: 24, borderRadius: 4},
  largePicture: {width: 80, height: 60, borderRadius: RADII.checkbox},
  shrinkable: {flexShrink: 1, minWidth: 0},
});

export default RevealHero;
