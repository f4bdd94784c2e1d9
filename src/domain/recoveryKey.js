import {normalizeCrockford, splitIntoGroups} from './crockford';

const RECOVERY_KEY_LENGTH = 32;

/** Accepts a typed key or the pasted text of the saved file. Returns the canonical key or null. */
export const normalizeRecoveryKey = text =>
  normalizeCrockford(
    text.match(/\b\w{4}(-\w{4}){7}\b/)?.[0] ?? text,
    RECOVERY_KEY_LENGTH,
  );

export const formatRecoveryKey = recoveryKey =>
  splitIntoGroups(recoveryKey).join('-');
