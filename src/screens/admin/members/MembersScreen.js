import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import MemberRow from '../../../components/MemberRow';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import SearchableMemberList from '../../../components/SearchableMemberList';
import Tag from '../../../components/Tag';
import {useFocusRequest} from '../../../hooks/useFocusRequest';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg, useSnapshot} from '../../../hooks/useOrg';
import MembersListHeader from './components/MembersListHeader';
import {useMemberMenu} from './hooks/useMemberMenu';

const listAdminsFirst = members => [
  ...members.filter(member => member.role === 'admin'),
  ...members.filter(member => member.role !== 'admin'),
];

const MembersScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {invites} = useOrg();
  const ownerId = useSnapshot(snapshot => snapshot.ownerId);
  const members = useMembers();
  const sortedMembers = useMemo(() => listAdminsFirst(members), [members]);
  const invitesRequest = useFocusRequest(invites.refreshInvites);
  const openMemberMenu = useMemberMenu({
    onInvitesRevoked: invitesRequest.repeatRequest,
  });

  const renderRow = member => (
    <MemberRow
      member={member}
      {...(!member.hasKeys && {subtitle: t('admin.members.needsInvite')})}
      tag={
        member.role === 'admin' && (
          <Tag
            tone="primary"
            label={t(
              member.userId === ownerId
                ? 'admin.members.owner'
                : 'common.roles.admin',
            )}
          />
        )
      }
      trailing={
        <Icon name="dots-vertical" size={20} color="onSurfaceVariant" />
      }
      onPress={() => openMemberMenu(member)}
    />
  );

  return (
    <Screen
      header={
        <OrgAppBar title={t('admin.members.title')}>
          <IconButton
            icon="account-plus-outline"
            label={t('onboarding.invite.open')}
            onPress={() => navigation.navigate('Invite')}
          />
        </OrgAppBar>
      }>
      <SearchableMemberList
        members={sortedMembers}
        header={
          <MembersListHeader
            invitesRequest={invitesRequest}
            memberCount={members.length}
          />
        }
        renderRow={renderRow}
      />
    </Screen>
  );
};

export default MembersScreen;
