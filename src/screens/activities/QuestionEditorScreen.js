import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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

const AdditionButton = props => (
  <Button isCompact variant="secondary" style={styles.addition} {...props} />
);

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
  const [showsClue, setShowsClue] = useState(initialForm.clue !== '');
  const hasMedia = Boolean(form.media || form.assetId);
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
        autoFocus={!questionId}
        label={t('activities.question.prompt')}
        placeholder={t('activities.question.promptPlaceholder')}
        value={form.prompt}
        maxLength={MAX_PROMPT_LENGTH}
        error={showsErrors && formatFieldError(errorCodes.prompt)}
        onChangeText={prompt => updateForm({prompt})}
        inputStyle={styles.input}
      />
      {hasMedia && (
        <QuestionMediaField
          media={form.media}
          assetId={form.assetId}
          isBusy={isPreparingPhoto}
          onChoose={choosePhoto}
          onRemove={() => updateForm({media: undefined, assetId: undefined})}
        />
      )}
      {showsClue && (
        <TextField
          multiline
          submitBehavior="blurAndSubmit"
          autoFocus={initialForm.clue === ''}
          label={t('activities.question.clue')}
          placeholder={t('activities.question.cluePlaceholder')}
          value={form.clue}
          maxLength={MAX_CLUE_LENGTH}
          onChangeText={clue => updateForm({clue})}
          inputStyle={styles.input}
        />
      )}
      {!(hasMedia && showsClue) && (
        <View style={styles.additions}>
          {!hasMedia && (
            <AdditionButton
              icon="image-plus-outline"
              label={t('activities.question.addPicture')}
              isLoading={isPreparingPhoto}
              onPress={choosePhoto}
            />
          )}
          {!showsClue && (
            <AdditionButton
              icon="lightbulb-on-outline"
              label={t('activities.question.addClue')}
              onPress={() => setShowsClue(true)}
            />
          )}
        </View>
      )}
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
      <ListGroup>
        <TimeLimitRow
          timeLimitSec={form.timeLimitSec}
          onChange={timeLimitSec => updateForm({timeLimitSec})}
        />
      </ListGroup>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.sm},
  input: {minHeight: 54},
  additions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  addition: {flexGrow: 1},
  answerTypes: {marginHorizontal: -GUTTER, marginVertical: -SPACING.sm},
});

export default QuestionEditorScreen;
