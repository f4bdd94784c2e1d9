import {eq} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import {findRefreshToken} from '../../drive/accessTokens.js';
import {createDriveBusyError} from '../../drive/apiErrors.js';
import {listOwnedOrgs} from '../orgs/access.js';

/** Stores the token, or deletes it when null, then checks the user's organisations. Returns the user's row. */
export const setRefreshToken = async (context, userId, refreshToken) => {
  const {db, secrets, getOwnerDrive, orgStorage} = context;
  const [user] = await db
    .update(users)
    .set({
      encryptedRefreshToken:
        refreshToken && (await secrets.encryptText(refreshToken)),
    })
    .where(eq(users.id, userId))
    .returning();
  getOwnerDrive(userId).clearAccessToken();
  const ownedOrgs = await listOwnedOrgs(db, userId);
  await Promise.allSettled(ownedOrgs.map(orgStorage.checkFolder));
  return user;
};

/** Revokes the grant at Google, deletes the token and disconnects the organisations that the user owns. */
export const revokeDriveAccess = async (context, userId) => {
  const refreshToken = await findRefreshToken(context, userId);
  if (refreshToken) {
    await context.oauth.revokeToken(refreshToken).catch(error => {
      throw createDriveBusyError(error.message);
    });
  }
  return setRefreshToken(context, userId, null);
};
