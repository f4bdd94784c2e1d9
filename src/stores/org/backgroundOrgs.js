import omit from 'lodash/omit';
import {selectSendableEntries} from '../../services/sync/outboxRules';
import {ORG_FEATURES} from './features';
import {openOrgClient} from './orgClient';

// Loading these would delete the open organisation's picked files, and resume a hosted game.
const BACKGROUND_FEATURES = omit(ORG_FEATURES, ['media', 'games']);

const waitUntilOutboxIdle = ({records}) =>
  new Promise(resolve => {
    const checkOutbox = () => {
      if (selectSendableEntries(records.listOutboxEntries()).length === 0) {
        resolve();
      }
    };
    records.store.subscribe(checkOutbox);
    checkOutbox();
  });

/**
 * Runs a client without screens for an organisation that is not open, until its outbox is sent or the socket
 * closes. Two clients must never share storage, so the caller serializes these calls with opening an organisation.
 */
export const createBackgroundOrgs = client => {
  const {realtime, storage} = client;
  const orgsById = new Map();

  const closeOrg = orgId => {
    orgsById.get(orgId)?.close();
    orgsById.delete(orgId);
  };

  const canSend = () =>
    realtime.isOpen() && client.identity.store.getState().status === 'ready';

  const hasQueuedWrites = async orgId => {
    const userId = client.session.store.getState().user.id;
    const entries = await storage
      .getNamespace(`local/${userId}/${orgId}/outbox`)
      .getAllValues();
    return entries.some(entry => entry && !entry.errorCode);
  };

  const resumeOutbox = async orgId => {
    if (orgsById.has(orgId) || !canSend() || !(await hasQueuedWrites(orgId))) {
      return;
    }
    const org = await openOrgClient(client, orgId, BACKGROUND_FEATURES);
    orgsById.set(orgId, org);
    if (canSend()) {
      waitUntilOutboxIdle(org).then(() => org.isClosed || closeOrg(orgId));
    } else {
      closeOrg(orgId);
    }
  };

  realtime.subscribe('close', () => [...orgsById.keys()].forEach(closeOrg));

  return {resumeOutbox, closeOrg};
};
