import {useTranslation} from 'react-i18next';
import MemberRow from '../../components/MemberRow';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import SearchableMemberList from '../../components/SearchableMemberList';
import Tag from '../../components/Tag';
import {useMembers} from '../../hooks/useMembers';

const MemberDirectoryScreen = ({navigation}) => {
  const {t} = useTranslation();
  const members = useMembers();

  const renderRow = member => (
    <MemberRow
      testID="directory-member"
      hasChevron
      member={member}
      trailing={
        member.role === 'admin' && (
          <Tag tone="primary" label={t('common.roles.admin')} />
        )
      }
      onPress={() =>
        navigation.navigate('MemberProfile', {userId: member.userId})
      }
    />
  );

  return (
    <Screen
      header={
        <OrgAppBar
          title={t('profile.directory.title')}
          subtitle={t('common.memberCount', {count: members.length})}
        />
      }>
      <SearchableMemberList members={members} renderRow={renderRow} />
    </Screen>
  );
};

export default MemberDirectoryScreen;
