export const INTRO_DURATION_MS = 3000;
/** The longest that an intro waits for players to download a photo. */
export const MEDIA_TIMEOUT_MS = 15_000;
/** Lets an answer that reached the server just before the deadline be stored before the lock. */
export const LOCK_DELAY_MS = 300;
/** The longest that a reveal waits for accepted answers that the host has not received. */
export const RESEND_TIMEOUT_MS = 8000;
export const HOST_HEARTBEAT_MS = 5000;
const HOST_AWAY_TIMEOUT_MS = 12_000;

export const isHostAway = (game, nowMs) =>
  nowMs - game.hostSeenAtMs > HOST_AWAY_TIMEOUT_MS;
