import {useTranslation} from 'react-i18next';
import OrgAppBar from '../../../../components/OrgAppBar';
import Screen from '../../../../components/Screen';
import StateView from '../../../../components/StateView';

const DeletedTeamState = () => {
  const {t} = useTranslation();

  return (
    <Screen header={<OrgAppBar />}>
      <StateView illustration="empty-chats" title={t('admin.teams.deleted')} />
    </Screen>
  );
};

export default DeletedTeamState;
