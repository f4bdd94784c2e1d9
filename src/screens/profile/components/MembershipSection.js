import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import {useMember} from '../../../hooks/useMembers';
import {useIsAdmin, useOrg} from '../../../hooks/useOrg';
import ProfileCover from './ProfileCover';

/** The part of Profile that belongs to the open organisation. */
const MembershipSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useMember(useOrg().userId);
  const isAdmin = useIsAdmin();

  return (
    <>
      <ProfileCover member={member} />
      <ListGroup>
        {isAdmin && (
          <ListRow
            tone="primary"
            icon="account-plus-outline"
            title={t('onboarding.invite.open')}
            onPress={() => navigation.navigate('Invite')}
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

export default MembershipSection;
