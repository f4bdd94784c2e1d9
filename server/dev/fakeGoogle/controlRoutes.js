import {readFile} from 'node:fs/promises';
import {Hono} from 'hono';

/** HTTP access to the fake's switches, for Playwright and for manual testing. */
export const createControlRoutes = ({fileStore, faults, grants}) => {
  const app = new Hono().basePath('/control');

  app.patch('/accounts/:email', async c => {
    faults.setSwitches(c.req.param('email'), await c.req.json());
    return c.body(null, 204);
  });

  // Reports disagree on whether an app sees its old files after a new grant, so both outcomes are available.
  app.post('/accounts/:email/revocation', c => {
    const email = c.req.param('email');
    grants.revokeAccess(email);
    if (c.req.query('forgetFiles') === 'true') {
      fileStore
        .listFolders(email)
        .forEach(folder =>
          fileStore.updateFolder(folder.id, {ownerEmail: null}),
        );
    }
    return c.body(null, 204);
  });

  app.get('/accounts/:email/folders', c =>
    c.json(
      fileStore.listFolders(c.req.param('email')).map(folder => ({
        ...folder,
        fileIds: fileStore.listFiles(folder.id).map(file => file.id),
      })),
    ),
  );

  app.get('/files/:id', async c =>
    c.body(
      await readFile(
        fileStore.getFilePath(fileStore.findItem(c.req.param('id'))),
      ),
    ),
  );

  app.patch('/folders/:id', async c => {
    fileStore.updateFolder(c.req.param('id'), await c.req.json());
    return c.body(null, 204);
  });

  app.delete('/folders/:id', c => {
    fileStore.deleteItem(c.req.param('id'));
    return c.body(null, 204);
  });

  return app;
};
