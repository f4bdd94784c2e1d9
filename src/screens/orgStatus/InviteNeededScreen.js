import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useMembers} from '../../hooks/useMembers';
import {useIsOwner, useOrg, useSnapshot} from '../../hooks/useOrg';
import {useRecreateOrg} from '../account/hooks/useOrgCommands';
import ContactRow from './components/ContactRow';
import OrgStatusHeader from './components/OrgStatusHeader';

const MAX_CONTACT_COUNT = 3;

/** Only an admin who holds the keys can create an invite. Without one, an admin promotes a key holder or the owner recreates. */
const selectRecoveryAction = ({role, isOwner, keyHolders}) => {
  if (role !== 'admin' || keyHolders.some(member => member.role === 'admin')) {
    return 'invite';
  }
  if (keyHolders.length > 0) {
    return 'promote';
  }
  return isOwner ? 'recreate' : 'invite';
};

/** For a member who holds no key: after an identity reset, or when a key rotation skipped them. */
const InviteNeededScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId} = useOrg();
  const {name, role} = useSnapshot();
  const isOwner = useIsOwner();
  const [recreateOrg, isRecreating] = useRecreateOrg();
  const keyHolders = useMembers().filter(
    member => member.hasKeys && member.userId !== userId,
  );
  const admins = keyHolders.filter(member => member.role === 'admin');
  const recoveryAction = selectRecoveryAction({role, isOwner, keyHolders});

  const join = {
    icon: 'ticket-confirmation-outline',
    label: t('onboarding.picker.join'),
    onPress: () => navigation.navigate('JoinOrg'),
  };
  const {bodyKey, primaryProps, secondaryProps} = {
    invite: {
      bodyKey: 'onboarding.inviteNeeded.body',
      primaryProps: join,
      secondaryProps: {
        label: t('common.org.switch'),
        onPress: () => navigation.navigate('OrgPicker'),
      },
    },
    promote: {
      bodyKey: 'admin.chooseAdmin.promoteBody',
      primaryProps: {
        icon: 'shield-account-outline',
        label: t('admin.chooseAdmin.title'),
        onPress: () => navigation.navigate('ChooseAdmin'),
      },
      secondaryProps: join,
    },
    recreate: {
      bodyKey: 'admin.chooseAdmin.recreateBody',
      primaryProps: {
        icon: 'folder-plus-outline',
        label: t('account.recreateOrg.action'),
        isLoading: isRecreating,
        onPress: recreateOrg,
      },
      secondaryProps: join,
    },
  }[recoveryAction];

  return (
    <Screen
      isScrollable
      header={<OrgStatusHeader />}
      footer={
        <>
          <Button {...primaryProps} />
          <Button variant="text" {...secondaryProps} />
        </>
      }>
      <StateView
        isInline
        illustration="recovery-key"
        title={t(
          recoveryAction === 'recreate'
            ? 'admin.chooseAdmin.recreateTitle'
            : 'onboarding.inviteNeeded.title',
        )}
        body={t(bodyKey, {name})}
      />
      {admins.length > 0 && (
        <ListGroup>
          {admins.slice(0, MAX_CONTACT_COUNT).map(admin => (
            <ContactRow
              key={admin.userId}
              member={admin}
              subtitle={t('common.roles.admin')}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
};

export default InviteNeededScreen;
