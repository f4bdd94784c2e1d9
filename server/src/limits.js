const KIB = 1024;
const MIB = 1024 * KIB;

export const MAX_BODY_BYTES = MIB;
export const MAX_FRAME_BYTES = 256 * KIB;
/** Base64 length of an 80 KiB plaintext with its authentication tag, rounded up. */
export const MAX_CIPHERTEXT_LENGTH = 110_000;
/** A 100 MiB file plus the authentication tags of its chunks. */
export const MAX_MEDIA_BYTES = 101 * MIB;
export const MAX_MEDIA_REFS_PER_RECORD = 100;
export const MAX_PAGE_SIZE = 500;
export const MAX_MEMBER_COUNT = 2000;
