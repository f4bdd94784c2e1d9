import {createStore} from 'zustand/vanilla';
import {coalesceCalls} from '../../services/concurrency';

/** The organisation's snapshot: status, plan, role, members and key grants. It is null until first loaded. */
export const createSnapshotStore = ({client, orgId, cacheStorage}) => {
  const store = createStore(() => ({
    snapshot: null,
    refreshedAtMs: null,
    errorCode: null,
  }));

  const refreshSnapshot = coalesceCalls(async () => {
    try {
      const state = {
        snapshot: await client.api.getSnapshot(orgId),
        refreshedAtMs: Date.now(),
      };
      store.setState({...state, errorCode: null});
      await cacheStorage.setItem('snapshot', state);
    } catch (error) {
      store.setState({errorCode: error.code});
      if (error.code === 'not_member') {
        await client.orgList.refreshOrgs();
      }
      throw error;
    }
  });

  return {
    store,
    refreshSnapshot,
    getSnapshot: () => store.getState().snapshot,
    load: async () =>
      store.setState((await cacheStorage.getItem('snapshot')) ?? {}),
    checkStorage: async () => {
      await client.api.checkStorage(orgId);
      await refreshSnapshot();
    },
  };
};
