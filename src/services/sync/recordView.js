import {keepsTombstones} from '../../domain/records';

/** Uncommitted records sort after every committed one. */
const UNCOMMITTED_SEQUENCE = 2 ** 50;

const buildTombstoneView = (committed, syncState) =>
  committed && keepsTombstones(committed.type)
    ? {...committed, data: null, isDeleted: true, syncState}
    : null;

/**
 * Overlays a record's outbox `entries` on its `committed` version. Returns what screens show,
 * with `syncState` of `synced`, `pending` or `failed`, or null when the record is not visible.
 */
export const buildRecordView = (committed, entries) => {
  const liveRecord = committed?.isDeleted ? undefined : committed;
  if (entries.length === 0) {
    return liveRecord
      ? {...liveRecord, syncState: 'synced'}
      : buildTombstoneView(committed, 'synced');
  }

  const [firstEntry] = entries;
  const lastEntry = entries.at(-1);
  const syncFields = {
    syncState: firstEntry.errorCode ? 'failed' : 'pending',
    errorCode: firstEntry.errorCode,
  };
  if (!lastEntry.data) {
    return liveRecord && firstEntry.errorCode
      ? {...liveRecord, ...syncFields, isDeletionFailed: true}
      : buildTombstoneView(committed, 'pending');
  }
  return {
    createdSequence: UNCOMMITTED_SEQUENCE + firstEntry.position,
    createdAt: firstEntry.queuedAt,
    ...liveRecord,
    ...syncFields,
    id: lastEntry.id,
    type: lastEntry.type,
    parentId: lastEntry.parentId,
    scopeId: lastEntry.scopeId,
    authorId: lastEntry.authorId,
    effectiveAt: lastEntry.effectiveAt,
    version: lastEntry.expectedVersion + 1,
    updatedAt: lastEntry.queuedAt,
    data: lastEntry.data,
  };
};
