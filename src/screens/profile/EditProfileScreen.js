import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppBar from '../../components/AppBar';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import Skeleton, {SkeletonBlock} from '../../components/Skeleton';
import {GUTTER, RADII, SPACING} from '../../constants/theme';
import {useOrg} from '../../hooks/useOrg';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {AVATAR_FIELD_SIZE} from './components/AvatarField';
import ProfileForm from './components/ProfileForm';
import {useOwnProfile} from './hooks/useOwnProfile';

/** Waits for the stored profile, so that saving cannot drop a photo that had not loaded. */
const EditProfileScreen = () => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const profile = useOwnProfile();
  const query = useRecordQuery({type: 'member_profile', authorId: userId});

  if (profile || query.isLoaded) {
    return <ProfileForm />;
  }
  return (
    <Screen header={<AppBar isModal title={t('profile.edit.title')} />}>
      {query.errorCode ? (
        <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
      ) : (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width={AVATAR_FIELD_SIZE} height={AVATAR_FIELD_SIZE} />
          <SkeletonBlock height={56} radius={RADII.card} />
        </Skeleton>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: {alignItems: 'center', gap: SPACING.xxl, padding: GUTTER},
});

export default EditProfileScreen;
