export const SEQUENCES_PER_ARCHIVE = 256;
// Larger records are left out, which bounds an archive at 4 MiB.
const MAX_ARCHIVED_RECORD_BYTES = 16 * 1024;

export const getRangeIndex = sequence =>
  Math.floor((sequence - 1) / SEQUENCES_PER_ARCHIVE);

export const isArchivable = row =>
  !row.isDeleted && row.byteLength <= MAX_ARCHIVED_RECORD_BYTES;

/** One record file a line. Sorting orders them by their random IVs, so the archive does not reveal the commit order. */
export const encodeArchive = envelopes =>
  Buffer.from(
    envelopes
      .map(envelope => JSON.stringify(envelope))
      .sort()
      .join('\n'),
  );

export const decodeArchive = content => content.toString().split('\n');
