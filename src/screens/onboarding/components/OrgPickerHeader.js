import {useNavigation, useNavigationState} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../../components/Avatar';
import IconButton from '../../../components/IconButton';
import Illustration from '../../../components/Illustration';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useUser} from '../../../hooks/useClient';

const OrgPickerHeader = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isOverOrg = useNavigationState(
    state => state.routes[0].name === 'Home',
  );

  return (
    <View style={styles.header}>
      {isOverOrg && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <Illustration name="logo" width={34} height={34} />
      <Text variant="titleLarge" style={styles.appName}>
        {t('common.appName')}
      </Text>
      <Touchable
        aria-label={t('onboarding.picker.account')}
        onPress={() => navigation.navigate('Account')}
        style={styles.accountButton}>
        <Avatar userId={user.id} name={user.displayName} size={36} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: GUTTER,
    paddingRight: SPACING.md,
  },
  backButton: {marginLeft: -10, marginRight: -6},
  appName: {flex: 1},
  accountButton: {padding: SPACING.xs},
});

export default OrgPickerHeader;
