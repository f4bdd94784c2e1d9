import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {APP_VERSION} from '../../config/version';
import {SPACING} from '../../constants/theme';
import {useUser} from '../../hooks/useClient';
import AccountActions from '../account/AccountActions';
import AboutSection from './components/AboutSection';
import {StatusBarCover} from './components/CoverArtwork';
import MembershipSection from './components/MembershipSection';
import PeopleSection from './components/PeopleSection';
import PreferenceSection from './components/PreferenceSection';
import ProfileCover from './components/ProfileCover';

/** The Profile tab. As the stack's Account route it omits the organisation's rows. */
const ProfileScreen = ({route}) => {
  const {t} = useTranslation();
  const user = useUser();
  const isTab = route.name === 'Profile';

  return (
    <Screen
      isScrollable
      edges={isTab ? [] : ['bottom']}
      statusBarStyle="light-content"
      header={<StatusBarCover />}
      contentStyle={styles.content}>
      {isTab ? (
        <MembershipSection />
      ) : (
        <ProfileCover
          hasBackButton
          member={{userId: user.id, name: user.displayName}}
          email={user.email}
        />
      )}
      <PreferenceSection />
      {isTab && <PeopleSection />}
      <AboutSection />
      <AccountActions />
      <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
        {t('profile.version', {version: APP_VERSION})}
      </Text>
    </Screen>
  );
};

const styles = StyleSheet.create({content: {gap: SPACING.md}});

export default ProfileScreen;
