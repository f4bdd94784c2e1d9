import {and, eq, isNull, or} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import {ApiError} from '../../errors.js';
import {endOtherSessions} from '../auth/sessions.js';
import {runHooks} from '../hooks.js';
import {deleteGrants} from '../keys/grants.js';
import {listOrgs} from '../orgs/snapshot.js';
import {runOrgTransaction} from '../orgs/transaction.js';

/** Insert-only. Repeating the request with the same identity succeeds. */
export const createIdentity = async ({db}, userId, identity) => {
  const isSameIdentity = and(
    eq(users.publicKey, identity.publicKey),
    eq(users.wrappedPrivateKey, identity.wrappedPrivateKey),
  );
  const [user] = await db
    .update(users)
    .set(identity)
    .where(
      and(eq(users.id, userId), or(isNull(users.publicKey), isSameIdentity)),
    )
    .returning();
  if (!user) {
    throw new ApiError(
      409,
      'identity_exists',
      `userId ${userId} already has an identity`,
    );
  }
  return user;
};

/** Replaces the identity. The user keeps their memberships, but holds no key until they redeem an invite. */
export const resetIdentity = async (context, {user, session}, identity) => {
  if (user.publicKey === identity.publicKey) {
    return user;
  }
  await endOtherSessions(context, session);
  for (const org of await listOrgs(context, user.id)) {
    await runOrgTransaction(context, org.id, async transaction => {
      await deleteGrants(transaction, user.id);
      await runHooks('onIdentityReset', transaction, {userId: user.id});
      transaction.notifyOrgChanged();
    });
  }
  const [updatedUser] = await context.db
    .update(users)
    .set(identity)
    .where(eq(users.id, user.id))
    .returning();
  return updatedUser;
};
