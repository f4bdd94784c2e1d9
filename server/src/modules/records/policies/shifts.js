import {desc, eq} from 'drizzle-orm';
import {historyEntries} from '../../../db/schema/orgs.js';
import {isAdmin, matchAllMembers} from './rules.js';
import {isAdminForActiveMember, logWorkChange} from './workRules.js';

const BATCH_WINDOW_MS = 10 * 60_000;

/** Returns the latest history entry, if it is the same admin's recent addition to the same team. */
const findOpenBatch = async ({db, org}, row) => {
  const [entry] = await db
    .select()
    .from(historyEntries)
    .where(eq(historyEntries.orgId, org.id))
    .orderBy(desc(historyEntries.id))
    .limit(1);
  const isOpenBatch =
    entry?.action === 'shift.created' &&
    entry.actorId === row.updatedBy &&
    entry.details.teamId === row.parentId &&
    Date.now() - entry.at < BATCH_WINDOW_MS;
  return isOpenBatch ? entry : undefined;
};

const extendBatch = ({db}, {id, details}, row) =>
  db
    .update(historyEntries)
    .set({
      details: {
        ...details,
        shiftCount: details.shiftCount + 1,
        userIds: [...new Set([...details.userIds, row.authorId])],
      },
    })
    .where(eq(historyEntries.id, id));

/** Consecutive additions share one entry, so that copying a week does not add one per shift. */
const logShiftWrite = async (transaction, write) => {
  const {existing, row} = write;
  const batch = !existing && (await findOpenBatch(transaction, row));
  if (batch) {
    await extendBatch(transaction, batch, row);
    return;
  }
  await logWorkChange(transaction, write, {
    action: existing ? 'shift.updated' : 'shift.created',
    targetRef: row.id,
    details: {teamId: row.parentId, version: row.version, shiftCount: 1},
  });
};

export const SHIFT_POLICIES = {
  shift: {
    readers: matchAllMembers,
    canCreate: isAdminForActiveMember,
    canUpdate: isAdmin,
    canDelete: isAdmin,
    parentTypes: ['team'],
    requiresEffectiveAt: true,
    onWrite: logShiftWrite,
    isDeletionLogged: true,
  },
};
