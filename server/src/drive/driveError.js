const KIND_BY_403_REASON = {
  userRateLimitExceeded: 'throttled',
  rateLimitExceeded: 'throttled',
  dailyLimitExceeded: 'misconfigured',
  accessNotConfigured: 'misconfigured',
  storageQuotaExceeded: 'full',
  numChildrenInNonRootLimitExceeded: 'full',
  activeItemCreationLimitExceeded: 'full',
  domainPolicy: 'access_revoked',
  insufficientPermissions: 'access_revoked',
};

const KIND_BY_STATUS = {
  401: 'token_expired',
  403: 'inaccessible',
  404: 'inaccessible',
  409: 'already_exists',
  // The file is shorter than the requested range, so it was altered.
  416: 'inaccessible',
  429: 'throttled',
};

/**
 * A failed Drive call. `kind` is a value of the tables above, or `unavailable`
 * when the outcome is unknown (5xx, timeout, network error).
 */
export class DriveError extends Error {
  constructor(kind, message) {
    super(message);
    this.name = 'DriveError';
    this.kind = kind;
  }
}

export const parseDriveError = async response => {
  const body = await response.json().catch(() => null);
  const reason = body?.error?.errors?.[0]?.reason;
  const kind =
    KIND_BY_403_REASON[reason] ??
    KIND_BY_STATUS[response.status] ??
    'unavailable';
  return new DriveError(
    kind,
    `Drive answered status ${response.status}, reason ${reason}`,
  );
};
