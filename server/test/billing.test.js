import {and, eq, like} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {subscriptions} from '../src/db/schema/billing.js';
import {historyEntries, orgs} from '../src/db/schema/orgs.js';
import {
  expireSubscriptions,
  recheckSubscriptions,
} from '../src/modules/billing/jobs.js';
import {createStoreClients} from '../src/modules/billing/stores/index.js';
import {buildOrgCreation} from './support/factories.js';
import {createRecord, getSnapshot, listRecords} from './support/requests.js';
import {DAY_MS, setUpStoreServer} from './support/storeServer.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const {appStore, playStore, config, endpoints, setFailingPath} =
  await setUpStoreServer();
const {backend, createOrgFixture} = setUpServer({
  storeClients: createStoreClients(config, endpoints),
  environment: {LOG_LEVEL: 'error'},
});

const submitReceipt = ({org, owner}, {store, receipt}, user = owner) =>
  user.sendRequest('POST', `/orgs/${org.id}/subscription`, {store, receipt});

const getPlan = async ({org, member}) => (await getSnapshot(member, org)).plan;

const listPlanHistory = ({org}) =>
  backend.context.db
    .select({action: historyEntries.action, actorId: historyEntries.actorId})
    .from(historyEntries)
    .where(
      and(
        eq(historyEntries.orgId, org.id),
        like(historyEntries.action, 'plan.%'),
      ),
    )
    .orderBy(historyEntries.id);

const createProFixture = async (storeServer = playStore) => {
  const fixture = await createOrgFixture();
  const purchase = await storeServer.createPurchase(fixture.org);
  assertSuccess(await submitReceipt(fixture, purchase));
  return {...fixture, purchase};
};

/** Sets `column` of the organisation's subscriptions to `dayCount` days ago, then runs both jobs. */
const runJobsAfter = async ({org}, column, dayCount) => {
  await backend.context.db
    .update(subscriptions)
    .set({[column]: new Date(Date.now() - dayCount * DAY_MS)})
    .where(eq(subscriptions.orgId, org.id));
  await recheckSubscriptions(backend.context);
  await expireSubscriptions(backend.context);
};

describe('a receipt', () => {
  it.each([
    ['the App Store', appStore],
    ['Google Play', playStore],
  ])('from %s upgrades the organisation', async (name, storeServer) => {
    expect(await getPlan(await createProFixture(storeServer))).toBe('pro');
  });

  it('notifies connected members', async () => {
    const fixture = await createOrgFixture();
    const {frames} = await fixture.member.connectSocket();

    await submitReceipt(fixture, playStore.createPurchase(fixture.org));

    await expect
      .poll(() => frames)
      .toContainEqual({type: 'org.changed', payload: {orgId: fixture.org.id}});
  });

  it('enters the history once when it is repeated', async () => {
    const fixture = await createProFixture();

    assertSuccess(await submitReceipt(fixture, fixture.purchase));

    expect(await listPlanHistory(fixture)).toEqual([
      {action: 'plan.upgraded', actorId: fixture.owner.id},
    ]);
  });

  it('lets the owner create a second organisation', async () => {
    const {owner} = await createProFixture();

    const response = await owner.sendRequest(
      'POST',
      '/orgs',
      buildOrgCreation(),
    );

    expect(response.status).toBe(200);
  });

  it('is refused from a member', async () => {
    const fixture = await createOrgFixture();
    const purchase = playStore.createPurchase(fixture.org);

    const response = await submitReceipt(fixture, purchase, fixture.member);

    expect(response.body.code).toBe('forbidden');
  });

  it('is neither granted nor acknowledged while pending', async () => {
    const fixture = await createOrgFixture();
    const purchase = playStore.createPurchase(fixture.org, {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      lineItems: [{productId: 'pro_monthly'}],
    });

    const response = await submitReceipt(fixture, purchase);

    expect(response.body.code).toBe('purchase_inactive');
    expect(await getPlan(fixture)).toBe('free');
    expect(purchase.resource.acknowledgementState).toMatch(/PENDING$/);
  });

  it('gets 503 during a store outage', async () => {
    const fixture = await createOrgFixture();
    const purchase = playStore.createPurchase(fixture.org);
    setFailingPath(/./);

    expect(await submitReceipt(fixture, purchase)).toMatchObject({
      status: 503,
      body: {code: 'store_unavailable'},
    });
  });
});

