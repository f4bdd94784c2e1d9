import {FixedOffsetZone, Info} from 'luxon';
import {z} from 'zod';
import {LEAVE_TYPES, findLeaveDatesError} from '../leave';

export const MAX_WORK_NOTE_LENGTH = 500;

const MAX_ALLOWANCE_DAY_COUNT = 366;

// A 24-hour shift is an hour longer on the night that the clocks go back.
const MAX_SHIFT_DURATION_MS = 25 * 60 * 60 * 1000;

const instantSchema = z.iso.datetime();
const noteSchema = z.string().trim().max(MAX_WORK_NOTE_LENGTH).default('');
const timeSourceSchema = z.enum(['online', 'offline', 'manual']);

const isKnownZone = zone => Info.normalizeZone(zone).isValid;

/**
 * An object with an IANA `zone`. Saving adds the zone's offset at `instantField`, which replaces the zone
 * on a phone whose time zone database is too old to know that name.
 */
const defineZonedObject = (instantField, shape) =>
  z
    .object({
      ...shape,
      zone: z.string().min(1).max(64),
      utcOffsetMinutes: z.int().min(-1440).max(1440).optional(),
    })
    .refine(
      data => data.utcOffsetMinutes !== undefined || isKnownZone(data.zone),
      'zone must be an IANA name',
    )
    .transform(data => ({
      ...data,
      zone: isKnownZone(data.zone)
        ? data.zone
        : FixedOffsetZone.instance(data.utcOffsetMinutes).name,
      utcOffsetMinutes:
        data.utcOffsetMinutes ??
        Info.normalizeZone(data.zone).offset(Date.parse(data[instantField])),
    }));

const attendanceSchema = defineZonedObject('checkInAt', {
  checkInAt: instantSchema,
  checkInSource: timeSourceSchema,
  checkOutAt: instantSchema.optional(),
  checkOutSource: timeSourceSchema.optional(),
});

const correctedTimesSchema = z.object({
  checkInAt: instantSchema,
  checkOutAt: instantSchema.optional(),
});

const correctionSchema = correctedTimesSchema.extend({
  note: noteSchema,
  previous: correctedTimesSchema.optional(),
});

const leaveRequestSchema = z
  .object({
    type: z.enum(LEAVE_TYPES),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    reason: noteSchema,
  })
  .refine(
    request => !findLeaveDatesError(request),
    'endDate must be on or after startDate, and within a year of it',
  );

const shiftSchema = defineZonedObject('start', {
  start: instantSchema,
  end: instantSchema,
  previous: z.object({start: instantSchema, end: instantSchema}).optional(),
  // The shift's index among those that one action gave to its member.
  batch: z.object({index: z.int().min(0), size: z.int().min(1)}).optional(),
}).refine(({start, end}) => {
  const durationMs = Date.parse(end) - Date.parse(start);
  return durationMs > 0 && durationMs <= MAX_SHIFT_DURATION_MS;
}, 'end must be after start, and within a day of it');

export const orgSettingsSchema = z.object({
  annualLeaveDayCount: z
    .number()
    .min(0)
    .max(MAX_ALLOWANCE_DAY_COUNT)
    .nullable()
    .default(null),
  // ISO weekdays: 1 is Monday.
  workingWeekdays: z
    .array(z.int().min(1).max(7))
    .min(1)
    .default([1, 2, 3, 4, 5]),
});

/** Returns a zod result. Empty text is no allowance, and a decimal comma is accepted. */
export const parseAllowanceText = text =>
  orgSettingsSchema.shape.annualLeaveDayCount.safeParse(
    text.trim() === '' ? null : Number(text.replace(',', '.')),
  );

// `previous` holds the values before a record's latest write, which History shows.
export const WORK_RECORD_TYPES = {
  attendance: {schema: attendanceSchema, uniqueBy: ['authorId', 'effectiveAt']},
  attendance_correction: {schema: correctionSchema, uniqueBy: ['parentId']},
  leave_request: {schema: leaveRequestSchema},
  leave_decision: {
    schema: z.object({
      status: z.enum(['approved', 'rejected']),
      note: noteSchema,
    }),
    uniqueBy: ['parentId'],
  },
  leave_cancellation: {schema: z.object({}), uniqueBy: ['parentId']},
  shift: {schema: shiftSchema},
  org_settings: {
    schema: orgSettingsSchema.extend({previous: orgSettingsSchema.optional()}),
    uniqueBy: [],
  },
};
