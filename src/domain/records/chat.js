import {z} from 'zod';
import {MAX_MESSAGE_LENGTH} from '../../constants/limits';
import {mediaItemSchema} from './media';

export const MAX_MESSAGE_PHOTO_COUNT = 4;
export const MAX_REPORT_NOTE_LENGTH = 1000;
export const REPORT_REASONS = ['harassment', 'photos', 'spam', 'other'];

const messageSchema = z
  .object({
    body: z.string().trim().max(MAX_MESSAGE_LENGTH),
    media: z.array(mediaItemSchema).max(MAX_MESSAGE_PHOTO_COUNT).default([]),
    replyToId: z.uuid().optional(),
  })
  .refine(
    message => message.body.length > 0 || message.media.length > 0,
    'body or media is required',
  );

const noteBodySchema = z.string().trim().max(MAX_REPORT_NOTE_LENGTH);

const reportNoteSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('reason'),
    reason: z.enum(REPORT_REASONS),
    body: noteBodySchema,
    /** Text that the reported member could still edit or delete, as the reporter's phone held it. */
    excerptsByRecordId: z.record(z.uuid(), z.string()),
  }),
  z.object({kind: z.literal('outcome'), body: noteBodySchema.min(1)}),
]);

export const CHAT_RECORD_TYPES = {
  message: {
    schema: messageSchema,
    listMedia: message => message.media,
    hasScopeParent: true,
    keepsTombstones: true,
    realtimeEvent: 'message.send',
  },
  report_note: {schema: reportNoteSchema, hasScopeParent: true},
};
