import {and, eq, exists, ne, sql} from 'drizzle-orm';
import {subscriptions} from '../../db/schema/billing.js';
import {orgs} from '../../db/schema/orgs.js';
import {addHistoryEntry} from '../history/entries.js';
import {runOrgTransaction} from '../orgs/transaction.js';

/** SQL expression: the plan that the subscriptions of the row of `orgs` pay for. */
const selectPaidPlan = db => {
  const hasActiveSubscription = exists(
    db
      .select({orgId: subscriptions.orgId})
      .from(subscriptions)
      .where(
        and(
          eq(subscriptions.orgId, orgs.id),
          eq(subscriptions.status, 'active'),
        ),
      ),
  );
  return sql`(case when ${hasActiveSubscription} then 'pro' else 'free' end)`;
};

/** Sets the organisation's plan from its subscriptions. A change enters the history and reaches every member. */
export const updatePlan = (context, orgId, actorId = null) =>
  runOrgTransaction(context, orgId, async transaction => {
    const paidPlan = selectPaidPlan(transaction.db);
    const [change] = await transaction.db
      .update(orgs)
      .set({plan: paidPlan})
      .where(and(eq(orgs.id, orgId), ne(orgs.plan, paidPlan)))
      .returning({plan: orgs.plan});
    if (change) {
      await addHistoryEntry(
        transaction,
        change.plan === 'pro'
          ? {actorId, action: 'plan.upgraded'}
          : {actorId: null, action: 'plan.expired'},
      );
      transaction.notifyOrgChanged();
    }
  });

export const listOrgsWithStalePlan = db =>
  db
    .select({orgId: orgs.id})
    .from(orgs)
    .where(ne(orgs.plan, selectPaidPlan(db)));
