import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppBar from '../../components/AppBar';
import Button from '../../components/Button';
import ChipSelector from '../../components/ChipSelector';
import ListGroup from '../../components/ListGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import TextField from '../../components/TextField';
import {GUTTER, SPACING} from '../../constants/theme';
import {putQuestion} from '../../domain/activities/activityDraft';
import {
  buildQuestionForm,
  parseQuestionForm,
} from '../../domain/activities/questionForm';
import {
  MAX_CLUE_LENGTH,
  MAX_PROMPT_LENGTH,
} from '../../domain/records/activities';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useOrg} from '../../hooks/useOrg';
import {useOverlays} from '../../hooks/useOverlays';
import {generateId} from '../../services/crypto/primitives';
import ChoiceFields from './components/ChoiceFields';
import QuestionMediaField from './components/QuestionMediaField';
import TimeLimitRow from './components/TimeLimitRow';
import TypedAnswerFields from './components/TypedAnswerFields';
import {useActivityDraft} from './hooks/useActivityDraft';
import {usePhotoChooser} from './hooks/usePhotoChooser';

const FIELDS_BY_ANSWER_TYPE = {choice: ChoiceFields, text: TypedAnswerFields};

/** Edits the question `questionId` of the draft `draftName`, or adds one when there is no id. */
const QuestionEditorScreen = ({navigation, route}) => {
  const {draftName, questionId} = route.params;
  const {t} = useTranslation();
  const {media} = useOrg();
  const {showSnackbar} = useOverlays();
  const [draft, editDraft] = useActivityDraft(draftName);
  const [initialForm] = useState(() =>
    buildQuestionForm(
      draft.questions.find(({id}) => id === questionId) ?? {
        id: generateId(),
        timeLimitSec: draft.timeLimitSec,
      },
    ),
  );
  const [form, setForm] = useState(initialForm);
  const [showsErrors, setShowsErrors] = useState(false);
  const hasChanges = !isEqual(form, initialForm);
  const markSaved = useDiscardGuard(hasChanges);
  const {question, errorCodes} = parseQuestionForm(form);
  const answerErrorCode = errorCodes.choices ?? errorCodes.answer;
  const AnswerFields = FIELDS_BY_ANSWER_TYPE[form.answerType];

  const updateForm = changes => setForm(current => ({...current, ...changes}));
  const formatFieldError = code => code && t(`activities.validation.${code}`);

  const [choosePhoto, isPreparingPhoto] = usePhotoChooser(async asset =>
    updateForm({media: await media.prepareMedia(asset), assetId: undefined}),
  );

  const submitForm = () => {
    if (!question) {
      setShowsErrors(true);
      // The invalid field may be scrolled out of view.
      showSnackbar(formatFieldError(errorCodes.prompt ?? answerErrorCode));
    } else if (navigation.isFocused()) {
      if (hasChanges) {
        editDraft(({questions}) => ({
          questions: putQuestion(questions, question),
        }));
      }
      markSaved();
      navigation.goBack();
    }
  };

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        <AppBar
          isModal
          title={t(
            questionId
              ? 'activities.question.editTitle'
              : 'activities.question.newTitle',
          )}>
          <Button
            isCompact
            label={t('common.done')}
            isDisabled={isPreparingPhoto}
            onPress={submitForm}
          />
        </AppBar>
      }>
      <TextField
        multiline
        submitBehavior="blurAndSubmit"
        label={t('activities.question.prompt')}
        placeholder={t('activities.question.promptPlaceholder')}
        value={form.prompt}
        maxLength={MAX_PROMPT_LENGTH}
        error={showsErrors && formatFieldError(errorCodes.prompt)}
        onChangeText={prompt => updateForm({prompt})}
        inputStyle={styles.input}
      />
      <QuestionMediaField
        media={form.media}
        assetId={form.assetId}
        isBusy={isPreparingPhoto}
        onChoose={choosePhoto}
        onRemove={() => updateForm({media: undefined, assetId: undefined})}
      />
      <TextField
        multiline
        submitBehavior="blurAndSubmit"
        label={t('activities.question.clue')}
        placeholder={t('activities.question.cluePlaceholder')}
        value={form.clue}
        maxLength={MAX_CLUE_LENGTH}
        onChangeText={clue => updateForm({clue})}
        inputStyle={styles.input}
      />
      <ListGroup>
        <TimeLimitRow
          timeLimitSec={form.timeLimitSec}
          onChange={timeLimitSec => updateForm({timeLimitSec})}
        />
      </ListGroup>
      <SectionHeader title={t('activities.question.answerType')} />
      <ChipSelector
        label={t('activities.question.answerType')}
        options={Object.keys(FIELDS_BY_ANSWER_TYPE).map(value => ({
          value,
          label: t(`activities.question.answerTypes.${value}`),
        }))}
        value={form.answerType}
        onChange={answerType => updateForm({answerType})}
        style={styles.answerTypes}
      />
      <AnswerFields
        form={form}
        error={showsErrors && formatFieldError(answerErrorCode)}
        onChange={updateForm}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.sm},
  input: {minHeight: 54},
  answerTypes: {marginHorizontal: -GUTTER, marginVertical: -SPACING.sm},
});

export default QuestionEditorScreen;
