import sumBy from 'lodash/sumBy';
import {countMinutes, getDateInZone} from '../calendarDates';
import {findUnsyncedRecord} from '../syncState';
import {indexByParentId} from './collections';

// An entry that is open for longer, on a later date, is a forgotten check-out rather than overnight work.
const MAX_OVERNIGHT_MINUTE_COUNT = 16 * 60;
// Covers the drive's queue when a whole organisation checks in at once.
const MAX_DELIVERY_DELAY_MS = 5 * 60_000;

const isNearServerTime = (instant, serverInstant) =>
  Math.abs(Date.parse(instant) - Date.parse(serverInstant)) <=
  MAX_DELIVERY_DELAY_MS;

/** Returns undefined for an online time that the server's timestamp confirms. */
const getTimeFlag = (source, isConfirmed) => {
  if (source !== 'online') {
    return source ?? 'unconfirmed';
  }
  return isConfirmed ? undefined : 'unconfirmed';
};

/** The server cannot read the times, so every reader compares them with the record's server timestamps. */
const listFlags = ({data, createdAt, updatedAt}, correction, date) => {
  const checkInFlag = correction
    ? 'corrected'
    : getTimeFlag(
        data.checkInSource,
        isNearServerTime(data.checkInAt, createdAt) &&
          getDateInZone(data.checkInAt, data.zone) === date,
      );
  const checkOutFlag =
    data.checkOutAt &&
    !correction?.data.checkOutAt &&
    getTimeFlag(
      data.checkOutSource,
      isNearServerTime(data.checkOutAt, updatedAt),
    );
  return [...new Set([checkInFlag, checkOutFlag].filter(Boolean))];
};

const toAttendanceEntry = (record, child) => {
  // An older child belongs to a deleted entry with the same id, and its tombstone has not arrived yet.
  const correction =
    child?.createdSequence > record.createdSequence ? child : undefined;
  const date = getDateInZone(record.effectiveAt, 'utc');
  const checkInAt = correction?.data.checkInAt ?? record.data.checkInAt;
  const checkOutAt = correction?.data.checkOutAt ?? record.data.checkOutAt;
  return {
    id: record.id,
    userId: record.authorId,
    date,
    zone: record.data.zone,
    checkInAt,
    checkOutAt,
    minuteCount: checkOutAt ? countMinutes(checkInAt, checkOutAt) : 0,
    flags: listFlags(record, correction, date),
    record,
    correction,
    unsyncedRecord: findUnsyncedRecord([record, correction]),
  };
};

// Zone conversions are slow, and an admin's list is joined again for every check-in that arrives.
const entriesByRecord = new WeakMap();

const getCachedEntry = (record, child) => {
  const entry = entriesByRecord.get(record);
  if (!entry || entry.correction !== child) {
    entriesByRecord.set(record, toAttendanceEntry(record, child));
  }
  return entriesByRecord.get(record);
};

/** Applies admins' corrections to attendance records. Returns entries ordered by check-in. */
export const joinAttendanceRecords = (records, corrections) => {
  const correctionsByEntryId = indexByParentId(corrections);
  return records
    .map(record => getCachedEntry(record, correctionsByEntryId.get(record.id)))
    .sort(
      (first, second) =>
        Date.parse(first.checkInAt) - Date.parse(second.checkInAt),
    );
};

/** Returns `complete`, `open` or `missingCheckOut`. */
export const getEntryState = (entry, nowMs) => {
  if (entry.checkOutAt) {
    return 'complete';
  }
  const isOpen =
    countMinutes(entry.checkInAt, nowMs) <= MAX_OVERNIGHT_MINUTE_COUNT ||
    getDateInZone(nowMs, entry.zone) === entry.date;
  return isOpen ? 'open' : 'missingCheckOut';
};

/** Returns one member's open entry, or else their entry for `today`. Without either, they can check in. */
export const findCurrentEntry = (entries, {nowMs, today}) =>
  entries.findLast(entry => getEntryState(entry, nowMs) === 'open') ??
  entries.find(entry => entry.date === today);

export const sumMinutes = items => sumBy(items, 'minuteCount');
