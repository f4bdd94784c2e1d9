import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import MemberLinkRow from '../../components/MemberLinkRow';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import SearchableMemberList from '../../components/SearchableMemberList';
import {useMembers} from '../../hooks/useMembers';
import {useConversationDescriber} from './hooks/useConversation';

const renderRow = member => <MemberLinkRow userId={member.userId} />;

/** The participants in the conversation of the `teamId` parameter. */
const ConversationMembersScreen = ({route}) => {
  const {teamId} = route.params;
  const {t} = useTranslation();
  const describeConversation = useConversationDescriber();
  const allMembers = useMembers();
  const members = useMemo(
    () => allMembers.filter(member => member.teamIds.includes(teamId)),
    [allMembers, teamId],
  );

  return (
    <Screen
      header={
        <OrgAppBar
          title={describeConversation({teamId}).title}
          subtitle={t('common.memberCount', {count: members.length})}
        />
      }>
      <SearchableMemberList members={members} renderRow={renderRow} />
    </Screen>
  );
};

export default ConversationMembersScreen;
