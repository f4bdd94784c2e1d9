import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import {useCanWrite} from '../../../hooks/useOrg';

const EditProfileButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="pencil-outline"
      label={t('profile.edit.title')}
      isDisabled={!canWrite}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({button: {flexShrink: 1}});

export default EditProfileButton;
