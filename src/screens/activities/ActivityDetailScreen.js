import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCanWrite, useIsAdmin, useOrg} from '../../hooks/useOrg';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {deleteOrDiscardRecord} from '../../stores/records/actions';
import {useEvent} from '../events/hooks/useEvent';
import {useGameEntry} from '../games/hooks/useGameEntry';
import ActivityFacts from './components/ActivityFacts';
import ActivityHero from './components/ActivityHero';
import ActivitySkeleton from './components/ActivitySkeleton';
import BuilderHeader from './components/BuilderHeader';
import DeletedActivity from './components/DeletedActivity';
import GameRules from './components/GameRules';
import PhotoSubmissionCard from './components/PhotoSubmissionCard';
import {useConfirmation} from './hooks/useConfirmation';

const ActivityDetail = ({activity, areChildrenLoaded}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const org = useOrg();
  const canWrite = useCanWrite();
  const confirmStep = useConfirmation();
  const {event} = useEvent(activity.parentId);
  const {action, status, openGame} = useGameEntry(activity.id);
  const isRunning = action !== 'host';
  const canDelete =
    useIsAdmin() || [activity.authorId, event?.authorId].includes(org.userId);
  const isPhotoRound = activity.data.template === 'baby_photo';

  const [deleteActivity] = useAsyncAction(async () => {
    if (await confirmStep('deleteActivity')) {
      navigation.goBack();
      await deleteOrDiscardRecord(org, activity.id);
    }
  });

  return (
    <Screen
      isScrollable
      header={
        <BuilderHeader title={t('activities.detail.title')}>
          {canWrite && canDelete && !isRunning && (
            <IconButton
              icon="trash-can-outline"
              label={t('activities.detail.delete')}
              onPress={deleteActivity}
            />
          )}
        </BuilderHeader>
      }
      footer={
        canWrite &&
        !event?.data.isCancelled && (
          <Button
            variant={isPhotoRound && !isRunning ? 'secondary' : 'primary'}
            icon="play"
            label={t(`games.entry.${action}.long`)}
            isDisabled={activity.syncState !== 'synced'}
            onPress={openGame}
          />
        )
      }>
      <ActivityHero activity={activity.data} status={status} />
      {isPhotoRound && <PhotoSubmissionCard activityId={activity.id} />}
      <ActivityFacts
        activity={activity}
        event={event}
        areChildrenLoaded={areChildrenLoaded}
      />
      <GameRules template={activity.data.template} />
    </Screen>
  );
};

const ActivityDetailScreen = ({route}) => {
  const query = useRecordQuery({type: 'activity', id: route.params.activityId});
  const [activity] = query.records;

  if (activity) {
    return (
      <ActivityDetail activity={activity} areChildrenLoaded={query.isLoaded} />
    );
  }
  if (query.isLoading) {
    return <ActivitySkeleton />;
  }
  return query.errorCode ? (
    <Screen header={<BuilderHeader />}>
      <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
    </Screen>
  ) : (
    <DeletedActivity />
  );
};

export default ActivityDetailScreen;
