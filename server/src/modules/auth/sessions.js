import {and, eq, gt, ne, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {sessions, users} from '../../db/schema/accounts.js';
import {DAY_MS} from '../../durations.js';
import {ApiError} from '../../errors.js';
import {computeSha256, generateToken} from '../../secrets.js';

const IDLE_TIMEOUT_MS = 60 * DAY_MS;

const computeExpiry = () => new Date(Date.now() + IDLE_TIMEOUT_MS);

export const createSession = async (db, userId) => {
  const token = generateToken();
  await db.insert(sessions).values({
    userId,
    tokenHash: computeSha256(token),
    expiresAt: computeExpiry(),
  });
  return token;
};

const selectSession = definePreparedQuery('select_session', db =>
  db
    .select({user: users, session: sessions})
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    ),
);

/** Returns `{user, session}` and extends the session, at most once a day. */
export const authenticateToken = async (db, token = '') => {
  const [row] = await selectSession(db, {
    tokenHash: computeSha256(token),
    now: new Date(),
  });
  if (!row) {
    throw new ApiError(
      401,
      'unauthorized',
      'Bearer token is missing, invalid or expired',
    );
  }
  const expiresAt = computeExpiry();
  if (expiresAt - row.session.expiresAt > DAY_MS) {
    await db
      .update(sessions)
      .set({expiresAt})
      .where(eq(sessions.id, row.session.id));
    return {user: row.user, session: {...row.session, expiresAt}};
  }
  return row;
};

const deleteSessions = async ({db, hub}, userId, condition) => {
  const rows = await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), condition))
    .returning({id: sessions.id});
  hub.closeSessions(
    userId,
    rows.map(row => row.id),
  );
};

export const endSession = (context, session) =>
  deleteSessions(context, session.userId, eq(sessions.id, session.id));

export const endOtherSessions = (context, session) =>
  deleteSessions(context, session.userId, ne(sessions.id, session.id));

export const endAllSessions = (context, userId) =>
  deleteSessions(context, userId);
