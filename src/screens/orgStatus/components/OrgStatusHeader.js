import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '../../../components/IconButton';
import OrgHeader from '../../../components/OrgHeader';
import {useIsOwner, useSnapshot} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {useDeleteOrg, useLeaveOrg} from '../../account/hooks/useOrgCommands';

/** The header of a screen that replaces the tabs. Its menu holds the actions that Profile would. */
const OrgStatusHeader = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showActionSheet} = useOverlays();
  const snapshot = useSnapshot();
  const isOwner = useIsOwner();
  const [leaveOrg] = useLeaveOrg(snapshot);
  const [deleteOrg] = useDeleteOrg();

  const exitAction = isOwner
    ? {
        icon: 'trash-can-outline',
        label: t('account.deleteOrg.action'),
        onPress: deleteOrg,
      }
    : {
        icon: 'door-open',
        label: t('account.leave.action'),
        onPress: leaveOrg,
      };

  const openMenu = () =>
    showActionSheet({
      actions: [
        {
          icon: 'account-circle-outline',
          label: t('onboarding.picker.account'),
          onPress: () => navigation.navigate('Account'),
        },
        {...exitAction, isDestructive: true},
      ],
    });

  return (
    <OrgHeader summary={snapshot}>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreOptions')}
        onPress={openMenu}
      />
    </OrgHeader>
  );
};

export default OrgStatusHeader;
