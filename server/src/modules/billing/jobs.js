import {and, eq, gt, isNotNull, lte, not, or, sql} from 'drizzle-orm';
import PQueue from 'p-queue';
import {subscriptions} from '../../db/schema/billing.js';
import {processEachRow} from '../../jobs/processEachRow.js';
import {listOrgsWithStalePlan, updatePlan} from './plan.js';
import {matchSubscription} from './purchases.js';
import {recheckSubscription} from './service.js';

const RECHECK_INTERVAL = sql`interval '6 hours'`;
// Covers the stores' retries of a failed payment, and a paused Google Play subscription.
const RECOVERY_PERIOD = sql`interval '100 days'`;
// How long Pro outlasts its paid period while the store gives no answer.
const STORE_OUTAGE_TOLERANCE = sql`interval '24 hours'`;
const MAX_RECHECKS_PER_RUN = 500;
const RECHECK_CONCURRENCY = 4;

const isActive = eq(subscriptions.status, 'active');

const listDueSubscriptions = db =>
  db
    .select()
    .from(subscriptions)
    .where(
      and(
        isNotNull(subscriptions.orgId),
        not(subscriptions.isReplaced),
        gt(subscriptions.renewsAt, sql`now() - ${RECOVERY_PERIOD}`),
        or(
          lte(subscriptions.checkedAt, sql`now() - ${RECHECK_INTERVAL}`),
          and(isActive, lte(subscriptions.renewsAt, sql`now()`)),
        ),
      ),
    )
    .orderBy(subscriptions.checkedAt)
    .limit(MAX_RECHECKS_PER_RUN);

const attemptRecheck = async (context, subscription) => {
  try {
    await recheckSubscription(context, subscription);
  } catch (error) {
    context.logger.warn(
      {err: error, orgId: subscription.orgId},
      'subscription recheck failed',
    );
    // Moves the row to the end of the queue, so that failures cannot starve the other rows.
    await context.db
      .update(subscriptions)
      .set({checkedAt: new Date()})
      .where(matchSubscription(subscription));
  }
};

/** Asks the stores about renewals, refunds and recovered payments. */
export const recheckSubscriptions = async context => {
  const dueSubscriptions = await listDueSubscriptions(context.db);
  await new PQueue({concurrency: RECHECK_CONCURRENCY}).addAll(
    dueSubscriptions.map(
      subscription => () => attemptRecheck(context, subscription),
    ),
  );
};

/** Ends the subscriptions whose renewal no store confirmed, and completes interrupted plan changes. */
export const expireSubscriptions = async context => {
  await context.db
    .update(subscriptions)
    .set({status: 'expired'})
    .where(
      and(
        isActive,
        lte(subscriptions.renewsAt, sql`now() - ${STORE_OUTAGE_TOLERANCE}`),
      ),
    );
  const rows = await listOrgsWithStalePlan(context.db);
  await processEachRow(context.logger, rows, ({orgId}) =>
    updatePlan(context, orgId),
  );
};

export const billingJobs = [
  {
    name: 'recheck_subscriptions',
    schedule: '*/10 * * * *',
    run: recheckSubscriptions,
  },
  {
    name: 'expire_subscriptions',
    schedule: '25 * * * *',
    run: expireSubscriptions,
  },
];
