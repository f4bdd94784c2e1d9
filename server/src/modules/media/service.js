import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {and, eq} from 'drizzle-orm';
import {media, records} from '../../db/schema/records.js';
import {commitUpload, reserveUpload} from '../../drive/unreferencedFiles.js';
import {ApiError, createNotFoundError} from '../../errors.js';
import {MAX_MEDIA_BYTES} from '../../limits.js';
import {
  assertConnected,
  assertNotPaused,
  findMember,
  requireMember,
} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {matchReadableMedia} from '../records/visibility.js';

/** Streams ciphertext to the drive. Idempotent on `mediaRef`. */
export const uploadMedia = async (
  context,
  userId,
  {orgId, mediaRef, byteLength, stream},
) => {
  if (byteLength > MAX_MEDIA_BYTES) {
    throw new ApiError(
      413,
      'media_too_large',
      `byteLength must be at most ${MAX_MEDIA_BYTES}, received ${byteLength}`,
    );
  }
  const {org, member} = await requireMember(context.db, orgId, userId);
  assertConnected(org);
  assertNotPaused({org, member});
  if ((await context.db.$count(media, eq(media.id, mediaRef))) > 0) {
    // An earlier answer would close the connection while the phone is still sending.
    await finished(Readable.from(stream).resume());
    return;
  }

  const driveFileId = await context.orgStorage.writeToDrive(
    org,
    async drive => {
      const fileId = await reserveUpload(context, org.ownerId);
      await drive.uploadStream({
        fileId,
        folderId: org.driveFolderId,
        stream,
        byteLength,
      });
      return fileId;
    },
  );
  await runOrgTransaction(context, orgId, async ({db}) => {
    const {rowCount} = await db
      .insert(media)
      .values({
        id: mediaRef,
        orgId,
        uploaderId: userId,
        driveFileId,
        byteLength,
      })
      .onConflictDoNothing();
    if (rowCount > 0) {
      await commitUpload(db, driveFileId);
    }
  });
};

const canReadMedia = async (db, member, row) =>
  row.recordId
    ? (await db.$count(
        records,
        and(eq(records.id, row.recordId), matchReadableMedia(member)),
      )) > 0
    : row.uploaderId === member.userId;

/** Returns `{byteLength, chunks}`. The first chunk is fetched eagerly, so that a drive failure becomes an error status. */
export const openMedia = async (
  {db, orgStorage, getOwnerDrive},
  userId,
  mediaRef,
) => {
  const [row] = await db.select().from(media).where(eq(media.id, mediaRef));
  const access = row && (await findMember(db, row.orgId, userId));
  if (!access || !(await canReadMedia(db, access.member, row))) {
    throw createNotFoundError('mediaRef', mediaRef);
  }
  assertConnected(access.org);
  const remainingChunks = getOwnerDrive(access.org.ownerId).downloadChunks(
    row.driveFileId,
    row.byteLength,
  );
  const {value: firstChunk} = await orgStorage.callDrive(access.org, () =>
    remainingChunks.next(),
  );

  async function* readChunks() {
    yield firstChunk;
    yield* remainingChunks;
  }
  return {byteLength: row.byteLength, chunks: readChunks()};
};
