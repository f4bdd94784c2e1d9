import {eq} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import {users} from '../db/schema/accounts.js';
import {DriveError} from './driveError.js';

// Google's access tokens last 60 minutes.
const ACCESS_TOKEN_TTL_MS = 50 * 60_000;

const KIND_BY_OAUTH_ERROR = {
  invalid_grant: 'access_revoked',
  invalid_client: 'misconfigured',
  deleted_client: 'misconfigured',
};

/** Returns a cache whose `fetch(ownerId)` resolves to a Drive access token. */
export const createAccessTokenCache = ({db, oauth, secrets}) =>
  new LRUCache({
    max: 10_000,
    ttl: ACCESS_TOKEN_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: async ownerId => {
      const [owner] = await db
        .select()
        .from(users)
        .where(eq(users.id, ownerId));
      if (!owner?.encryptedRefreshToken) {
        throw new DriveError(
          'access_revoked',
          `ownerId ${ownerId} has no refresh token`,
        );
      }
      const refreshToken = await secrets.decryptText(
        owner.encryptedRefreshToken,
      );
      try {
        return await oauth.refreshAccessToken(refreshToken);
      } catch (error) {
        throw new DriveError(
          KIND_BY_OAUTH_ERROR[error.code] ?? 'unavailable',
          error.message,
        );
      }
    },
  });
