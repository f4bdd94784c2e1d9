import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../../../components/Button';
import OrgAppBar from '../../../../components/OrgAppBar';
import Screen from '../../../../components/Screen';
import StateView from '../../../../components/StateView';

const DeletedTeamState = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<OrgAppBar />}>
      <StateView
        illustration="empty-people"
        title={t('admin.teams.deletedTitle')}
        body={t('admin.teams.deletedBody')}>
        <Button
          label={t('admin.teams.seeAll')}
          onPress={() => navigation.popTo('Teams')}
        />
      </StateView>
    </Screen>
  );
};

export default DeletedTeamState;
