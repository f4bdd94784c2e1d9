import {z} from '@hono/zod-openapi';
import {IdSchema} from '../http/contract.js';
import {RecordSchema} from '../modules/records/schemas.js';

/**
 * An event is `{type, summary}` plus one or both of:
 *
 * - `request`, `handle(context, {userId, payload})` and optionally `response`: the client sends it,
 *   and the value that `handle` returns is the payload of the `ack` frame.
 * - `push`: the server sends it.
 *
 * `request`, `response` and `push` are zod schemas, published in the OpenAPI document.
 */
export const coreEvents = [
  {
    type: 'ping',
    summary: 'Heartbeat and clock sample',
    request: z.object({}),
    response: z.object({serverTimeMs: z.int()}),
    handle: () => ({serverTimeMs: Date.now()}),
  },
  {
    type: 'org.changed',
    summary: "The organisation's snapshot is out of date",
    push: z.object({orgId: IdSchema}),
  },
  {
    type: 'record.changed',
    summary:
      'A record was committed or deleted. A deletion also applies to its descendants',
    push: z.object({orgId: IdSchema, record: RecordSchema}),
  },
];
