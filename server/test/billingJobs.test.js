import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {subscriptions} from '../src/db/schema/billing.js';
import {DAY_MS} from '../src/durations.js';
import {
  expireSubscriptions,
  recheckSubscriptions,
} from '../src/modules/billing/jobs.js';
import {getPlan, listPlanHistory, setUpBilling} from './support/billing.js';
import {failRowChanges} from './support/database.js';
import {createRecord, listRecords} from './support/requests.js';
import {APP_STORE_STATUS} from './support/storeServer.js';

const {appStore, setFailingPath, backend, createProFixture, createOrgFixture} =
  await setUpBilling();

/** Sets `column` of the organisation's subscriptions to `dayCount` days ago, then runs both jobs. */
const runJobsAfter = async ({org}, column, dayCount) => {
  await backend.context.db
    .update(subscriptions)
    .set({[column]: new Date(Date.now() - dayCount * DAY_MS)})
    .where(eq(subscriptions.orgId, org.id));
  await recheckSubscriptions(backend.context);
  await expireSubscriptions(backend.context);
};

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

  it('return a refunded organisation to free', async () => {
    const fixture = await createProFixture(appStore);
    fixture.purchase.status = APP_STORE_STATUS.revoked;

    await runJobsAfter(fixture, 'checkedAt', 1);

    expect(await getPlan(fixture)).toBe('free');
    expect((await listPlanHistory(fixture)).at(-1)).toEqual({
      action: 'plan.expired',
      actorId: null,
    });
  });

  it('delete no record on a downgrade', async () => {
    const fixture = await createProFixture(appStore);
    const {org, member} = fixture;
    const post = await createRecord(org, member);
    fixture.purchase.status = APP_STORE_STATUS.revoked;

    await runJobsAfter(fixture, 'checkedAt', 1);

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

  it("update the other plans when one organisation's update fails", async () => {
    const failing = await createOrgFixture({plan: 'pro'});
    const other = await createOrgFixture({plan: 'pro'});
    await failRowChanges(backend, {
      tableName: 'orgs',
      operation: 'update',
      condition: `old.id = '${failing.org.id}'`,
    });

    await expireSubscriptions(backend.context);

    expect(await getPlan(other)).toBe('free');
  });
});
