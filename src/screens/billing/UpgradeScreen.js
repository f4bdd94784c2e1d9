import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import {useOrgSummary} from '../../hooks/useOrgSummary';
import PlanLayout from './components/PlanLayout';
import PlanOffer from './components/PlanOffer';
import SubscriptionDetails from './components/SubscriptionDetails';

/** `params.orgId` defaults to the open organisation. */
const UpgradeScreen = ({route}) => {
  const {t} = useTranslation();
  const org = useOrgSummary(route.params?.orgId);
  const isAdmin = org?.role === 'admin';

  if (org?.plan === 'pro') {
    return (
      <PlanLayout org={org}>
        {isAdmin && <SubscriptionDetails orgId={org.id} />}
      </PlanLayout>
    );
  }
  if (isAdmin) {
    return <PlanOffer org={org} />;
  }
  return (
    <PlanLayout org={org}>
      <Notice
        icon="shield-account-outline"
        title={t(org ? 'billing.prompt.askAdmin' : 'errors.not_member')}
      />
    </PlanLayout>
  );
};

export default UpgradeScreen;
