const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns 1, 2, 4, 8 and 16 s for the first five failures, then 30 s. */
export const getBackoffMs = failureCount =>
  Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
