const MIB = 1024 * 1024;

export const MAX_NAME_LENGTH = 60;
export const MAX_POST_LENGTH = 2000;
export const MAX_POST_MEDIA_COUNT = 10;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_MEDIA_BYTES = 100 * MIB;
export const MAX_RECORD_BYTES = 80 * 1024;
export const MAX_DECRYPTED_MEDIA_BYTES = 300 * MIB;
export const MAX_CACHED_RECORD_COUNT = 20_000;
export const FREE_OWNED_ORG_LIMIT = 1;
export const PRO_OWNED_ORG_LIMIT = 10;
export const FREE_UPCOMING_EVENT_LIMIT = 3;
export const FREE_ACTIVITY_LIMIT = 5;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_MESSAGE_LENGTH = 4000;
