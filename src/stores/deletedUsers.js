import {coalesceCalls, runInBackground} from '../services/concurrency';
import {getUserUploadDirectory} from '../services/media/uploadQueue';

/**
 * Wipes what a signed-out user left on this phone once the server confirms that their account is deleted. A due
 * deletion request is not enough, because another phone may have cancelled it. Returns the function that stops observing.
 */
export const observeDeletedUsers = client => {
  const {api, storage, session, identity, connection} = client;
  const {files} = client.adapters;

  const listSignedOutUserIds = async () => {
    const storedUserIds = await storage.getNamespace('local').listNames();
    // On iOS the keychain outlives a reinstall, so the last session's user may have no namespace.
    const {user, token} = session.store.getState();
    const userIds = new Set(user ? [...storedUserIds, user.id] : storedUserIds);
    if (token) {
      userIds.delete(user.id);
    }
    return userIds;
  };

  const wipeUser = async userId => {
    await Promise.all([
      identity.removeIdentity(userId),
      files.remove(getUserUploadDirectory(files, userId)),
      storage.getNamespace(`cache/${userId}`).clear(),
    ]);
    // Cleared last, so that the next check repeats an interrupted wipe.
    await storage.getNamespace(`local/${userId}`).clear();
  };

  const wipeDeletedUsers = coalesceCalls(async () => {
    for (const userId of await listSignedOutUserIds()) {
      if ((await api.getUserStatus(userId)).isDeleted) {
        await wipeUser(userId);
        session.markUserDeleted(userId);
      }
    }
  });

  const observeState = (store, selectValue) =>
    store.subscribe((state, previous) => {
      if (selectValue(state) && selectValue(state) !== selectValue(previous)) {
        runInBackground(wipeDeletedUsers());
      }
    });

  const subscriptions = [
    observeState(session.store, state => state.status),
    observeState(
      connection.store,
      state => state.isForeground && state.hasNetwork,
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
