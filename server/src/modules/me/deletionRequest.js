import {and, eq, isNull, not, or, sql} from 'drizzle-orm';
import {deletedUsers, users} from '../../db/schema/accounts.js';
import {ApiError} from '../../errors.js';
import {listOwnedOrgs} from '../orgs/access.js';

const DELETION_DELAY_DAYS = 7;

export const matchDueDeletions = () =>
  sql`(${users.deletionRequestedAt} <= now() - make_interval(days => ${DELETION_DELAY_DAYS}))`;

export const isAccountDeleted = async ({db}, userId) =>
  (await db.$count(deletedUsers, eq(deletedUsers.id, userId))) > 0;

export const assertNoDeletionRequest = user => {
  if (user.deletionRequestedAt) {
    throw new ApiError(
      409,
      'account_deletion_pending',
      `userId ${user.id} has requested account deletion`,
    );
  }
};

/** `confirmedOrgIds` must include every organisation that the user owns. A repeated request keeps the first date. */
export const requestDeletion = async ({db}, userId, confirmedOrgIds) => {
  const ownedOrgs = await listOwnedOrgs(db, userId);
  const unconfirmedOrg = ownedOrgs.find(
    org => !confirmedOrgIds.includes(org.id),
  );
  if (unconfirmedOrg) {
    throw new ApiError(
      409,
      'owned_orgs_unconfirmed',
      `confirmedOrgIds must include orgId ${unconfirmedOrg.id}, which is deleted with the account`,
    );
  }
  const [user] = await db
    .update(users)
    .set({
      deletionRequestedAt: sql`coalesce(${users.deletionRequestedAt}, now())`,
    })
    .where(eq(users.id, userId))
    .returning();
  return user;
};

/** Refused once the deletion is due, because the job may already have removed part of the account. */
export const cancelDeletion = async ({db}, userId) => {
  const [user] = await db
    .update(users)
    .set({deletionRequestedAt: null})
    .where(
      and(
        eq(users.id, userId),
        or(isNull(users.deletionRequestedAt), not(matchDueDeletions())),
      ),
    )
    .returning();
  if (!user) {
    throw new ApiError(
      409,
      'account_deletion_started',
      `deletionRequestedAt of userId ${userId} is over ${DELETION_DELAY_DAYS} days ago`,
    );
  }
  return user;
};
