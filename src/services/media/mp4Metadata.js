import {AppError} from '../../domain/appError';
import {decodeUtf8, encodeUtf8} from '../crypto/encoding';

// An MP4 file is a tree of boxes. A box starts with its 32-bit size and its four-character type.
const HEADER_BYTES = 8;
const EXTENDED_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IN_EXTENDED_HEADER = 1;
const CONTAINER_TYPES = ['moov', 'trak'];
// Coordinates are stored in user data (Android), QuickTime metadata (iOS) or an XMP extension.
const METADATA_TYPES = ['udta', 'meta', 'uuid'];

const readBox = async (files, path, start, parentEnd) => {
  const header = new Uint8Array(EXTENDED_HEADER_BYTES);
  header.set(
    await files.readRange(
      path,
      start,
      Math.min(header.length, parentEnd - start),
    ),
  );
  const view = new DataView(header.buffer);
  let size = view.getUint32(0);
  if (size === SIZE_TO_END) {
    size = parentEnd - start;
  } else if (size === SIZE_IN_EXTENDED_HEADER) {
    size = Number(view.getBigUint64(HEADER_BYTES));
  }
  if (size < HEADER_BYTES || start + size > parentEnd) {
    throw new AppError(
      'media_unsupported',
      `The MP4 box at offset ${start} has invalid size ${size}`,
    );
  }
  return {
    type: decodeUtf8(header.subarray(4, HEADER_BYTES)),
    start,
    end: start + size,
  };
};

const listMetadataBoxes = async (files, path, start, end) => {
  const boxes = [];
  let offset = start;
  while (offset < end) {
    const box = await readBox(files, path, offset, end);
    if (METADATA_TYPES.includes(box.type)) {
      boxes.push(box);
    } else if (CONTAINER_TYPES.includes(box.type)) {
      boxes.push(
        ...(await listMetadataBoxes(
          files,
          path,
          box.start + HEADER_BYTES,
          box.end,
        )),
      );
    }
    offset = box.end;
  }
  return boxes;
};

/** Overwrites the part of `box` that lies in `chunk` with an empty `free` box of the same size. */
const eraseBox = (chunk, chunkOffset, box) => {
  const start = Math.max(box.start, chunkOffset);
  const end = Math.min(box.end, chunkOffset + chunk.length);
  if (start >= end) {
    return;
  }
  const header = new Uint8Array(HEADER_BYTES);
  new DataView(header.buffer).setUint32(0, box.end - box.start);
  header.set(encodeUtf8('free'), 4);
  chunk.fill(0, start - chunkOffset, end - chunkOffset);
  chunk.set(
    header.subarray(start - box.start, end - box.start),
    start - chunkOffset,
  );
};

/**
 * Returns `eraseMetadata(chunk, offset)`, which erases the metadata of the MP4 file at `path` from a chunk
 * of it, in place. No box moves, so the file's sample offsets stay valid.
 */
export const createMetadataEraser = async (files, path) => {
  const boxes = await listMetadataBoxes(
    files,
    path,
    0,
    await files.getSize(path),
  );
  return (chunk, offset) => boxes.forEach(box => eraseBox(chunk, offset, box));
};
