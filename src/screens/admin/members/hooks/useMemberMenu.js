import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirmedAction} from '../../../../hooks/useConfirmedAction';
import {useOrg, useSnapshot} from '../../../../hooks/useOrg';
import {useOverlays} from '../../../../hooks/useOverlays';

/** Returns `openMemberMenu(member)`. `onInvitesRevoked` runs after a demotion or a removal. */
export const useMemberMenu = ({onInvitesRevoked}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const org = useOrg();
  const ownerId = useSnapshot(snapshot => snapshot.ownerId);
  const {showActionSheet} = useOverlays();

  const commands = {
    promote: {
      icon: 'shield-account-outline',
      isDestructive: false,
      applyCommand: userId => org.admin.setRole(userId, 'admin'),
    },
    demote: {
      icon: 'shield-off-outline',
      isDestructive: false,
      applyCommand: userId =>
        org.admin.setRole(userId, 'member').then(onInvitesRevoked),
    },
    stepDown: {
      icon: 'shield-off-outline',
      isDestructive: true,
      applyCommand: userId => org.admin.setRole(userId, 'member'),
    },
    remove: {
      icon: 'account-remove-outline',
      isDestructive: true,
      applyCommand: userId =>
        org.admin.removeMember(userId).then(onInvitesRevoked),
    },
  };

  const [runCommand] = useConfirmedAction((commandName, {userId, name}) => ({
    title: t(`admin.members.${commandName}.title`, {name}),
    body: t(`admin.members.${commandName}.body`),
    confirmLabel: t(`admin.members.${commandName}.confirm`),
    isDestructive: commands[commandName].isDestructive,
    onConfirm: () => commands[commandName].applyCommand(userId),
    successMessage: t(`admin.members.${commandName}.done`, {name}),
  }));

  const listCommandNames = ({userId, role}) => {
    if (userId === ownerId) {
      return [];
    }
    if (userId === org.userId) {
      return ['stepDown'];
    }
    return [role === 'admin' ? 'demote' : 'promote', 'remove'];
  };

  return member =>
    showActionSheet({
      title: member.name,
      subtitle:
        member.userId === ownerId ? t('admin.members.ownerRule') : member.email,
      actions: [
        {
          icon: 'account-outline',
          label: t('admin.members.viewProfile'),
          onPress: () =>
            navigation.navigate('MemberProfile', {userId: member.userId}),
        },
        ...listCommandNames(member).map(commandName => ({
          icon: commands[commandName].icon,
          label: t(`admin.members.${commandName}.action`),
          isDestructive: commands[commandName].isDestructive,
          onPress: () => runCommand(commandName, member),
        })),
      ],
    });
};
