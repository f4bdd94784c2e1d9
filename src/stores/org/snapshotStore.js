import {createStore} from 'zustand/vanilla';
import {getErrorCode} from '../../domain/appError';
import {coalesceCalls, createSerialQueue} from '../../services/concurrency';
import {loadSnapshotState, saveSnapshotState} from './snapshotStorage';

/** The organisation's snapshot: status, plan, role, members and key grants. It is null until first loaded. */
export const createSnapshotStore = ({client, orgId, cacheStorage}) => {
  const store = createStore(() => ({
    snapshot: null,
    refreshedAtMs: null,
    errorCode: null,
  }));
  // A response in flight may predate a pushed join, so the join is applied after it.
  const enqueueUpdate = createSerialQueue();

  const getSnapshot = () => store.getState().snapshot;

  const saveState = changes => {
    store.setState(changes);
    return saveSnapshotState(cacheStorage, store.getState());
  };

  const fetchSnapshot = async () => {
    try {
      await saveState({
        snapshot: await client.api.getSnapshot(orgId),
        refreshedAtMs: Date.now(),
        errorCode: null,
      });
    } catch (error) {
      store.setState({errorCode: getErrorCode(error)});
      if (error.code === 'not_member') {
        await client.orgList.refreshOrgs();
      }
      throw error;
    }
  };

  const addMember = async ({member, memberCount}) => {
    const snapshot = getSnapshot();
    if (snapshot?.members.some(({userId}) => userId === member.userId)) {
      return true;
    }
    if (snapshot?.memberCount !== memberCount - 1) {
      return false;
    }
    const members = [...snapshot.members, member];
    await saveState({snapshot: {...snapshot, members, memberCount}});
    return true;
  };

  const refreshSnapshot = coalesceCalls(() => enqueueUpdate(fetchSnapshot));

  return {
    store,
    getSnapshot,
    refreshSnapshot,
    /** Resolves once there is a snapshot. Unlike `refreshSnapshot`, it accepts the response in flight. */
    ensureSnapshot: coalesceCalls(() =>
      enqueueUpdate(() => getSnapshot() ?? fetchSnapshot()),
    ),
    /** Applies the `join` of an `org.changed` push. Resolves to false when the snapshot has missed another change. */
    applyJoin: join => enqueueUpdate(() => addMember(join)),
    load: async () => {
      // The snapshot can be fetched again, so an unreadable one is ignored.
      const state = await loadSnapshotState(cacheStorage).catch(() => null);
      store.setState(state ?? {});
    },
    checkStorage: async () => {
      await client.api.checkStorage(orgId);
      await refreshSnapshot();
    },
  };
};
