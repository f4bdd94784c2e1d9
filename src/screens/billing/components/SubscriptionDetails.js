import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import ErrorNotice from '../../../components/ErrorNotice';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {RADII} from '../../../constants/theme';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useClient, useUser} from '../../../hooks/useClient';
import {useFocusRequest} from '../../../hooks/useFocusRequest';
import {formatDate} from '../../../i18n/formatters';

const MANAGEMENT_URL_BY_STORE = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

const SubscriptionDetails = ({orgId}) => {
  const {t} = useTranslation();
  const {billing, adapters} = useClient();
  const user = useUser();
  const request = useFocusRequest(
    useCallback(() => billing.loadSubscription(orgId), [billing, orgId]),
  );
  const subscription = request.response?.subscription;
  const [openStore] = useAsyncAction(() =>
    adapters.links.openUrl(MANAGEMENT_URL_BY_STORE[subscription.store]),
  );

  if (subscription) {
    const {productId, store, renewsAt, willRenew, purchaserId} = subscription;
    const isPurchaser = purchaserId === user.id;
    return (
      <ListGroup>
        <ListRow
          tone={willRenew ? 'success' : 'warning'}
          icon={willRenew ? 'autorenew' : 'clock-outline'}
          title={t(`billing.active.${willRenew ? 'renews' : 'ends'}`, {
            date: formatDate(renewsAt),
          })}
          subtitle={t(`billing.products.${productId}.period`)}
        />
        <ListRow
          icon="credit-card-outline"
          title={t(`billing.active.${isPurchaser ? 'manage' : 'otherBuyer'}`)}
          subtitle={t(`billing.stores.${store}`)}
          onPress={isPurchaser ? openStore : undefined}
        />
      </ListGroup>
    );
  }
  if (request.errorCode) {
    return (
      <ErrorNotice
        errorCode={request.errorCode}
        onRetry={request.repeatRequest}
      />
    );
  }
  return (
    !request.response && (
      <Skeleton>
        <SkeletonBlock height={127} radius={RADII.card} />
      </Skeleton>
    )
  );
};

export default SubscriptionDetails;
