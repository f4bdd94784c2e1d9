import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';
import {useIsAdmin} from '../../../hooks/useOrg';

/** Replaces an admin screen that is open when the user loses the role. */
const AdminGuard = ({children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();

  if (isAdmin) {
    return children;
  }
  return (
    <Screen>
      <StateView
        illustration="recovery-key"
        title={t('admin.guard.title')}
        body={t('admin.guard.body')}>
        <Button label={t('common.continue')} onPress={navigation.popToTop} />
      </StateView>
    </Screen>
  );
};

export default AdminGuard;
