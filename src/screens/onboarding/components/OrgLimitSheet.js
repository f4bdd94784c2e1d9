import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import {PRO_OWNED_ORG_LIMIT} from '../../../constants/limits';
import UpgradePrompt from '../../billing/components/UpgradePrompt';

/** Explains why the user cannot create another organisation, and offers Pro when that would allow one. */
const OrgLimitSheet = ({ownedOrgs, isVisible, onDismiss}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const orgId = ownedOrgs[0]?.id;

  const openUpgrade = () => {
    onDismiss();
    navigation.navigate('Upgrade', {orgId});
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('onboarding.picker.limitTitle')}
      onDismiss={onDismiss}>
      {ownedOrgs.length < PRO_OWNED_ORG_LIMIT ? (
        <UpgradePrompt limit="orgs" orgId={orgId} onUpgrade={openUpgrade} />
      ) : (
        <Notice
          body={t('onboarding.picker.proLimit', {limit: PRO_OWNED_ORG_LIMIT})}
        />
      )}
    </Sheet>
  );
};

export default OrgLimitSheet;
