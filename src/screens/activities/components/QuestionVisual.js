import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Text from '../../../components/Text';
import {BRAND_COLORS, RADII, SPACING} from '../../../constants/theme';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {MAX_QUESTION_FONT_SCALE} from '../../games/fontScale';
import QuestionPicture, {hasPicture} from './QuestionPicture';

const PACK_ASPECT_RATIO = 4 / 3;
const MAX_WIDTH_FRACTION = 0.76;
const FRAME_WIDTH = 7;
const EMOJI_CLUE_PATTERN = /^[^\p{L}]{1,24}$/u;

const FramedPicture = ({question, maxHeight}) => {
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_FRACTION;
  const aspectRatio = question.media
    ? question.media.width / question.media.height
    : PACK_ASPECT_RATIO;
  const height = Math.min(maxHeight - 2 * FRAME_WIDTH, maxWidth / aspectRatio);
  return (
    <View style={[styles.card, styles.frame]}>
      <QuestionPicture
        question={question}
        style={[styles.picture, {height, width: height * aspectRatio}]}
      />
    </View>
  );
};

const ClueCard = ({clue}) => {
  const isShortScreen = useIsShortScreen();
  const textProps = EMOJI_CLUE_PATTERN.test(clue)
    ? {
        variant: 'displayMedium',
        style: isShortScreen ? styles.compactEmoji : styles.emoji,
      }
    : {variant: isShortScreen ? 'titleSmall' : 'titleMedium'};
  return (
    <View
      style={[styles.card, styles.clue, isShortScreen && styles.compactClue]}>
      <Text
        color="onPrimaryFixed"
        isCentered
        maxFontSizeMultiplier={MAX_QUESTION_FONT_SCALE}
        {...textProps}>
        {clue}
      </Text>
    </View>
  );
};

/** A question's picture (at most `maxHeight` high) and its emoji or text clue. An audio clip draws nothing. */
const QuestionVisual = ({question, maxHeight}) =>
  (hasPicture(question) || Boolean(question.clue)) && (
    <View style={styles.container}>
      {hasPicture(question) && (
        <FramedPicture question={question} maxHeight={maxHeight} />
      )}
      {Boolean(question.clue) && <ClueCard clue={question.clue} />}
    </View>
  );

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: SPACING.md},
  card: {borderRadius: RADII.hero, backgroundColor: BRAND_COLORS.white},
  frame: {padding: FRAME_WIDTH, transform: [{rotate: '-2.5deg'}]},
  picture: {borderRadius: RADII.hero - FRAME_WIDTH},
  clue: {
    maxWidth: '96%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    transform: [{rotate: '-1deg'}],
  },
  compactClue: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  emoji: {lineHeight: 64},
  compactEmoji: {fontSize: 32, lineHeight: 44},
});

export default QuestionVisual;
