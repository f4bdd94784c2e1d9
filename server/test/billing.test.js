import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {orgs} from '../src/db/schema/orgs.js';
import {deleteOrg, recreateOrg} from './support/adminRequests.js';
import {
  getPlan,
  listPlanHistory,
  setUpBilling,
  submitReceipt,
} from './support/billing.js';
import {buildOrgCreation} from './support/factories.js';
import {getSnapshot} from './support/requests.js';
import {assertSuccess} from './support/testServer.js';

const {
  appStore,
  playStore,
  setFailingPath,
  backend,
  createOrgFixture,
  createProFixture,
  grantDriveAccess,
} = await setUpBilling();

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

  it('follows an organisation that is recreated', async () => {
    const fixture = await createProFixture();
    const creation = buildOrgCreation();

    assertSuccess(await recreateOrg(fixture, creation));

    expect((await getSnapshot(fixture.owner, creation)).plan).toBe('pro');
  });

  it("cannot be taken by a former member who reuses its deleted organisation's id", async () => {
    const fixture = await createProFixture();
    const successor = await createOrgFixture();
    assertSuccess(await deleteOrg(fixture));
    await grantDriveAccess(fixture.member);

    await fixture.member.sendRequest(
      'POST',
      '/orgs',
      buildOrgCreation(fixture.org.id),
    );

    expect((await submitReceipt(successor, fixture.purchase)).status).toBe(200);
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
