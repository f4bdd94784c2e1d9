import {createStore} from 'zustand/vanilla';
import {getErrorCode} from '../domain/appError';
import {normalizeName} from '../domain/names';
import {listOwnedOrgs} from '../domain/orgLimits';
import {
  buildInviteRedemption,
  buildOrgCreation,
  resolveInvite,
} from '../services/auth/enrollment';
import {
  coalesceCalls,
  createSerialQueue,
  runInBackground,
} from '../services/concurrency';
import {generateId} from '../services/crypto/primitives';
import {getUploadDirectory} from '../services/media/uploadQueue';
import {createBackgroundOrgs} from './org/backgroundOrgs';
import {openOrgClient} from './org/orgClient';

const findRemovedOrg = (previousOrgs, orgs) =>
  previousOrgs?.find(({id}) => !orgs.some(org => org.id === id));

/**
 * The user's organisations, and the client of the one that is open. `orgs` is null until it has loaded.
 * `removedOrgName` names the last one that left the list, until another is opened.
 */
export const createOrgListStore = client => {
  const {api, adapters, storage} = client;
  const store = createStore(() => ({
    orgs: null,
    errorCode: null,
    activeOrg: null,
    removedOrgName: null,
  }));
  const enqueueSwitch = createSerialQueue();
  const backgroundOrgs = createBackgroundOrgs(client);
  let userCache;

  const getUser = () => client.session.store.getState().user;
  const getUserStorage = () => storage.getNamespace(`local/${getUser().id}`);

  const closeActiveOrg = () => {
    store.getState().activeOrg?.close();
    store.setState({activeOrg: null});
  };

  /** Sends the writes that are queued in organisations other than the open one. */
  const resumeOtherOutboxes = () =>
    enqueueSwitch(async () => {
      const {orgs, activeOrg} = store.getState();
      for (const {id} of orgs ?? []) {
        if (id !== activeOrg?.orgId) {
          await backgroundOrgs.resumeOutbox(id);
        }
      }
    });

  const switchOrg = orgId =>
    enqueueSwitch(async () => {
      store.getState().activeOrg?.close();
      backgroundOrgs.closeOrg(orgId);
      runInBackground(resumeOtherOutboxes());
      try {
        const activeOrg = await openOrgClient(client, orgId);
        store.setState({activeOrg, removedOrgName: null});
        await userCache.setItem('active-org-id', orgId);
        return activeOrg;
      } catch (error) {
        closeActiveOrg();
        throw error;
      }
    });

  /** Deletes everything that this phone holds of an organisation that the user no longer belongs to. */
  const wipeOrg = orgId =>
    enqueueSwitch(async () => {
      if (store.getState().activeOrg?.orgId === orgId) {
        closeActiveOrg();
      }
      backgroundOrgs.closeOrg(orgId);
      await Promise.all([
        userCache.getNamespace(orgId).clear(),
        getUserStorage().getNamespace(orgId).clear(),
        adapters.files.remove(
          getUploadDirectory(adapters.files, getUser().id, orgId),
        ),
        client.mediaCache.clear(),
      ]);
    });

  const applyOrgs = async orgs => {
    const orgIds = orgs.map(org => org.id);
    // Stored outside the cache, so that a removal while signed out still wipes the outbox.
    const knownOrgIds = (await getUserStorage().getItem('org-ids')) ?? [];
    await Promise.all(
      knownOrgIds.filter(orgId => !orgIds.includes(orgId)).map(wipeOrg),
    );
    await Promise.all([
      getUserStorage().setItem('org-ids', orgIds),
      userCache.setItem('orgs', orgs),
    ]);
  };

  const refreshOrgs = coalesceCalls(async () => {
    const {token} = client.session.store.getState();
    const isSameSession = () =>
      token && token === client.session.store.getState().token;
    try {
      const {orgs} = await api.listOrgs();
      if (isSameSession()) {
        store.setState(state => ({
          orgs,
          errorCode: null,
          removedOrgName:
            findRemovedOrg(state.orgs, orgs)?.name ?? state.removedOrgName,
        }));
        await applyOrgs(orgs);
        runInBackground(resumeOtherOutboxes());
      }
    } catch (error) {
      if (isSameSession()) {
        store.setState({errorCode: getErrorCode(error)});
      }
      throw error;
    }
  });

  const submitOrgCreation = async ({orgId, name, replacedOrgId}) => {
    const identity = await client.identity.ensureIdentity();
    const request = await buildOrgCreation({
      orgId,
      name: normalizeName(name),
      user: getUser(),
      identity,
    });
    await (replacedOrgId
      ? api.recreateOrg(replacedOrgId, request)
      : api.createOrg(request));
  };

  return {
    store,
    refreshOrgs,
    closeActiveOrg,
    clearRemovedOrgName: () => store.setState({removedOrgName: null}),
    setMemberCount: (orgId, memberCount) =>
      store.setState(({orgs}) => ({
        orgs:
          orgs &&
          orgs.map(org => (org.id === orgId ? {...org, memberCount} : org)),
      })),
    /** The next launch opens no organisation. */
    clearActiveOrgId: async () => userCache?.removeItem('active-org-id'),

    openOrg: async orgId => {
      const {activeOrg} = store.getState();
      return activeOrg?.orgId === orgId ? activeOrg : switchOrg(orgId);
    },

    loadFromCache: async () => {
      userCache = storage.getNamespace(`cache/${getUser().id}`);
      const orgs = await userCache.getItem('orgs');
      const activeOrgId = await userCache.getItem('active-org-id');
      store.setState({orgs});
      if (
        client.identity.store.getState().status === 'ready' &&
        orgs?.some(org => org.id === activeOrgId)
      ) {
        await switchOrg(activeOrgId);
      }
    },

    clear: () =>
      enqueueSwitch(() => {
        closeActiveOrg();
        userCache.close();
        store.setState(store.getInitialState());
        return storage.getNamespace('cache').clear();
      }),

    /** Passing the same `orgId` again makes a retry idempotent. The organisation `replacedOrgId` is deleted. */
    createOrg: async ({name, orgId = generateId(), replacedOrgId}) => {
      const hadDriveAccess = getUser().hasDriveAccess;
      if (!hadDriveAccess) {
        await client.session.connectDrive();
      }
      try {
        await submitOrgCreation({orgId, name, replacedOrgId});
      } catch (error) {
        if (error.code !== 'drive_access_required' || !hadDriveAccess) {
          throw error;
        }
        // The stored grant was revoked at Google.
        await client.session.connectDrive();
        await submitOrgCreation({orgId, name, replacedOrgId});
      }
      await refreshOrgs();
      return switchOrg(orgId);
    },

    deleteOrg: async orgId => {
      await api.deleteOrg(orgId);
      await refreshOrgs();
    },

    leaveOrg: async orgId => {
      await api.removeMember(orgId, getUser().id);
      await refreshOrgs();
    },

    loadOwnedOrgs: async () => {
      const {orgs} = await api.listOrgs();
      return listOwnedOrgs(orgs, getUser().id);
    },

    resolveInvite: code => resolveInvite({api, scrypt: adapters.scrypt}, code),

    /** `invite` is the result of `resolveInvite`. A member who already holds every key does not consume it. */
    joinOrg: async invite => {
      await refreshOrgs();
      const isMember = store
        .getState()
        .orgs.some(org => org.id === invite.orgId);
      if (!isMember || (await api.getSnapshot(invite.orgId)).needsInvite) {
        const identity = await client.identity.ensureIdentity();
        await api.redeemInvite(
          await buildInviteRedemption({invite, user: getUser(), identity}),
        );
        await refreshOrgs();
      }
      return switchOrg(invite.orgId);
    },
  };
};
