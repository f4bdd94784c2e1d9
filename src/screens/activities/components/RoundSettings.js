import {useTranslation} from 'react-i18next';
import ListGroup from '../../../components/ListGroup';
import {summarizeDraft} from '../../../domain/activities/activityDraft';
import {MAX_QUESTION_COUNT} from '../../../domain/records/activities';
import StepperRow from './StepperRow';
import TimeLimitRow from './TimeLimitRow';

const RoundSettings = ({draft, editDraft, actions}) => {
  const {t} = useTranslation();
  const {template, questionCount, timeLimitSec} = summarizeDraft(draft);
  const isPhotoRound = template === 'baby_photo';

  const setPhotoCount = count => editDraft(() => ({questionCount: count}));

  const setTimeLimit = seconds =>
    editDraft(({questions}) => ({
      timeLimitSec: seconds,
      questions: questions.map(question => ({
        ...question,
        timeLimitSec: seconds,
      })),
    }));

  return (
    <ListGroup dividerInset={14}>
      {template !== 'custom' && (
        <StepperRow
          title={t(
            isPhotoRound
              ? 'activities.editor.photoCount'
              : 'activities.editor.questionCount',
          )}
          valueLabel={questionCount}
          decrement={{
            label: t('activities.editor.fewerQuestions'),
            isDisabled: questionCount <= 1,
            onPress: () =>
              isPhotoRound
                ? setPhotoCount(questionCount - 1)
                : actions.deleteQuestion(draft.questions.at(-1)),
          }}
          increment={{
            label: t('activities.editor.moreQuestions'),
            isDisabled: questionCount >= MAX_QUESTION_COUNT,
            onPress: () =>
              isPhotoRound
                ? setPhotoCount(questionCount + 1)
                : actions.addPackQuestion(),
          }}
        />
      )}
      <TimeLimitRow
        timeLimitSec={timeLimitSec ?? draft.timeLimitSec}
        isMixed={timeLimitSec === null}
        onChange={setTimeLimit}
      />
    </ListGroup>
  );
};

export default RoundSettings;
