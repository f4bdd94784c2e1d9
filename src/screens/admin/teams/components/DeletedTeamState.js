import {useTranslation} from 'react-i18next';
import Screen from '../../../../components/Screen';
import StateView from '../../../../components/StateView';
import AdminHeader from '../../components/AdminHeader';

const DeletedTeamState = () => {
  const {t} = useTranslation();

  return (
    <Screen header={<AdminHeader />}>
      <StateView illustration="empty-chats" title={t('admin.teams.deleted')} />
    </Screen>
  );
};

export default DeletedTeamState;
