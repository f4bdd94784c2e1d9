import {createStoreClients} from '../../src/modules/billing/stores/index.js';
import {listHistoryEntries} from './adminRequests.js';
import {getSnapshot} from './requests.js';
import {setUpStoreServer} from './storeServer.js';
import {assertSuccess, setUpServer} from './testServer.js';

export const submitReceipt = ({org, owner}, {store, receipt}, user = owner) =>
  user.sendRequest('POST', `/orgs/${org.id}/subscription`, {store, receipt});

export const getPlan = async ({org, member}) =>
  (await getSnapshot(member, org)).plan;

/** Oldest first. */
export const listPlanHistory = async ({org, owner}) =>
  (await listHistoryEntries(owner, org, 'plan.upgraded,plan.expired'))
    .map(({action, actorId}) => ({action, actorId}))
    .reverse();

/** Runs the server with its production store clients pointed at loopback stores, for the calling test file. */
export const setUpBilling = async () => {
  const {config, endpoints, ...stores} = await setUpStoreServer();
  const server = setUpServer({
    storeClients: createStoreClients(config, endpoints),
    environment: {LOG_LEVEL: 'error'},
  });

  const createProFixture = async (storeServer = stores.playStore) => {
    const fixture = await server.createOrgFixture();
    const purchase = await storeServer.createPurchase(fixture.org);
    assertSuccess(await submitReceipt(fixture, purchase));
    return {...fixture, purchase};
  };

  return {...server, ...stores, createProFixture};
};
