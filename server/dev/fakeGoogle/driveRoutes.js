import {randomBytes, randomUUID} from 'node:crypto';
import {
  appendFileSync,
  createReadStream,
  openSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {Hono} from 'hono';
import {HTTPException} from 'hono/http-exception';
import {DRIVE_FILE_SCOPE} from '../../src/google/oauthClient.js';
import {FOLDER_MIME_TYPE} from './fileStore.js';

const CHUNK_MULTIPLE_BYTES = 256 * 1024;

const createDriveException = ({status, reason = 'backendError'}) =>
  new HTTPException(status, {
    res: Response.json(
      {
        error: {
          code: status,
          message: reason,
          errors: [{domain: 'global', reason, message: reason}],
        },
      },
      {status},
    ),
  });

const getOperation = request => {
  if (request.method === 'GET') {
    return request.query('alt') === 'media' ? 'download' : 'read';
  }
  return {DELETE: 'delete', POST: 'write', PUT: 'chunk'}[request.method];
};

const generateFileId = () => randomBytes(24).toString('base64url');

/** Returns the bodies of the parts of a multipart/related request. */
const parseRelatedParts = (contentType, body) => {
  const boundary = contentType.match(/boundary="?([^";]+)/)[1];
  return `\r\n${body.toString('latin1')}`
    .split(`\r\n--${boundary}`)
    .slice(1, -1)
    .map(part =>
      Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4), 'latin1'),
    );
};

/** The subset of the Drive v3 REST API that the server uses. */
export const createDriveRoutes = ({
  fileStore,
  faults,
  grants,
  uploadDirectory,
}) => {
  const uploadsById = new Map();
  const app = new Hono();

  const requireItem = (c, id) => {
    const item = fileStore.findItem(id);
    if (item?.ownerEmail !== c.var.email) {
      throw createDriveException({status: 404, reason: 'notFound'});
    }
    return item;
  };

  const buildItem = (c, {id = generateFileId(), ...metadata}) => {
    if (fileStore.findItem(id)) {
      throw createDriveException({status: 409, reason: 'duplicate'});
    }
    if (metadata.mimeType !== FOLDER_MIME_TYPE) {
      requireItem(c, metadata.parents?.[0]);
    }
    return {...metadata, id, ownerEmail: c.var.email};
  };

  const describeItem = ({id, name, mimeType}) => ({
    kind: 'drive#file',
    id,
    name,
    mimeType,
  });

  const authorizeCall = async (c, next) => {
    const grant = grants.verifyToken(
      c.req.header('authorization')?.replace('Bearer ', ''),
    );
    if (!grant) {
      throw createDriveException({status: 401, reason: 'authError'});
    }
    if (!grant.scope.includes(DRIVE_FILE_SCOPE)) {
      throw createDriveException({
        status: 403,
        reason: 'insufficientPermissions',
      });
    }
    c.set('email', grant.email);
    const failure = await faults.applySwitches(
      grant.email,
      getOperation(c.req),
    );
    if (failure?.barrier) {
      // Hono caches the body, which is unreadable after the caller disconnects.
      await c.req.arrayBuffer();
      await failure.barrier;
    }
    if (!failure?.status || failure.isAfterApply) {
      await next();
    }
    if (failure?.status) {
      throw createDriveException(failure);
    }
  };
  app.use('/drive/*', authorizeCall);
  app.use('/upload/*', authorizeCall);

  app.get('/drive/v3/files/generateIds', c =>
    c.json({
      kind: 'drive#generatedIds',
      space: 'drive',
      ids: Array.from(
        {length: Number(c.req.query('count') ?? 10)},
        generateFileId,
      ),
    }),
  );

  app.post('/drive/v3/files', async c => {
    const folder = buildItem(c, await c.req.json());
    fileStore.saveFolder({...folder, trashed: false});
    return c.json(describeItem(folder));
  });

  app.get('/drive/v3/files/:id', async c => {
    const item = requireItem(c, c.req.param('id'));
    if (item.mimeType === FOLDER_MIME_TYPE) {
      return c.json({...describeItem(item), trashed: item.trashed});
    }
    if (c.req.query('alt') !== 'media') {
      const {trashed} = fileStore.findItem(item.parents[0]);
      return c.json({
        ...describeItem(item),
        trashed,
        md5Checksum: fileStore.computeChecksum(item),
      });
    }
    const filePath = fileStore.getFilePath(item);
    const [start, end] = c.req.header('range')?.match(/\d+/g).map(Number) ?? [];
    if (start >= statSync(filePath).size) {
      throw createDriveException({
        status: 416,
        reason: 'requestedRangeNotSatisfiable',
      });
    }
    // Opened synchronously, so that a concurrent deletion cannot fail the read.
    const fd = openSync(filePath);
    return c.body(
      await buffer(createReadStream(filePath, {fd, start, end})),
      start === undefined ? 200 : 206,
    );
  });

  app.delete('/drive/v3/files/:id', c => {
    fileStore.deleteItem(requireItem(c, c.req.param('id')).id);
    return c.body(null, 204);
  });

  app.post('/upload/drive/v3/files', async c => {
    if (c.req.query('uploadType') === 'resumable') {
      const uploadId = randomUUID();
      uploadsById.set(uploadId, {
        file: buildItem(c, await c.req.json()),
        receivedBytes: 0,
      });
      return c.body(null, 200, {
        Location: `${c.req.url}&upload_id=${uploadId}`,
      });
    }
    const [metadata, content] = parseRelatedParts(
      c.req.header('content-type'),
      Buffer.from(await c.req.arrayBuffer()),
    );
    const file = buildItem(c, JSON.parse(metadata));
    writeFileSync(fileStore.getFilePath(file), content);
    fileStore.registerFile(file);
    return c.json(describeItem(file));
  });

  app.put('/upload/drive/v3/files', async c => {
    const uploadId = c.req.query('upload_id');
    const upload = uploadsById.get(uploadId);
    if (!upload) {
      throw createDriveException({status: 404, reason: 'notFound'});
    }
    const [, start, total] = c.req
      .header('content-range')
      .match(/^bytes (?:(\d+)-\d+|\*)\/(\d+)$/);
    const chunk = Buffer.from(await c.req.arrayBuffer());
    if (chunk.length > 0) {
      const isLastChunk = upload.receivedBytes + chunk.length === Number(total);
      if (
        Number(start) !== upload.receivedBytes ||
        (!isLastChunk && chunk.length % CHUNK_MULTIPLE_BYTES !== 0)
      ) {
        throw createDriveException({status: 400, reason: 'badRequest'});
      }
      const partialPath = path.join(uploadDirectory, uploadId);
      appendFileSync(partialPath, chunk);
      upload.receivedBytes += chunk.length;
      if (isLastChunk) {
        requireItem(c, upload.file.parents[0]);
        renameSync(partialPath, fileStore.getFilePath(upload.file));
        fileStore.registerFile(upload.file);
      }
    }
    if (upload.receivedBytes === Number(total)) {
      return c.json(describeItem(upload.file));
    }
    return c.body(
      null,
      308,
      upload.receivedBytes > 0
        ? {Range: `bytes=0-${upload.receivedBytes - 1}`}
        : {},
    );
  });

  return app;
};
