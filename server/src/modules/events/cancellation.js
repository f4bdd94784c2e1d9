import {eq} from 'drizzle-orm';
import {cancelledEvents} from '../../db/schema/events.js';
import {createInvalidRequestError} from '../../errors.js';

/** Returns the event's state before and after the write. Without `attributes.isCancelled` the state is unchanged. */
export const getCancellationChange = async ({db, record, attributes}) => {
  const wasCancelled =
    (await db.$count(cancelledEvents, eq(cancelledEvents.eventId, record.id))) >
    0;
  const {isCancelled = wasCancelled} = attributes;
  if (typeof isCancelled !== 'boolean') {
    throw createInvalidRequestError(
      `attributes.isCancelled must be a boolean, received ${isCancelled}`,
    );
  }
  return {wasCancelled, isCancelled};
};

export const setEventCancelled = (db, eventId, isCancelled) =>
  isCancelled
    ? db.insert(cancelledEvents).values({eventId})
    : db.delete(cancelledEvents).where(eq(cancelledEvents.eventId, eventId));
