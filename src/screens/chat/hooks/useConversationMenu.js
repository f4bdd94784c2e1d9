import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../domain/names';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useMember} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {useIsBlocked} from './useChatState';

/** Returns `{openMenu, openDetails}`. The details are the other member's profile or the team's members. */
export const useConversationMenu = (conversation, onReport) => {
  const {id, peerId, teamId, title, isMuted, isNew} = conversation;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {chat} = useOrg();
  const {showActionSheet} = useOverlays();
  const isPeerActive = useMember(peerId).status === 'active';
  const isBlocked = useIsBlocked(peerId);
  const name = getFirstName(title);

  const [toggleMute] = useAsyncAction(() => chat.setMuted(id, !isMuted));
  const [unblockPeer] = useAsyncAction(() => chat.unblockMember(peerId));
  const [blockPeer] = useConfirmedAction(() => ({
    title: t('chat.block.title', {name}),
    body: t('chat.block.body', {name}),
    confirmLabel: t('chat.block.confirm'),
    onConfirm: () => chat.blockMember(peerId),
  }));

  const openDetails = () =>
    teamId
      ? navigation.navigate('ConversationMembers', {teamId})
      : navigation.navigate('MemberProfile', {userId: peerId});

  const actions = [
    isPeerActive && {
      icon: 'account-outline',
      label: t('chat.menu.profile'),
      onPress: openDetails,
    },
    teamId && {
      icon: 'account-group-outline',
      label: t('chat.menu.members'),
      onPress: openDetails,
    },
    !isNew && {
      icon: 'magnify',
      label: t('chat.menu.search'),
      onPress: () => navigation.navigate('MessageSearch', {conversationId: id}),
    },
    !isNew && {
      icon: isMuted ? 'bell-outline' : 'bell-off-outline',
      label: t(isMuted ? 'chat.menu.unmute' : 'chat.menu.mute'),
      onPress: toggleMute,
    },
    isPeerActive && {
      icon: 'cancel',
      label: t(isBlocked ? 'chat.menu.unblock' : 'chat.menu.block', {name}),
      isDestructive: !isBlocked,
      onPress: isBlocked ? unblockPeer : blockPeer,
    },
    !isNew && {
      icon: 'flag-outline',
      label: t('reports.form.titles.conversation'),
      isDestructive: true,
      onPress: onReport,
    },
  ];

  return {openMenu: () => showActionSheet({title, actions}), openDetails};
};
