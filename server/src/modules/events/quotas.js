import {and, eq, gt, not, notExists} from 'drizzle-orm';
import {cancelledEvents} from '../../db/schema/events.js';
import {records} from '../../db/schema/records.js';
import {ApiError} from '../../errors.js';
import {getCancellationChange} from './cancellation.js';

const FREE_UPCOMING_EVENT_LIMIT = 3;
const FREE_ACTIVITY_LIMIT = 5;

const countUpcomingEvents = (db, orgId, now) =>
  db.$count(
    records,
    and(
      eq(records.orgId, orgId),
      eq(records.type, 'event'),
      gt(records.effectiveAt, now),
      not(records.isDeleted),
      notExists(
        db
          .select()
          .from(cancelledEvents)
          .where(eq(cancelledEvents.eventId, records.id)),
      ),
    ),
  );

/**
 * Refuses a write that adds an upcoming event beyond the limit: a creation, a move into the future or a restoration.
 * An event that already counts stays editable, even when a downgrade has left the organisation over the limit.
 */
export const assertEventQuota = async write => {
  const {db, org, record, existing} = write;
  const {wasCancelled, isCancelled} = await getCancellationChange(write);
  const now = new Date();
  const wasUpcoming = existing?.effectiveAt > now && !wasCancelled;
  const isUpcoming = record.effectiveAt > now && !isCancelled;
  if (org.plan === 'pro' || wasUpcoming || !isUpcoming) {
    return;
  }
  const upcomingCount = await countUpcomingEvents(db, org.id, now);
  if (upcomingCount >= FREE_UPCOMING_EVENT_LIMIT) {
    throw new ApiError(
      403,
      'event_limit_reached',
      `orgId ${org.id} has ${upcomingCount} upcoming events, the limit is ${FREE_UPCOMING_EVENT_LIMIT}`,
    );
  }
};

export const assertActivityQuota = async ({db, org, parent, existing}) => {
  if (org.plan === 'pro' || existing) {
    return;
  }
  const activityCount = await db.$count(
    records,
    and(
      eq(records.parentId, parent.id),
      eq(records.type, 'activity'),
      not(records.isDeleted),
    ),
  );
  if (activityCount >= FREE_ACTIVITY_LIMIT) {
    throw new ApiError(
      403,
      'activity_limit_reached',
      `eventId ${parent.id} has ${activityCount} activities, the limit is ${FREE_ACTIVITY_LIMIT}`,
    );
  }
};
