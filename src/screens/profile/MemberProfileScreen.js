import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import TeamAvatar from '../../components/TeamAvatar';
import {useCopyText} from '../../hooks/useCopyText';
import {useMember, useTeams} from '../../hooks/useMembers';
import {useOrg, useSnapshot} from '../../hooks/useOrg';
import {formatDate} from '../../i18n/formatters';
import {StatusBarCover} from './components/CoverArtwork';
import EditProfileButton from './components/EditProfileButton';
import ProfileCover from './components/ProfileCover';

// The zero-width space lets a long address wrap before its @ instead of inside a word.
const addBreakOpportunity = email => email.replace('@', '\u200B@');

const MemberProfileScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {userId} = route.params;
  const member = useMember(userId);
  const teams = useTeams().filter(team => member.teamIds.includes(team.id));
  const orgName = useSnapshot(snapshot => snapshot.name);
  const isSelf = useOrg().userId === userId;
  const isActive = member.status === 'active';
  const copyText = useCopyText();

  const action = isSelf ? (
    <EditProfileButton />
  ) : (
    <Button
      isCompact
      icon="forum-outline"
      label={t('profile.member.message')}
      onPress={() => navigation.navigate('Conversation', {userId})}
    />
  );

  return (
    <Screen
      isScrollable
      edges={['bottom']}
      statusBarStyle="light-content"
      header={<StatusBarCover />}>
      <ProfileCover
        hasBackButton
        member={member}
        action={isActive && action}
        caption={
          isActive &&
          t('profile.member.joined', {
            orgName,
            date: formatDate(member.joinedAt),
          })
        }
      />
      {!isActive && (
        <Notice
          icon="account-off-outline"
          title={t('profile.member.left', {orgName})}
          body={t('profile.member.leftBody')}
        />
      )}
      {isActive && (
        <ListGroup title={t('profile.member.email')}>
          <ListRow
            icon="email-outline"
            title={addBreakOpportunity(member.email)}
            aria-label={t('profile.member.copyEmail', {email: member.email})}
            trailing={
              <Icon name="content-copy" size={18} color="onSurfaceVariant" />
            }
            hasChevron={false}
            onPress={() => copyText(member.email)}
          />
        </ListGroup>
      )}
      {teams.length > 0 && (
        <ListGroup title={t('profile.member.teams')}>
          {teams.map(team => (
            <ListRow
              key={team.id}
              leading={<TeamAvatar team={team} size={36} />}
              title={team.name}
              value={t('common.memberCount', {count: team.memberIds.length})}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
};

export default MemberProfileScreen;
