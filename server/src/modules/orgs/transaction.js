import {eq, sql} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import PQueue from 'p-queue';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {orgs} from '../../db/schema/orgs.js';
import {createNotMemberError, listMemberIds} from './access.js';

// One holds the lock, and the next already waits for it.
const MAX_CONNECTIONS_PER_ORG = 2;

const lockOrg = definePreparedQuery('lock_org', db =>
  db
    .select()
    .from(orgs)
    .where(eq(orgs.id, sql.placeholder('orgId')))
    .for('no key update'),
);

const updateSequence = definePreparedQuery('update_org_sequence', db =>
  db
    .update(orgs)
    .set({sequence: sql.placeholder('sequence')})
    .where(eq(orgs.id, sql.placeholder('orgId'))),
);

/** Returns `getOrgQueue(orgId)`. Transactions wait there, so that one organisation's lock cannot exhaust the pool. */
export const createOrgQueueProvider = () => {
  const queues = new LRUCache({
    max: 10_000,
    memoMethod: () => new PQueue({concurrency: MAX_CONNECTIONS_PER_ORG}),
  });
  return orgId => queues.memo(orgId);
};

/**
 * Runs `work(transaction)` while holding the lock on the organisation's row. `work` must not call Drive,
 * and must query through `transaction.db` only.
 *
 * `transaction` is `{db, org, allocateSequences, afterCommit, notifyOrgChanged}`.
 */
export const runOrgTransaction = async (context, orgId, work) => {
  const commitCallbacks = [];
  const afterCommit = callback => commitCallbacks.push(callback);

  /** Sends `org.changed` to `userIds`, or to every member. */
  const notifyOrgChanged = userIds =>
    afterCommit(async ({db, hub}) =>
      hub.sendToUsers(
        userIds ?? (await listMemberIds(db, orgId)),
        'org.changed',
        {orgId},
      ),
    );

  const runWithLock = async db => {
    const [org] = await lockOrg(db, {orgId});
    if (!org) {
      throw createNotMemberError(orgId);
    }

    /** Reserves `count` sequence numbers and returns the first. */
    const allocateSequences = async count => {
      org.sequence += count;
      await updateSequence(db, {orgId, sequence: org.sequence});
      return org.sequence - count + 1;
    };

    return work({db, org, allocateSequences, afterCommit, notifyOrgChanged});
  };

  const result = await context
    .getOrgQueue(orgId)
    .add(() => context.db.transaction(runWithLock));

  for (const callback of commitCallbacks) {
    try {
      await callback(context);
    } catch (error) {
      // The change is committed, and phones reach it through their next sync.
      context.logger.warn({err: error, orgId}, 'afterCommit callback failed');
    }
  }
  return result;
};
