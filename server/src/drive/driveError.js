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
  504: 'timeout',
};

/**
 * A failed Drive call. `kind` is a value of the tables above, or `unavailable` after another 5xx or a
 * network error. After a `timeout`, Drive may still apply the call. `status` is set when Drive answered.
 */
export class DriveError extends Error {
  constructor(kind, message, status) {
    super(message);
    this.name = 'DriveError';
    this.kind = kind;
    this.status = status;
  }
}

const parseReason = body => {
  try {
    return JSON.parse(body).error.errors[0].reason;
  } catch {
    return undefined;
  }
};

export const parseDriveError = ({status, body}) => {
  const reason = parseReason(body);
  return new DriveError(
    KIND_BY_403_REASON[reason] ?? KIND_BY_STATUS[status] ?? 'unavailable',
    `Drive answered status ${status}, reason ${reason}`,
    status,
  );
};
