import {useNavigation} from '@react-navigation/native';
import {reorderItems} from 'react-native-reorderable-list';
import {isUneditedPackQuestion} from '../../../domain/activities/questionPacks';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOrg} from '../../../hooks/useOrg';
import {useActivityDraft} from './useActivityDraft';
import {useConfirmation} from './useConfirmation';

/** The editor's operations on a draft's questions. Those that would lose the author's own text ask first. */
export const useQuestionActions = draftName => {
  const navigation = useNavigation();
  const {activities} = useOrg();
  const confirmStep = useConfirmation();
  const [draft, editDraft] = useActivityDraft(draftName);
  const {activityId, eventId, template, timeLimitSec} = draft;

  const isFromPack = question => isUneditedPackQuestion(template, question);

  const editQuestions = update =>
    editDraft(({questions}) => ({questions: update(questions)}));

  const drawQuestions = questionCount =>
    activities.drawQuestions({
      eventId,
      template,
      questionCount,
      timeLimitSec,
      excludedSourceIds: draft.questions.map(question => question.sourceId),
    });

  /** When the pack runs out, the remaining questions stay. */
  const swapQuestions = swappedQuestions => {
    const replacements = drawQuestions(swappedQuestions.length);
    const swappedIds = swappedQuestions.map(question => question.id);
    editQuestions(questions =>
      questions.map(question => ({
        ...(replacements[swappedIds.indexOf(question.id)] ?? question),
        timeLimitSec: question.timeLimitSec,
      })),
    );
  };

  /** Resolves to whether the answers may now be shown. */
  const requestAnswers = async () => {
    if (draft.hasAuthorSeenAnswers) {
      return true;
    }
    if (!(await confirmStep('showAnswers', {isDestructive: false}))) {
      return false;
    }
    await activities.markAnswersSeen(activityId);
    editDraft(({isEdited}) => ({isEdited, hasAuthorSeenAnswers: true}));
    return true;
  };

  const [showAnswers] = useAsyncAction(requestAnswers);

  const [openQuestion] = useAsyncAction(async question => {
    if (await requestAnswers()) {
      navigation.navigate('QuestionEditor', {
        draftName,
        questionId: question?.id,
      });
    }
  });

  const [swapQuestion] = useAsyncAction(async question => {
    if (isFromPack(question) || (await confirmStep('swapQuestion'))) {
      swapQuestions([question]);
    }
  });

  const [deleteQuestion] = useAsyncAction(async question => {
    if (isFromPack(question) || (await confirmStep('deleteQuestion'))) {
      editQuestions(questions =>
        questions.filter(({id}) => id !== question.id),
      );
    }
  });

  return {
    showAnswers,
    /** Without a question, opens the editor on a new one. */
    openQuestion,
    swapQuestion,
    deleteQuestion,
    swapPackQuestions: () => swapQuestions(draft.questions.filter(isFromPack)),
    addPackQuestion: () =>
      editQuestions(questions => [...questions, ...drawQuestions(1)]),
    moveQuestion: (question, index) =>
      editQuestions(questions =>
        reorderItems(
          questions,
          questions.findIndex(({id}) => id === question.id),
          index,
        ),
      ),
  };
};
