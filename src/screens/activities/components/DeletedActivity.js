import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';
import {useGoBack} from '../../../hooks/useGoBack';

const DeletedActivity = () => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen header={<OrgAppBar />}>
      <StateView
        illustration="empty-events"
        title={t('activities.detail.deletedTitle')}
        body={t('activities.detail.deletedBody')}>
        <Button label={t('activities.detail.goBack')} onPress={goBack} />
      </StateView>
    </Screen>
  );
};

export default DeletedActivity;
