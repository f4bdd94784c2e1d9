import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import CountBadge from '../../../components/CountBadge';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import OrgStatusBanner from '../../../components/OrgStatusBanner';
import SyncTag from '../../../components/SyncTag';
import {RADII} from '../../../constants/theme';
import {useMember} from '../../../hooks/useMembers';
import {useIsAdmin, useOrg, useSnapshot} from '../../../hooks/useOrg';
import {joinDetails} from '../../../i18n/formatters';
import {useOpenReportCount} from '../../reports/hooks/useOpenReportCount';
import {useOwnProfile} from '../hooks/useOwnProfile';
import EditProfileButton from './EditProfileButton';
import ProfileCover from './ProfileCover';

/** The part of Profile that belongs to the open organisation. */
const MembershipSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useMember(useOrg().userId);
  const profile = useOwnProfile();
  const isAdmin = useIsAdmin();
  const orgName = useSnapshot(snapshot => snapshot.name);
  const openReportCount = useOpenReportCount();

  return (
    <>
      <ProfileCover
        member={member}
        caption={joinDetails(...member.teamNames)}
        captionLineCount={2}
        email={member.email}
        action={<EditProfileButton />}
      />
      {profile?.syncState === 'pending' && (
        <SyncTag
          syncState="pending"
          label={t('profile.edit.pending')}
          style={styles.pendingTag}
        />
      )}
      {profile?.syncState === 'failed' && (
        <FailedWriteNotice record={profile} />
      )}
      <OrgStatusBanner rowStyle={styles.statusBanner} />
      <ListGroup>
        {isAdmin && (
          <ListRow
            tone="primary"
            icon="shield-account-outline"
            title={t('profile.adminConsole')}
            subtitle={orgName}
            trailing={<CountBadge count={openReportCount} />}
            onPress={() => navigation.navigate('AdminConsole')}
          />
        )}
        <ListRow
          tone="primary"
          icon="swap-horizontal"
          title={t('common.org.switch')}
          onPress={() => navigation.navigate('OrgPicker')}
        />
      </ListGroup>
    </>
  );
};

const styles = StyleSheet.create({
  pendingTag: {alignSelf: 'flex-start'},
  statusBanner: {overflow: 'hidden', borderRadius: RADII.control},
});

export default MembershipSection;
