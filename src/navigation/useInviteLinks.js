import {useCallback, useEffect, useRef} from 'react';
import {extractLinkedCode} from '../domain/inviteCode';
import {useAdapters} from '../hooks/useClient';

/**
 * Opens the Join screen for an invite link. A link that arrives before sign-in waits until that screen exists,
 * so call the returned function whenever the navigator becomes ready.
 */
export const useInviteLinks = navigationRef => {
  const {links} = useAdapters();
  const pendingCodeRef = useRef(null);

  const openPendingInvite = useCallback(() => {
    const code = pendingCodeRef.current;
    if (
      code &&
      navigationRef.isReady() &&
      navigationRef.getRootState().routeNames.includes('JoinOrg')
    ) {
      pendingCodeRef.current = null;
      navigationRef.navigate('JoinOrg', {code});
    }
  }, [navigationRef]);

  useEffect(
    () =>
      links.subscribe(url => {
        pendingCodeRef.current =
          extractLinkedCode(url) ?? pendingCodeRef.current;
        openPendingInvite();
      }),
    [links, openPendingInvite],
  );

  return openPendingInvite;
};
