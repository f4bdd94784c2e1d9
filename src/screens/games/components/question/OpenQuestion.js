import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useAdapters} from '../../../../hooks/useClient';
import {useCanWrite} from '../../../../hooks/useOrg';
import QuestionVisual from '../../../activities/components/QuestionVisual';
import TemplateIcon from '../../../activities/components/TemplateIcon';
import {MAX_QUESTION_FONT_SCALE} from '../../fontScale';
import {useLiveGame} from '../../hooks/useLiveGame';
import {useQuestionLayout} from '../../hooks/useQuestionLayout';
import {useSecondsLeft} from '../../hooks/useSecondsLeft';
import AnswerTile from './AnswerTile';
import CountdownRow from './CountdownRow';
import SongDisc from './SongDisc';
import TypedAnswerForm from './TypedAnswerForm';

const OpenQuestion = ({clip}) => {
  const {t} = useTranslation();
  const {haptics} = useAdapters();
  const {game, view, player, answer, submitAnswer} = useLiveGame();
  const {question} = view;
  const secondsLeft = useSecondsLeft(game.deadlineMs, question.timeLimitSec);
  const layout = useQuestionLayout(question);
  const isOpen = game.phase === 'question' && secondsLeft > 0;
  const canAnswer =
    useCanWrite() && isOpen && player !== null && answer === null;

  const [sendAnswer] = useAsyncAction(text => {
    haptics.playFeedback('medium');
    return submitAnswer(text);
  });

  return (
    <>
      <View style={styles.clue}>
        {layout.showsTemplateIcon && (
          <View style={styles.templateIcon}>
            <TemplateIcon template={view.template} size={72} />
          </View>
        )}
        <Text
          role="heading"
          variant={layout.promptVariant}
          color="onGame"
          isCentered
          maxFontSizeMultiplier={MAX_QUESTION_FONT_SCALE}>
          {question.prompt}
        </Text>
        <QuestionVisual question={question} maxHeight={layout.visualHeight} />
        {clip && <SongDisc clip={clip} size={layout.visualHeight * 0.9} />}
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
              labelVariant={layout.choiceVariant}
              isCompact={layout.isCompact}
              isInline={layout.isInline}
              isWide={layout.isWide}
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
  templateIcon: {alignSelf: 'center', transform: [{rotate: '-6deg'}]},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  typing: {paddingVertical: SPACING.xl},
});

export default OpenQuestion;
