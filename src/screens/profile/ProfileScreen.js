import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import {useClient, useUser} from '../../hooks/useClient';
import {useSignOut} from '../../hooks/useSignOut';
import MembershipSection from './components/MembershipSection';
import ProfileCover from './components/ProfileCover';

/** The Profile tab. As the stack's Account route it omits the organisation's rows. */
const ProfileScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  const recoveryKeyStatus = useStore(
    useClient().identity.store,
    state => state.identity?.recoveryKeyStatus,
  );
  const isRecoveryKeySaved = recoveryKeyStatus === 'saved';
  const isTab = route.name === 'Profile';

  return (
    <Screen
      isScrollable
      edges={isTab ? [] : ['bottom']}
      statusBarStyle="light-content">
      {isTab ? (
        <MembershipSection />
      ) : (
        <ProfileCover
          hasBackButton
          member={{userId: user.id, name: user.displayName, email: user.email}}
        />
      )}
      {recoveryKeyStatus && (
        <ListGroup>
          <ListRow
            icon="key-outline"
            title={t('profile.recoveryKey')}
            value={
              isRecoveryKeySaved ? t('profile.recoveryKeySaved') : undefined
            }
            trailing={
              !isRecoveryKeySaved && (
                <Tag tone="warning" label={t('profile.recoveryKeyUnsaved')} />
              )
            }
            onPress={() => navigation.navigate('RecoveryKey')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="logout"
          title={t('profile.signOut')}
          hasChevron={false}
          onPress={signOut}
        />
      </ListGroup>
    </Screen>
  );
};

export default ProfileScreen;
