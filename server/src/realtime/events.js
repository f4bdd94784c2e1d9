import {z} from '@hono/zod-openapi';
import {IdSchema} from '../http/contract.js';
import {MemberSchema} from '../modules/orgs/schemas.js';
import {RecordSchema} from '../modules/records/schemas.js';

const JoinSchema = z
  .object({
    member: MemberSchema,
    memberCount: z.int().describe('Active members, including this one'),
    conversationId: IdSchema.describe(
      "The id of the recipient's direct conversation with this member",
    ),
  })
  .describe('Present when a first-time member is the whole change');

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
    push: z.object({orgId: IdSchema, join: JoinSchema.optional()}),
  },
  {
    type: 'record.changed',
    summary:
      'A record was committed or deleted. A deletion also applies to its descendants',
    push: z.object({orgId: IdSchema, record: RecordSchema}),
  },
];
