import {eq} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import {users} from '../db/schema/accounts.js';
import {isClientRejected} from '../google/oauthClient.js';
import {DriveError} from './driveError.js';

// Google's access tokens last 60 minutes.
const ACCESS_TOKEN_TTL_MS = 50 * 60_000;

const getErrorKind = oauthError => {
  if (isClientRejected(oauthError)) {
    return 'misconfigured';
  }
  return oauthError.code === 'invalid_grant' ? 'access_revoked' : 'unavailable';
};

export const findRefreshToken = async ({db, secrets}, userId) => {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return (
    user?.encryptedRefreshToken &&
    secrets.decryptText(user.encryptedRefreshToken)
  );
};

/** Returns a cache whose `fetch(ownerId)` resolves to a Drive access token. */
export const createAccessTokenCache = ({db, oauth, secrets}) =>
  new LRUCache({
    max: 10_000,
    ttl: ACCESS_TOKEN_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: async ownerId => {
      const refreshToken = await findRefreshToken({db, secrets}, ownerId);
      if (!refreshToken) {
        throw new DriveError(
          'access_revoked',
          `ownerId ${ownerId} has no refresh token`,
        );
      }
      try {
        return await oauth.refreshAccessToken(refreshToken);
      } catch (error) {
        throw new DriveError(getErrorKind(error), error.message);
      }
    },
  });
