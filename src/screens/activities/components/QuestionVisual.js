import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Text from '../../../components/Text';
import {BRAND_COLORS, RADII, SPACING} from '../../../constants/theme';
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

/** A question's picture (at most `maxHeight` high) and its emoji or text clue. An audio clip draws nothing. */
const QuestionVisual = ({question, maxHeight = 216}) =>
  (hasPicture(question) || Boolean(question.clue)) && (
    <View style={styles.container}>
      {hasPicture(question) && (
        <FramedPicture question={question} maxHeight={maxHeight} />
      )}
      {Boolean(question.clue) && (
        <View style={[styles.card, styles.clue]}>
          {EMOJI_CLUE_PATTERN.test(question.clue) ? (
            <Text
              variant="displayMedium"
              color="onPrimaryFixed"
              isCentered
              style={styles.emoji}>
              {question.clue}
            </Text>
          ) : (
            <Text variant="titleMedium" color="onPrimaryFixed" isCentered>
              {question.clue}
            </Text>
          )}
        </View>
      )}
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
  emoji: {lineHeight: 64},
});

export default QuestionVisual;
