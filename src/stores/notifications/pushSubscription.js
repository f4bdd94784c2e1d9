import {runInBackground} from '../../services/concurrency';

/**
 * Keeps the `PushGateway` registered while a session lasts, and routes its `{orgId, recordId}` payloads.
 * Returns the function that stops listening.
 */
export const subscribeToPushGateway = client => {
  const {adapters, session, identity, orgList} = client;
  const {pushGateway} = adapters;

  const handleNotification = async ({orgId, recordId}, {isTapped}) => {
    await orgList.refreshOrgs();
    const {orgs, activeOrg} = orgList.store.getState();
    const canOpenOrg =
      identity.store.getState().status === 'ready' &&
      orgs?.some(org => org.id === orgId);
    if (canOpenOrg && (isTapped || activeOrg?.orgId === orgId)) {
      const org = await orgList.openOrg(orgId);
      await org.notifications.presentRecord(recordId, {isTapped});
    }
  };

  const updateRegistration = ({status, token}, previous) => {
    if (status !== previous.status) {
      runInBackground(
        status === 'signedIn'
          ? pushGateway.register(token)
          : pushGateway.unregister(),
      );
    }
  };

  const unsubscribeFromSession = session.store.subscribe(updateRegistration);
  const unsubscribeFromGateway = pushGateway.onNotification(
    (payload, delivery) =>
      runInBackground(handleNotification(payload, delivery)),
  );
  return () => {
    unsubscribeFromSession();
    unsubscribeFromGateway();
  };
};
