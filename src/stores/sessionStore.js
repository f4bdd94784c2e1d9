import {createStore} from 'zustand/vanilla';
import {AppError} from '../domain/appError';
import {authorizeInBrowser} from '../services/auth/authorize';
import {createSerialQueue, runInBackground} from '../services/concurrency';

const KEYCHAIN_NAME = 'session';

/**
 * The signed-in user. `status` is `starting`, `signedOut` or `signedIn`. After the server has ended a session,
 * `endReason` is `expired` or `deleted`.
 */
export const createSessionStore = client => {
  const {api, adapters, realtime} = client;
  const store = createStore(() => ({
    status: 'starting',
    token: null,
    user: null,
    endReason: null,
  }));
  const enqueueTransition = createSerialQueue();

  const saveSession = session =>
    adapters.keychain.setItem(KEYCHAIN_NAME, JSON.stringify(session));

  const beginSession = ({token, user}) =>
    enqueueTransition(async () => {
      store.setState({token, user});
      await client.identity.loadIdentity(user);
      await client.orgList.loadFromCache();
      store.setState({status: 'signedIn', endReason: null});
      realtime.start();
    });

  /** Wipes the cache and decrypted media. The identity, the outbox and drafts remain for the next sign-in. */
  const endSession = endReason =>
    enqueueTransition(async () => {
      if (store.getState().status !== 'signedIn') {
        return;
      }
      realtime.stop();
      store.setState({status: 'signedOut', token: null, endReason});
      await client.orgList.clear();
      client.identity.store.setState(client.identity.store.getInitialState());
      await Promise.all([
        adapters.keychain.removeItem(KEYCHAIN_NAME),
        client.mediaCache.clear(),
        client.fileExport.clearExports(),
      ]);
    });

  const setUser = user =>
    enqueueTransition(async () => {
      const {token, user: previousUser} = store.getState();
      if (token && previousUser.id === user.id) {
        await saveSession({token, user});
        store.setState({user});
        await client.identity.loadIdentity(user);
      }
    });

  return {
    store,
    setUser,
    refreshUser: async () => setUser(await api.getUser()),
    expireSession: () => endSession('expired'),
    markUserDeleted: userId => {
      const {user, endReason} = store.getState();
      if (endReason && user.id === userId) {
        store.setState({endReason: 'deleted'});
      }
    },

    restoreSession: async () => {
      const session = JSON.parse(
        await adapters.keychain.getItem(KEYCHAIN_NAME),
      );
      if (session) {
        await beginSession(session);
      } else {
        store.setState({status: 'signedOut'});
      }
    },

    signIn: async ({ageConfirmed}) => {
      const authorization = await authorizeInBrowser(
        adapters.authBrowser,
        api.startSignIn,
      );
      const session = await api.createSession({...authorization, ageConfirmed});
      await saveSession(session);
      await beginSession(session);
    },

    signOut: async () => {
      const {token} = store.getState();
      await endSession(null);
      runInBackground(api.deleteSession(token));
    },

    /** Asks Google for drive access. Throws `drive_access_required` when the user refuses. */
    connectDrive: async () => {
      const authorization = await authorizeInBrowser(
        adapters.authBrowser,
        api.startDriveConsent,
      ).catch(error => {
        throw error.code === 'access_denied'
          ? new AppError('drive_access_required', error.message)
          : error;
      });
      await setUser(await api.saveDriveGrant(authorization));
    },

    revokeDriveAccess: async () => setUser(await api.revokeDriveGrant()),
    endOtherSessions: api.deleteOtherSessions,

    /** `confirmedOrgIds` are the owned organisations that the user agreed to delete with the account. */
    requestDeletion: async confirmedOrgIds =>
      setUser(await api.requestDeletion(confirmedOrgIds)),
    cancelDeletion: async () => setUser(await api.cancelDeletion()),
  };
};
