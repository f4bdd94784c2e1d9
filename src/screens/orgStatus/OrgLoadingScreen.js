import {useStore} from 'zustand';
import ErrorState from '../../components/ErrorState';
import OrgHeader from '../../components/OrgHeader';
import Screen from '../../components/Screen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useOrg} from '../../hooks/useOrg';
import {useOrgSummary} from '../../hooks/useOrgSummary';
import FeedSkeleton from '../feed/components/FeedSkeleton';

/** Shown until an organisation's first snapshot arrives. */
const OrgLoadingScreen = () => {
  const org = useOrg();
  const summary = useOrgSummary(org.orgId);
  const errorCode = useStore(org.snapshot.store, state => state.errorCode);
  const [retryLoad, isRetrying] = useAsyncAction(org.synchronize);

  return (
    <Screen header={summary && <OrgHeader summary={summary} />}>
      {errorCode ? (
        <ErrorState
          errorCode={errorCode}
          isRetrying={isRetrying}
          onRetry={retryLoad}
        />
      ) : (
        <FeedSkeleton />
      )}
    </Screen>
  );
};

export default OrgLoadingScreen;
