import {DateTime} from 'luxon';

export const DELETION_DELAY_DAYS = 7;

/** Returns the ISO time from which the server deletes the account. */
export const getDeletionTime = deletionRequestedAt =>
  DateTime.fromISO(deletionRequestedAt, {zone: 'utc'})
    .plus({days: DELETION_DELAY_DAYS})
    .toISO();
