import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useAdapters} from '../../../../hooks/useClient';
import QuestionVisual from '../../../activities/components/QuestionVisual';
import {useIsShortScreen} from '../../useIsShortScreen';
import {useLiveGame} from '../../useLiveGame';
import {useSecondsLeft} from '../../useSecondsLeft';
import AnswerTile from './AnswerTile';
import CountdownRow from './CountdownRow';
import SongDisc from './SongDisc';
import TypedAnswerForm from './TypedAnswerForm';

const MAX_LARGE_PROMPT_LENGTH = 44;

/** `visualFraction` is of the window's height. */
const LAYOUTS = {
  full: {
    ringSize: 96,
    tileHeight: 136,
    visualFraction: 0.25,
    prompt: 'headlineLarge',
    longPrompt: 'headlineSmall',
  },
  compact: {
    ringSize: 64,
    tileHeight: 76,
    visualFraction: 0.24,
    prompt: 'titleLarge',
    longPrompt: 'titleMedium',
  },
};

const OpenQuestion = ({clip}) => {
  const {t} = useTranslation();
  const {haptics} = useAdapters();
  const {game, view, player, answer, submitAnswer} = useLiveGame();
  const {question} = view;
  const secondsLeft = useSecondsLeft(game.deadlineMs, question.timeLimitSec);
  const isShortScreen = useIsShortScreen();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const isCompact = isShortScreen || keyboardHeight > 0;
  const layout = LAYOUTS[isCompact ? 'compact' : 'full'];
  const visualHeight =
    (useWindowDimensions().height - keyboardHeight) * layout.visualFraction;
  const isOpen = game.phase === 'question' && secondsLeft > 0;
  const canAnswer = isOpen && player !== null && answer === null;

  const [sendAnswer] = useAsyncAction(text => {
    haptics.playFeedback('medium');
    return submitAnswer(text);
  });

  return (
    <>
      <View style={styles.clue}>
        <Text
          role="heading"
          variant={
            question.prompt.length > MAX_LARGE_PROMPT_LENGTH
              ? layout.longPrompt
              : layout.prompt
          }
          color="onGame"
          isCentered>
          {question.prompt}
        </Text>
        <QuestionVisual question={question} maxHeight={visualHeight} />
        {clip && <SongDisc clip={clip} size={visualHeight * 0.9} />}
      </View>
      <CountdownRow
        secondsLeft={secondsLeft}
        isOpen={isOpen}
        ringSize={layout.ringSize}
      />
      {question.choices && (
        <View style={styles.tiles}>
          {question.choices.map((choice, index) => (
            <AnswerTile
              key={index}
              index={index}
              label={choice}
              height={layout.tileHeight}
              isCompact={isCompact}
              isSelected={answer?.text === choice}
              isDimmed={answer ? answer.text !== choice : !isOpen}
              isDisabled={!canAnswer}
              onPress={() => sendAnswer(choice)}
            />
          ))}
        </View>
      )}
      {!question.choices &&
        (player ? (
          <TypedAnswerForm
            submittedText={answer?.text}
            isDisabled={!canAnswer}
            onSubmit={sendAnswer}
          />
        ) : (
          <Text
            variant="titleMedium"
            color="onGameVariant"
            isCentered
            style={styles.typing}>
            {t('games.question.playersTyping')}
          </Text>
        ))}
    </>
  );
};

const styles = StyleSheet.create({
  clue: {flexGrow: 1, justifyContent: 'center', gap: SPACING.lg},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  typing: {paddingVertical: SPACING.xl},
});

export default OpenQuestion;
