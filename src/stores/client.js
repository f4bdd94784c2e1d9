import {createApi} from '../services/api';
import {createHttpClient} from '../services/api/httpClient';
import {runInBackground} from '../services/concurrency';
import {createFileExport} from '../services/media/fileExport';
import {createMediaCache} from '../services/media/mediaCache';
import {createHeartbeat} from '../services/realtime/heartbeat';
import {createRealtimeConnection} from '../services/realtime/realtimeConnection';
import {createEncryptedStorage} from '../services/storage/encryptedStorage';
import {createBillingStore} from './billing/billingStore';
import {createConnectionStore} from './connectionStore';
import {observeDeletedUsers} from './deletedUsers';
import {createIdentityStore} from './identityStore';
import {subscribeToPushGateway} from './notifications/pushSubscription';
import {createOrgListStore} from './orgListStore';
import {createPreferenceStore} from './preferenceStore';
import {createSessionStore} from './sessionStore';

/** Everything below the screens. It runs wherever `adapters` do: on a phone, in the preview and in Node. */
export const createClient = ({apiUrl, adapters}) => {
  const getToken = () => client.session.store.getState().token;
  const httpClient = createHttpClient({
    apiUrl,
    getToken,
    onUnauthorized: () => runInBackground(client.session.expireSession()),
  });
  const realtime = createRealtimeConnection({
    apiUrl,
    getToken,
    WebSocket: adapters.WebSocket,
  });
  const heartbeat = createHeartbeat(realtime);

  const client = {
    adapters,
    httpClient,
    realtime,
    heartbeat,
    api: createApi(httpClient),
    storage: createEncryptedStorage(adapters),
    mediaCache: createMediaCache({apiUrl, getToken, files: adapters.files}),
    fileExport: createFileExport(adapters),
    getServerTimeMs: heartbeat.getServerTimeMs,
  };
  client.connection = createConnectionStore(client);
  client.session = createSessionStore(client);
  client.identity = createIdentityStore(client);
  client.orgList = createOrgListStore(client);
  client.preferences = createPreferenceStore(client);
  client.billing = createBillingStore(client);

  realtime.subscribe('open', () => {
    runInBackground(client.session.refreshUser());
    runInBackground(client.orgList.refreshOrgs());
  });
  realtime.subscribe('org.changed', ({orgId, join}) =>
    join
      ? client.orgList.setMemberCount(orgId, join.memberCount)
      : runInBackground(client.orgList.refreshOrgs()),
  );
  // A refused handshake does not reveal its status, so a REST call checks for an ended session.
  realtime.subscribe('close', ({wasOpen}) => {
    if (!wasOpen && client.connection.store.getState().hasNetwork) {
      runInBackground(client.session.refreshUser());
    }
  });

  let subscriptions;
  client.start = async () => {
    subscriptions ??= [
      client.connection.observeDevice(),
      client.billing.observePurchases(),
      subscribeToPushGateway(client),
      observeDeletedUsers(client),
    ];
    runInBackground(client.fileExport.clearExports());
    await client.preferences.load();
    await client.session.restoreSession();
  };
  client.stop = () => {
    subscriptions?.forEach(unsubscribe => unsubscribe());
    subscriptions = undefined;
    client.orgList.closeActiveOrg();
    realtime.stop();
  };

  return client;
};
