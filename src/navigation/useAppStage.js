import {useStore} from 'zustand';
import {useClient} from '../hooks/useClient';

/** Returns the key of `SCREENS_BY_STAGE` for the state of the session, the identity and the open organisation. */
export const useAppStage = activeOrg => {
  const {session, identity, orgList} = useClient();
  const userId = useStore(session.store, state =>
    state.status === 'signedIn' ? state.user.id : null,
  );
  const isLocked = useStore(identity.store, state => state.status === 'locked');
  const recoveryKeyStatus = useStore(
    identity.store,
    state => state.identity?.recoveryKeyStatus,
  );
  const isOwner = useStore(orgList.store, state =>
    state.orgs?.some(org => org.ownerId === userId),
  );

  if (!userId) {
    return 'signedOut';
  }
  if (isLocked) {
    return 'locked';
  }
  if (!activeOrg) {
    return 'choosingOrg';
  }
  if (
    recoveryKeyStatus === 'unseen' ||
    (recoveryKeyStatus === 'postponed' && isOwner)
  ) {
    return 'savingRecoveryKey';
  }
  return 'inOrg';
};
