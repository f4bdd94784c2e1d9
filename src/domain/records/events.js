import {z} from 'zod';
import {TEMPLATE_DEFAULTS} from '../activities/activityTemplates';
import {mediaItemSchema} from './media';

export const MAX_EVENT_TITLE_LENGTH = 80;
export const MAX_EVENT_LOCATION_LENGTH = 200;
export const MAX_EVENT_DESCRIPTION_LENGTH = 2000;
export const MAX_ACTIVITY_TITLE_LENGTH = 80;

export const RSVP_RESPONSES = ['yes', 'maybe', 'no'];

const timestampSchema = z.iso.datetime({offset: true});

export const eventSchema = z
  .object({
    title: z.string().trim().min(1).max(MAX_EVENT_TITLE_LENGTH),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    location: z.string().trim().max(MAX_EVENT_LOCATION_LENGTH).default(''),
    description: z
      .string()
      .trim()
      .max(MAX_EVENT_DESCRIPTION_LENGTH)
      .default(''),
    coverName: z.string().max(20).optional(),
    activityIds: z.array(z.uuid()).default([]),
    isCancelled: z.boolean().default(false),
  })
  .refine(event => Date.parse(event.endsAt) > Date.parse(event.startsAt), {
    path: ['endsAt'],
    message: 'endsAt must be after startsAt',
  });

const activitySchema = z.object({
  template: z.enum(Object.keys(TEMPLATE_DEFAULTS)),
  title: z.string().trim().min(1).max(MAX_ACTIVITY_TITLE_LENGTH),
  questionCount: z.int().nonnegative(),
  /** Null when the questions have different time limits. */
  timeLimitSec: z.int().positive().nullable(),
});

export const EVENTS_RECORD_TYPES = {
  event: {schema: eventSchema},
  rsvp: {
    schema: z.object({response: z.enum(RSVP_RESPONSES)}),
    uniqueBy: ['parentId', 'authorId'],
  },
  activity: {schema: activitySchema},
  gallery_item: {
    schema: z.object({media: mediaItemSchema}),
    listMedia: item => [item.media],
  },
};
