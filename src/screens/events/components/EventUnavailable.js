import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import ErrorState from '../../../components/ErrorState';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';
import {EventDetailSkeleton} from './EventSkeletons';

/** The screen for an event that is loading, failed to load or was deleted. `query` is the result of `useEvent`. */
const EventUnavailable = ({query}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<OrgAppBar />}>
      {query.isLoading && <EventDetailSkeleton />}
      {query.errorCode && (
        <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
      )}
      {query.isLoaded && (
        <StateView
          illustration="empty-events"
          title={t('events.detail.missingTitle')}
          body={t('events.detail.missingBody')}>
          <Button
            label={t('events.detail.missingAction')}
            onPress={() => navigation.popTo('Home', {screen: 'Events'})}
          />
        </StateView>
      )}
    </Screen>
  );
};

export default EventUnavailable;
