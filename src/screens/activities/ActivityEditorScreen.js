import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import {summarizeDraft} from '../../domain/activities/activityDraft';
import {MAX_ACTIVITY_TITLE_LENGTH} from '../../domain/records/events';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useCanWrite, useOrg} from '../../hooks/useOrg';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import UpgradePrompt from '../billing/components/UpgradePrompt';
import ActivityHero from './components/ActivityHero';
import ActivitySkeleton from './components/ActivitySkeleton';
import BuilderHeader from './components/BuilderHeader';
import DeletedActivity from './components/DeletedActivity';
import GameRules from './components/GameRules';
import QuestionList from './components/QuestionList';
import RoundSettings from './components/RoundSettings';
import {useActivityDraft, useDraftLifecycle} from './hooks/useActivityDraft';
import {useEventActivities} from './hooks/useEventActivities';
import {useQuestionActions} from './hooks/useQuestionActions';

const BUILDER_STEP_COUNT = 2;

const ActivityForm = ({draftName, isNew}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {activities} = useOrg();
  const canWrite = useCanWrite();
  const [draft, editDraft] = useActivityDraft(draftName);
  const actions = useQuestionActions(draftName);
  const {quota} = useEventActivities(draft.eventId, draft.activityId);
  const isAtLimit = isNew && quota.isExhausted;
  const markSaved = useDiscardGuard(Boolean(draft.isEdited));
  const activity = summarizeDraft(draft);
  const hasTitle = draft.title.trim() !== '';
  const isPhotoRound = draft.template === 'baby_photo';

  const [saveActivity, isSaving] = useAsyncAction(async () => {
    if (navigation.isFocused()) {
      await activities.saveDraft(draft);
      markSaved();
      navigation.pop(isNew ? BUILDER_STEP_COUNT : 1);
    }
  });

  const renderFooter = () => {
    if (isAtLimit) {
      return <UpgradePrompt limit="activities" />;
    }
    return activity.questionCount === 0 ? (
      <Button
        icon="pencil-plus-outline"
        label={t('activities.editor.writeQuestion')}
        onPress={actions.openQuestion}
      />
    ) : (
      <Button
        label={t(isNew ? 'activities.editor.add' : 'activities.editor.save')}
        isDisabled={!canWrite || !hasTitle}
        isLoading={isSaving}
        onPress={saveActivity}
      />
    );
  };

  const settings = (
    <>
      <ActivityHero activity={activity} />
      <TextField
        label={t('activities.editor.name')}
        value={draft.title}
        maxLength={MAX_ACTIVITY_TITLE_LENGTH}
        error={!hasTitle && t('activities.editor.nameRequired')}
        returnKeyType="done"
        onChangeText={title => editDraft(() => ({title}))}
      />
      <RoundSettings draft={draft} editDraft={editDraft} actions={actions} />
    </>
  );

  return (
    <Screen
      isScrollable={isPhotoRound}
      header={
        <BuilderHeader
          title={t(
            isNew
              ? 'activities.editor.newTitle'
              : 'activities.editor.editTitle',
          )}
          stepNumber={isNew && BUILDER_STEP_COUNT}
        />
      }
      footer={renderFooter()}>
      {isPhotoRound ? (
        <>
          {settings}
          <GameRules template={draft.template} />
        </>
      ) : (
        <QuestionList draft={draft} actions={actions}>
          {settings}
        </QuestionList>
      )}
    </Screen>
  );
};

/** Takes `{eventId, template}` to create an activity, or `{eventId, activityId}` to edit one. */
const ActivityEditorScreen = ({route}) => {
  const draftName = useDraftLifecycle(route.params);
  const [draft] = useActivityDraft(draftName);
  const {eventId, activityId} = route.params;
  const targetQuery = useRecordQuery({
    type: activityId ? 'activity' : 'event',
    id: activityId ?? eventId,
    includeChildren: false,
  });

  if (targetQuery.isLoaded && targetQuery.records.length === 0) {
    return <DeletedActivity />;
  }
  return draft ? (
    <ActivityForm draftName={draftName} isNew={!activityId} />
  ) : (
    <ActivitySkeleton />
  );
};

export default ActivityEditorScreen;
