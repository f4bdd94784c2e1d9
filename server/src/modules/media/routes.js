import {z} from '@hono/zod-openapi';
import {IdSchema, createRouter, defineRoute} from '../../http/contract.js';
import {readFilePart} from './multipart.js';
import {openMedia, uploadMedia} from './service.js';

const BINARY_SCHEMA = {type: 'string', format: 'binary'};

export const mediaRouter = createRouter();

mediaRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload one encrypted file',
    query: z.object({
      orgId: IdSchema,
      mediaRef: IdSchema,
      byteLength: z.coerce.number().int().min(1),
    }),
    // Declared without zod, because validation would buffer the whole body.
    requestBody: {
      required: true,
      content: {
        'multipart/form-data': {
          schema: {
            type: 'object',
            properties: {file: BINARY_SCHEMA},
            required: ['file'],
          },
        },
      },
    },
    response: z.object({mediaRef: IdSchema}).openapi('MediaUpload'),
  }),
  async c => {
    const query = c.req.valid('query');
    await uploadMedia(c.var.context, c.var.user.id, {
      ...query,
      stream: readFilePart(c.req.raw, query.byteLength),
    });
    return c.json({mediaRef: query.mediaRef});
  },
);

mediaRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/media/{mediaRef}',
    summary: 'Download one encrypted file',
    params: z.object({mediaRef: IdSchema}),
    responses: {
      200: {
        description: 'Ciphertext',
        content: {'application/octet-stream': {schema: BINARY_SCHEMA}},
      },
    },
  }),
  async c => {
    const {byteLength, chunks} = await openMedia(
      c.var.context,
      c.var.user.id,
      c.req.valid('param').mediaRef,
    );
    return c.body(ReadableStream.from(chunks), 200, {
      'Content-Type': 'application/octet-stream',
      'Content-Length': String(byteLength),
    });
  },
);
