import {useState} from 'react';
import {useStore} from 'zustand';
import {getErrorCode} from '../../../domain/appError';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useClient} from '../../../hooks/useClient';

/** `outcome` is undefined, `cancelled`, `pending` or `unconfirmed`. A failure sets `errorCode` instead. */
export const usePurchase = orgId => {
  const {billing, adapters} = useClient();
  const waitReason = useStore(
    billing.store,
    state => state.waitReasonByOrgId[orgId],
  );
  const [result, setResult] = useState({});

  const [runAction, isBusy] = useAsyncAction(
    async action => {
      setResult({});
      const status = await action();
      setResult({isCancelled: status === 'cancelled'});
      if (status === 'purchased') {
        adapters.haptics.playFeedback('success');
      }
    },
    {onError: error => setResult({errorCode: getErrorCode(error)})},
  );

  return {
    isBusy,
    errorCode: result.errorCode,
    outcome: result.isCancelled ? 'cancelled' : waitReason,
    purchasePro: productId =>
      runAction(() => billing.purchasePro(orgId, productId)),
    restorePro: () => runAction(() => billing.restorePro(orgId)),
  };
};
