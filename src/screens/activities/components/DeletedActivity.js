import {useTranslation} from 'react-i18next';
import MissingState from '../../../components/MissingState';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';

const DeletedActivity = () => {
  const {t} = useTranslation();
  return (
    <Screen header={<OrgAppBar />}>
      <MissingState
        illustration="empty-events"
        title={t('activities.detail.deletedTitle')}
        body={t('activities.detail.deletedBody')}
      />
    </Screen>
  );
};

export default DeletedActivity;
