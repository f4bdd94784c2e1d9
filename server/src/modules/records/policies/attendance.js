import {DAY_MS, HOUR_MS} from '../../../durations.js';
import {ApiError} from '../../../errors.js';
import {denyAll, isAdmin, isAuthor, matchAuthorOrAdmin} from './rules.js';
import {
  assertCalendarDate,
  isAdminForActiveMember,
  isAdminForParentAuthor,
  logWorkChange,
} from './workRules.js';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MAX_QUEUED_CHECK_IN_AGE_MS = 35 * DAY_MS;

const assertDateInRange = write => {
  const {effectiveAt} = write.record;
  const ageMs = Date.now() - effectiveAt.getTime();
  const isTooOld = ageMs > MAX_QUEUED_CHECK_IN_AGE_MS && !isAdmin(write);
  if (ageMs < -MAX_UTC_OFFSET_MS || isTooOld) {
    throw new ApiError(
      400,
      'attendance_date_out_of_range',
      `effectiveAt ${effectiveAt.toISOString()} is too far from the server's date`,
    );
  }
};

/** The check-out is an entry's only update. */
const assertNeverUpdated = existing => {
  if (existing.sequence !== existing.createdSequence) {
    throw new ApiError(
      409,
      'already_checked_out',
      `recordId ${existing.id} already has its check-out`,
    );
  }
};

const validateAttendance = write => {
  assertCalendarDate(write.record);
  if (write.existing) {
    assertNeverUpdated(write.existing);
  } else {
    assertDateInRange(write);
  }
};

const logCorrection = (transaction, write) =>
  logWorkChange(transaction, write, {
    action: 'attendance.corrected',
    targetRef: write.parent.id,
    details: {version: write.row.version},
  });

export const ATTENDANCE_POLICIES = {
  attendance: {
    readers: matchAuthorOrAdmin,
    canCreate: write => isAuthor(write) || isAdminForActiveMember(write),
    canUpdate: isAuthor,
    canDelete: isAdmin,
    uniqueBy: ['authorId', 'effectiveAt'],
    requiresEffectiveAt: true,
    validateWrite: validateAttendance,
    isDeletionLogged: true,
  },
  attendance_correction: {
    readers: matchAuthorOrAdmin,
    canCreate: isAdminForParentAuthor,
    canUpdate: isAdmin,
    canDelete: denyAll,
    parentTypes: ['attendance'],
    uniqueBy: ['parentId'],
    onWrite: logCorrection,
  },
};
