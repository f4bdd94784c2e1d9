import {eq} from 'drizzle-orm';
import {users} from '../../src/db/schema/accounts.js';

export const findUserRow = async ({context}, user) => {
  const [row] = await context.db
    .select()
    .from(users)
    .where(eq(users.id, user.id));
  return row;
};

export const readRefreshToken = async (backend, user) =>
  backend.context.secrets.decryptText(
    (await findUserRow(backend, user)).encryptedRefreshToken,
  );
