import path from 'node:path';
import {eq} from 'drizzle-orm';
import {Hono} from 'hono';
import {cors} from 'hono/cors';
import {historyEntries} from '../src/db/schema/orgs.js';
import {records} from '../src/db/schema/records.js';
import {openJsonFile} from './fakeGoogle/jsonFile.js';

/** Services for the app's dev entry points and the demo seed. */
export const createDevRoutes = ({context, dataDirectory}) => {
  const recoveryKeys = openJsonFile(
    path.join(dataDirectory, 'recovery-keys.json'),
  );
  const app = new Hono().basePath('/dev');
  app.use(cors({origin: context.config.CORS_ORIGINS}));

  // Stands in for a keychain that syncs between a user's phones.
  app.get('/recovery-keys/:userId', c =>
    c.json({recoveryKey: recoveryKeys.get(c.req.param('userId')) ?? null}),
  );
  app.put('/recovery-keys/:userId', async c => {
    recoveryKeys.set(c.req.param('userId'), (await c.req.json()).recoveryKey);
    return c.body(null, 204);
  });

  // Gives seeded records an earlier server timestamp.
  app.put('/records/:id/created-at', async c => {
    const {createdAt, updatedAt = createdAt} = await c.req.json();
    await context.db
      .update(records)
      .set({createdAt: new Date(createdAt), updatedAt: new Date(updatedAt)})
      .where(eq(records.id, c.req.param('id')));
    return c.body(null, 204);
  });

  // Gives a seeded history entry an earlier timestamp.
  app.put('/history-entries/:id/at', async c => {
    const {at} = await c.req.json();
    await context.db
      .update(historyEntries)
      .set({at: new Date(at)})
      .where(eq(historyEntries.id, Number(c.req.param('id'))));
    return c.body(null, 204);
  });

  return app;
};
