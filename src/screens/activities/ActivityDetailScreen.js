import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCanWrite, useIsAdmin, useOrg} from '../../hooks/useOrg';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import ActivityFacts from './components/ActivityFacts';
import ActivityHero from './components/ActivityHero';
import ActivitySkeleton from './components/ActivitySkeleton';
import BuilderHeader from './components/BuilderHeader';
import GameRules from './components/GameRules';
import PhotoSubmissionCard from './components/PhotoSubmissionCard';
import {useConfirmation} from './hooks/useConfirmation';

const ActivityDetail = ({activity, areChildrenLoaded}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records, userId} = useOrg();
  const canWrite = useCanWrite();
  const confirmStep = useConfirmation();
  const [event] = useRecordQuery({
    type: 'event',
    id: activity.parentId,
    includeChildren: false,
  }).records;
  const canDelete =
    useIsAdmin() || [activity.authorId, event?.authorId].includes(userId);
  const isPhotoRound = activity.data.template === 'baby_photo';

  const [deleteActivity] = useAsyncAction(async () => {
    if (await confirmStep('deleteActivity')) {
      navigation.goBack();
      await records.deleteRecord(activity.id);
    }
  });

  return (
    <Screen
      isScrollable
      header={
        <BuilderHeader title={t('activities.detail.title')}>
          {canWrite && canDelete && (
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
            variant={isPhotoRound ? 'secondary' : 'primary'}
            icon="play"
            label={t('activities.detail.host')}
            isDisabled={activity.syncState !== 'synced'}
            onPress={() =>
              navigation.navigate('LiveGame', {activityId: activity.id})
            }
          />
        )
      }>
      <ActivityHero activity={activity.data} />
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

const ActivityDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation();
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
  return (
    <Screen header={<BuilderHeader />}>
      {query.errorCode ? (
        <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
      ) : (
        <StateView
          illustration="empty-events"
          title={t('activities.detail.deletedTitle')}
          body={t('activities.detail.deletedBody')}>
          <Button
            label={t('activities.detail.goBack')}
            onPress={navigation.goBack}
          />
        </StateView>
      )}
    </Screen>
  );
};

export default ActivityDetailScreen;
