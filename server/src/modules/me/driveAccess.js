import {eq} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import {orgs} from '../../db/schema/orgs.js';
import {ApiError} from '../../errors.js';

const RETRY_AFTER_SEC = 5;

export const listOwnedOrgs = (db, userId) =>
  db.select().from(orgs).where(eq(orgs.ownerId, userId));

const revokeRefreshToken = async ({oauth, secrets}, encryptedRefreshToken) => {
  const refreshToken = await secrets.decryptText(encryptedRefreshToken);
  try {
    await oauth.revokeToken(refreshToken);
  } catch (error) {
    throw new ApiError(503, 'drive_busy', error.message, {
      retryAfterSec: RETRY_AFTER_SEC,
    });
  }
};

/** Revokes the grant at Google, deletes the token and disconnects the organisations that the user owns. */
export const revokeDriveAccess = async (context, user) => {
  const {db, getOwnerDrive, orgStorage} = context;
  if (user.encryptedRefreshToken) {
    await revokeRefreshToken(context, user.encryptedRefreshToken);
  }
  const [updatedUser] = await db
    .update(users)
    .set({encryptedRefreshToken: null})
    .where(eq(users.id, user.id))
    .returning();
  getOwnerDrive(user.id).clearAccessToken();
  const ownedOrgs = await listOwnedOrgs(db, user.id);
  await Promise.allSettled(ownedOrgs.map(orgStorage.checkFolder));
  return updatedUser;
};
