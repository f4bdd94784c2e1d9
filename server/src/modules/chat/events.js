import {z} from '@hono/zod-openapi';
import {IdSchema, TimestampSchema} from '../../http/contract.js';
import {
  EnvelopeSchema,
  RecordSchema,
  RecordWriteSchema,
} from '../records/schemas.js';
import {writeRecord} from '../records/write.js';
import {advanceSequence} from './receipts.js';
import {sendMessage} from './relay.js';
import {ConversationAddressSchema} from './schemas.js';
import {relayTyping} from './typing.js';

const MessageAddressSchema = ConversationAddressSchema.extend({
  recordId: IdSchema,
});
const ReceiptSchema = ConversationAddressSchema.extend({
  sequence: z.int().min(0).describe('`createdSequence` of the newest message'),
});

const defineWriteEvent = (recordType, performWrite) => ({
  request: z.object({
    orgId: IdSchema,
    recordId: IdSchema,
    write: RecordWriteSchema.extend({type: z.literal(recordType)}),
  }),
  response: RecordSchema,
  handle: (context, {userId, payload: {orgId, recordId, write}}) =>
    performWrite(context, {orgId, userId, input: {...write, id: recordId}}),
});

const defineReceiptEvent = (type, columnName, {isEchoed}) => ({
  type,
  request: ReceiptSchema,
  push: ReceiptSchema.extend({userId: IdSchema}),
  handle: async ({db, hub}, {userId, payload}) => {
    const receipt = {...payload, userId};
    const authorIds = await advanceSequence(db, receipt, columnName);
    hub.sendToUsers(
      isEchoed ? [...authorIds, userId] : authorIds,
      type,
      receipt,
    );
  },
});

export const chatEvents = [
  {
    ...defineWriteEvent('message', sendMessage),
    type: 'message.send',
    summary:
      'Create or edit a message. A new one is pushed to its recipients before it is committed',
    push: MessageAddressSchema.extend({
      authorId: IdSchema,
      keyId: IdSchema,
      envelope: EnvelopeSchema,
      createdAt: TimestampSchema,
    }),
  },
  {
    type: 'message.retracted',
    summary: 'A message pushed by `message.send` was not committed',
    push: MessageAddressSchema,
  },
  {
    ...defineReceiptEvent('message.delivered', 'deliveredSequence', {
      isEchoed: false,
    }),
    summary: "The messages up to `sequence` reached a participant's phone",
  },
  {
    ...defineReceiptEvent('message.read', 'readSequence', {isEchoed: true}),
    summary:
      "A participant read the messages up to `sequence`. The reader's own phones also receive it",
  },
  {
    ...defineWriteEvent('reaction', writeRecord),
    type: 'reaction.add',
    summary: "Set the user's reaction to a record",
  },
  {
    type: 'conversation.typing',
    summary: 'A participant is typing',
    request: ConversationAddressSchema,
    push: ConversationAddressSchema.extend({userId: IdSchema}),
    handle: relayTyping,
  },
  {
    type: 'conversations.changed',
    summary: 'The user muted, unmuted, blocked or unblocked on some phone',
    push: z.object({orgId: IdSchema}),
  },
];