describe('a purchase', () => {
  it('is refused for an organisation that it was not bought for', async () => {
    const {org} = await createOrgFixture();
    const other = await createOrgFixture();

    const response = await submitReceipt(other, playStore.createPurchase(org));

    expect(response.body.code).toBe('purchase_in_use');
  });

  it('moves to exactly one organisation after its own is deleted', async () => {
    const {org, purchase} = await createProFixture(appStore);
    const claimants = [await createOrgFixture(), await createOrgFixture()];
    await backend.context.db.delete(orgs).where(eq(orgs.id, org.id));

    await Promise.all(claimants.map(other => submitReceipt(other, purchase)));

    const plans = await Promise.all(claimants.map(getPlan));
    expect(plans.sort()).toEqual(['free', 'pro']);
  });

  it('leaves its organisation when it is bought again for another', async () => {
    const first = await createProFixture(appStore);
    const second = await createOrgFixture();
    first.purchase.transaction.appAccountToken = second.org.id;

    assertSuccess(await submitReceipt(second, first.purchase));

    expect(await getPlan(first)).toBe('free');
    expect(await getPlan(second)).toBe('pro');
  });

  it('retires the Google Play token that it replaces', async () => {
    const fixture = await createProFixture();
    const replacement = playStore.createPurchase(fixture.org, {
      linkedPurchaseToken: fixture.purchase.receipt,
    });
    assertSuccess(await submitReceipt(fixture, replacement));

    const response = await submitReceipt(fixture, fixture.purchase);

    expect(response.body.code).toBe('purchase_inactive');
    expect(await getPlan(fixture)).toBe('pro');
  });
});

describe('the jobs', () => {
  it('extend a renewed subscription', async () => {
    const fixture = await createProFixture(appStore);
    const renewsAt = new Date(Date.now() + 60 * DAY_MS);
    fixture.purchase.transaction.expiresDate = renewsAt.getTime();

    await runJobsAfter(fixture, 'renewsAt', 2);

    const {body} = await fixture.owner.sendRequest(
      'GET',
      `/orgs/${fixture.org.id}/subscription`,
    );
    expect(body.subscription).toMatchObject({
      status: 'active',
      renewsAt: renewsAt.toISOString(),
    });
  });

  it('return a refunded organisation to free and delete nothing', async () => {
    const fixture = await createProFixture(appStore);
    const {org, member} = fixture;
    const post = await createRecord(org, member);
    fixture.purchase.status = 5;

    await runJobsAfter(fixture, 'checkedAt', 1);

    expect(await getPlan(fixture)).toBe('free');
    expect((await listPlanHistory(fixture)).at(-1)).toEqual({
      action: 'plan.expired',
      actorId: null,
    });
    const {body} = await listRecords(member, org, {type: 'post'});
    expect(body.records).toMatchObject([{id: post.id}]);
  });

  it('restore Pro when a failed payment recovers', async () => {
    const fixture = await createProFixture();
    const {resource} = fixture.purchase;
    resource.subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';
    await runJobsAfter(fixture, 'checkedAt', 1);
    resource.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';

    await runJobsAfter(fixture, 'checkedAt', 1);

    expect((await listPlanHistory(fixture)).map(({action}) => action)).toEqual([
      'plan.upgraded',
      'plan.expired',
      'plan.upgraded',
    ]);
  });

  it.each([
    ['pro', 0.5],
    ['free', 1.5],
  ])(
    'leave the plan %s when the store is down %s days after expiry',
    async (expectedPlan, dayCount) => {
      const fixture = await createProFixture();
      setFailingPath(/./);

      await runJobsAfter(fixture, 'renewsAt', dayCount);

      expect(await getPlan(fixture)).toBe(expectedPlan);
    },
  );

  it('retry a failed acknowledgement', async () => {
    setFailingPath(/acknowledge$/);
    const fixture = await createProFixture();
    setFailingPath(null);

    await runJobsAfter(fixture, 'checkedAt', 1);

    expect(fixture.purchase.resource.acknowledgementState).toMatch(
      /ACKNOWLEDGED$/,
    );
  });
});
