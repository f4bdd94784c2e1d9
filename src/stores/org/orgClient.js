import {runInBackground} from '../../services/concurrency';
import {generateId} from '../../services/crypto/primitives';
import {createUploadQueue} from '../../services/media/uploadQueue';
import {createKeyring} from '../../services/sync/keyring';
import {ORG_FEATURES} from './features';
import {createRecordStore} from './recordStore';
import {createSnapshotStore} from './snapshotStore';
import {createSyncScheduler} from './syncScheduler';

/** Builds the stores of one organisation, loads them from the phone and starts syncing in the background. */
export const openOrgClient = async (
  client,
  orgId,
  featureFactories = ORG_FEATURES,
) => {
  const {api, adapters, realtime, storage} = client;
  const userId = client.session.store.getState().user.id;
  const closeCallbacks = [];

  const org = {
    client,
    orgId,
    userId,
    instanceId: generateId(),
    isClosed: false,
    // Wiped by sign-out and by removal.
    cacheStorage: storage.getNamespace(`cache/${userId}/${orgId}`),
    // Wiped by removal only.
    durableStorage: storage.getNamespace(`local/${userId}/${orgId}`),
    uploadQueue: createUploadQueue({api, files: adapters.files, userId, orgId}),

    onClose: callback => closeCallbacks.push(callback),
    close: () => {
      org.isClosed = true;
      org.cacheStorage.close();
      org.durableStorage.close();
      closeCallbacks.splice(0).forEach(callback => callback());
    },
    /** Calls `listener(payload)` for this organisation's frames of `type`, until it closes. */
    subscribeToPush: (type, listener) =>
      org.onClose(
        realtime.subscribe(
          type,
          payload => payload.orgId === orgId && listener(payload),
        ),
      ),
    /** Whether records can be read from and written to the server. */
    isAvailable: () => {
      const snapshot = org.snapshot.getSnapshot();
      return (
        snapshot !== null &&
        snapshot.status !== 'disconnected' &&
        !snapshot.needsInvite
      );
    },
  };

  org.snapshot = createSnapshotStore(org);
  org.keyring = createKeyring({
    api,
    orgId,
    userId,
    identity: client.identity.store.getState().identity,
    getGrants: () => org.snapshot.getSnapshot()?.keyGrants ?? [],
    refreshGrants: org.snapshot.refreshSnapshot,
    loadPublicKeys: () => org.members.loadPublicKeys(),
  });
  org.records = createRecordStore(org);
  for (const [name, createFeature] of Object.entries(featureFactories)) {
    org[name] = createFeature(org);
  }
  const features = Object.keys(featureFactories).map(name => org[name]);

  await org.snapshot.load();
  await org.records.load();
  await Promise.all(features.map(feature => feature.load?.()));

  // Pushes are applied only now, because a write to the cache before it has loaded would replace a stored page.
  org.subscribeToPush('record.changed', ({record}) =>
    runInBackground(org.records.applyRecords([record], 'live')),
  );
  org.synchronize = createSyncScheduler(org, features);
  runInBackground(org.synchronize());
  return org;
};
