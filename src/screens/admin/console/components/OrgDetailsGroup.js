import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import CommandRow from '../../../../components/CommandRow';
import ListGroup from '../../../../components/ListGroup';
import ListRow from '../../../../components/ListRow';
import {useIsOwner} from '../../../../hooks/useOrg';
import {useDeleteOrg} from '../../../account/hooks/useOrgCommands';

const OrgDetailsGroup = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const [deleteOrg, isDeleting] = useDeleteOrg();

  return (
    <ListGroup title={t('admin.console.organisation')}>
      <ListRow
        icon="pencil-outline"
        title={t('admin.rename.title')}
        onPress={() => navigation.navigate('RenameOrg')}
      />
      <ListRow
        icon="folder-outline"
        title={t('admin.drive.title')}
        subtitle={t('admin.drive.subtitle')}
        onPress={() => navigation.navigate('Drive')}
      />
      {isOwner && (
        <CommandRow
          isDestructive
          icon="trash-can-outline"
          title={t('account.deleteOrg.action')}
          isRunning={isDeleting}
          onPress={deleteOrg}
        />
      )}
    </ListGroup>
  );
};

export default OrgDetailsGroup;
