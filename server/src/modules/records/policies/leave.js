import {and, eq, not} from 'drizzle-orm';
import {z} from 'zod';
import {records} from '../../../db/schema/records.js';
import {DAY_MS} from '../../../durations.js';
import {ApiError, createValidationError} from '../../../errors.js';
import {
  denyAll,
  isAdmin,
  isAuthor,
  isAuthorOrAdmin,
  matchAuthorOrAdmin,
} from './rules.js';
import {
  assertCalendarDate,
  hasParentAuthor,
  isAdminForParentAuthor,
  logWorkChange,
} from './workRules.js';

const DecisionAttributesSchema = z.object({
  status: z.enum(['approved', 'rejected']),
  requestVersion: z.int(),
  decisionCount: z.int(),
});

/** A request's only children are its decision and its cancellation. */
const isPending = async (db, request) =>
  (await db.$count(
    records,
    and(eq(records.orgId, request.orgId), eq(records.parentId, request.id)),
  )) === 0;

const assertPending = async (db, request) => {
  if (!(await isPending(db, request))) {
    throw new ApiError(
      409,
      'leave_not_pending',
      `leave_request ${request.id} is already decided or cancelled`,
    );
  }
};

const countRequesterDecisions = (db, request) =>
  db.$count(
    records,
    and(
      eq(records.orgId, request.orgId),
      eq(records.authorId, request.authorId),
      eq(records.type, 'leave_decision'),
      not(records.isDeleted),
    ),
  );

const validateRequest = async ({db, record, existing}) => {
  assertCalendarDate(record);
  if (existing) {
    await assertPending(db, existing);
  }
};

/**
 * Only a phone can check for overlap. It names the request version and the number of the requester's
 * decisions that it checked, so two admins cannot approve overlapping requests concurrently.
 */
const validateDecision = async ({db, parent, attributes}) => {
  const {data, error} = DecisionAttributesSchema.safeParse(attributes);
  if (error) {
    throw createValidationError(error);
  }
  await assertPending(db, parent);
  const decisionCount = await countRequesterDecisions(db, parent);
  if (
    data.requestVersion !== parent.version ||
    data.decisionCount !== decisionCount
  ) {
    throw new ApiError(
      409,
      'leave_changed',
      `requestVersion and decisionCount must be ${parent.version} and ${decisionCount}, received ${data.requestVersion} and ${data.decisionCount}`,
    );
  }
};

/** A request's `effectiveAt` is its end date. */
const validateCancellation = async write => {
  const {db, parent} = write;
  const hasEnded = parent.effectiveAt.getTime() + DAY_MS < Date.now();
  if (hasEnded && !isAdmin(write) && !(await isPending(db, parent))) {
    throw new ApiError(
      403,
      'leave_already_taken',
      `leave_request ${parent.id} has ended; only an admin can cancel it`,
    );
  }
};

const logStatus = (transaction, write, status) =>
  logWorkChange(transaction, write, {
    action: `leave.${status}`,
    targetRef: write.parent.id,
  });

export const LEAVE_POLICIES = {
  leave_request: {
    readers: matchAuthorOrAdmin,
    canCreate: isAuthor,
    canUpdate: isAuthor,
    canDelete: denyAll,
    requiresEffectiveAt: true,
    validateWrite: validateRequest,
  },
  leave_decision: {
    readers: matchAuthorOrAdmin,
    canCreate: isAdminForParentAuthor,
    // A second admin's decision then fails as a conflict, not as a missing permission.
    canUpdate: isAdmin,
    canDelete: denyAll,
    parentTypes: ['leave_request'],
    uniqueBy: ['parentId'],
    validateWrite: validateDecision,
    onWrite: (transaction, write) =>
      logStatus(transaction, write, write.attributes.status),
  },
  // A separate type, because the server cannot read the status inside a decision that a requester wrote.
  leave_cancellation: {
    readers: matchAuthorOrAdmin,
    canCreate: write => isAuthorOrAdmin(write) && hasParentAuthor(write),
    canUpdate: denyAll,
    canDelete: denyAll,
    parentTypes: ['leave_request'],
    uniqueBy: ['parentId'],
    validateWrite: validateCancellation,
    onWrite: (transaction, write) => logStatus(transaction, write, 'cancelled'),
  },
};
