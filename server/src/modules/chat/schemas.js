import {z} from '@hono/zod-openapi';
import {IdSchema} from '../../http/contract.js';
import {RecordSchema} from '../records/schemas.js';

export const ConversationAddressSchema = z.object({
  orgId: IdSchema,
  conversationId: IdSchema,
});

const ConversationSchema = z
  .object({
    id: IdSchema,
    teamId: IdSchema.nullable(),
    peerId: IdSchema.nullable(),
    isMuted: z.boolean(),
    deliveredSequence: z.int(),
    readSequence: z.int(),
    peerDeliveredSequence: z
      .int()
      .describe('The highest `deliveredSequence` of the other participants'),
    peerReadSequence: z
      .int()
      .describe('The highest `readSequence` of the other participants'),
    unreadSequences: z
      .array(z.int())
      .describe('`createdSequence` of the newest unread messages, at most 100'),
  })
  .openapi('Conversation');

export const ConversationListSchema = z
  .object({
    sequence: z.int().describe('The list reflects every change up to this one'),
    conversations: z.array(ConversationSchema),
    lastMessages: z.array(RecordSchema),
    conversationIdsByPeerId: z
      .record(IdSchema, IdSchema)
      .describe(
        "The id that the user's direct conversation with each member has, or will have",
      ),
    blockedUserIds: z.array(IdSchema),
  })
  .openapi('ConversationList');
