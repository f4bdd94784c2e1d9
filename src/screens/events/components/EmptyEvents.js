import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import StateView from '../../../components/StateView';

const EmptyEvents = ({canCreate, onCreate}) => {
  const {t} = useTranslation();
  return (
    <StateView
      illustration="empty-events"
      title={t('events.list.emptyTitle')}
      body={t(
        canCreate ? 'events.list.emptyBody' : 'events.list.noUpcomingBody',
      )}>
      {canCreate && (
        <Button
          icon="plus"
          label={t('events.list.emptyAction')}
          onPress={onCreate}
        />
      )}
    </StateView>
  );
};

export default EmptyEvents;
