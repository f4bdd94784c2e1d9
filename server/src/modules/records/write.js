import {
  commitUpload,
  scheduleFileDeletion,
} from '../../drive/unreferencedFiles.js';
import {invalidateArchives} from '../archives/invalidation.js';
import {addHistoryEntry} from '../history/entries.js';
import {attachMedia, detachOtherMedia} from '../media/attachments.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {authorizeWrite, deriveRecordId} from './authorization.js';
import {saveIndexRow} from './indexRows.js';
import {getRecord} from './read.js';
import {serializeRecord} from './schemas.js';
import {getPolicy, publishRecord} from './visibility.js';

/** Expands a `ProfileWrite` into the input of a record write. */
export const toProfileInput = (orgId, userId, profile) => {
  const routing = {
    type: 'member_profile',
    parentId: null,
    authorId: userId,
    effectiveAt: null,
  };
  return {
    ...profile,
    ...routing,
    id: deriveRecordId(orgId, routing),
    expectedVersion: 0,
    mediaRefs: [],
    attributes: {},
  };
};

/** Authorizes the write under the organisation's lock and indexes `file`. Returns the row, or null for a repeated mutation. */
export const commitWrite = async (transaction, userId, input, file) => {
  const write = await authorizeWrite(
    transaction.db,
    transaction.org.id,
    userId,
    input,
  );
  if (write.isRepeated) {
    return null;
  }
  const policy = getPolicy(input.type);
  await commitUpload(transaction.db, file.driveFileId);
  const row = await saveIndexRow(transaction, write, input, file);
  await attachMedia(transaction, row.id, input.mediaRefs);
  if (write.existing) {
    await invalidateArchives(transaction, [write.existing]);
    await detachOtherMedia(transaction, row.id, input.mediaRefs);
    await scheduleFileDeletion(transaction, [write.existing.driveFileId]);
  }
  if (policy.isLogged) {
    const action = `${row.type}.${write.existing ? 'updated' : 'created'}`;
    await addHistoryEntry(transaction, {
      actorId: userId,
      action,
      targetRef: row.id,
      details: {version: row.version},
    });
  }
  await policy.onWrite?.(transaction, {...write, row});
  publishRecord(transaction, row, input.envelope);
  return row;
};

/** Creates or updates a record: authorize, write the drive file, then commit the index row. */
export const writeRecord = async (context, {orgId, userId, input}) => {
  const write = await authorizeWrite(context.db, orgId, userId, input);
  if (write.isRepeated) {
    return getRecord(context, write, input.id);
  }
  context.orgStorage.monitorFolder(write.org);
  const file = await context.recordFiles.writeFile(
    write.org,
    input.envelope,
    getPolicy(input.type).writePriority,
  );

  let row = null;
  try {
    row = await runOrgTransaction(context, orgId, transaction =>
      commitWrite(transaction, userId, input, file),
    );
  } finally {
    if (!row) {
      await context.fileCleaner.deleteNow(file.driveFileId);
    }
  }
  return row
    ? serializeRecord(row, input.envelope)
    : getRecord(context, write, input.id);
};
