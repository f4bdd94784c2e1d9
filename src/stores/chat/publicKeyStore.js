import {createStore} from 'zustand/vanilla';
import {coalesceCalls, runInBackground} from '../../services/concurrency';

/**
 * The last public key that this phone saw for each member: user id to `{publicKey, changedAtMs}`.
 * `changedAtMs` is null until the key is replaced by another.
 */
export const createPublicKeyStore = ({records, durableStorage}) => {
  const store = createStore(() => ({}));
  const saveKeys = coalesceCalls(() =>
    durableStorage.setItem('publicKeys', store.getState()),
  );

  records.subscribeToCommits(changes => {
    const knownKeys = store.getState();
    const entries = changes
      .map(change => change.record)
      .filter(
        ({type, data, authorId}) =>
          type === 'member_profile' &&
          data &&
          data.publicKey !== knownKeys[authorId]?.publicKey,
      )
      .map(({authorId, data, updatedAt}) => [
        authorId,
        {
          publicKey: data.publicKey,
          changedAtMs: knownKeys[authorId] ? Date.parse(updatedAt) : null,
        },
      ]);
    if (entries.length > 0) {
      store.setState(Object.fromEntries(entries));
      runInBackground(saveKeys());
    }
  });

  return {
    store,
    load: async () =>
      store.setState((await durableStorage.getItem('publicKeys')) ?? {}),
  };
};
