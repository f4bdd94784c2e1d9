import {and, eq, not, sql} from 'drizzle-orm';
import {v5 as createUuidV5} from 'uuid';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {recordMutations, records} from '../../db/schema/records.js';
import {
  ApiError,
  createForbiddenError,
  createInvalidRequestError,
} from '../../errors.js';
import {assertCurrentKey} from '../keys/grants.js';
import {assertMediaAttachable} from '../media/attachments.js';
import {
  assertConnected,
  assertNotPaused,
  requireMember,
} from '../orgs/access.js';
import {
  MEMBER_PLACEHOLDERS,
  getPolicy,
  matchReadableRecords,
} from './visibility.js';

export const deriveRecordId = (orgId, record) =>
  createUuidV5(
    [
      record.type,
      ...getPolicy(record.type).uniqueBy.map(field => record[field]),
    ].join(':'),
    orgId,
  );

export const isMutationApplied = async (db, {id, mutationId}) =>
  (await db.$count(
    recordMutations,
    and(
      eq(recordMutations.recordId, id),
      eq(recordMutations.mutationId, mutationId),
    ),
  )) > 0;

export const assertWritable = (access, policy) => {
  assertConnected(access.org);
  if (!policy.isWritableWhilePaused) {
    assertNotPaused(access);
  }
};

const assertValidRouting = (orgId, policy, input, row) => {
  const needsParent = Boolean(policy.parentTypes || policy.hasScopeParent);
  if (needsParent !== (input.parentId !== null)) {
    throw createInvalidRequestError(
      `parentId ${input.parentId} is invalid for type ${input.type}`,
    );
  }
  if (policy.requiresEffectiveAt && !input.effectiveAt) {
    throw createInvalidRequestError(
      `effectiveAt is required for type ${input.type}`,
    );
  }
  // Another spelling of the same instant must not derive a second id.
  const effectiveAt =
    input.effectiveAt && new Date(input.effectiveAt).toISOString();
  // Version 5 UUIDs are reserved for derived ids, so that nobody can occupy another member's.
  const isIdValid = policy.uniqueBy
    ? input.id === deriveRecordId(orgId, {...input, effectiveAt})
    : input.id[14] !== '5';
  if (!isIdValid) {
    throw createInvalidRequestError(
      `recordId ${input.id} is invalid for type ${input.type}`,
    );
  }
  if (
    row &&
    (row.orgId !== orgId ||
      row.type !== input.type ||
      row.parentId !== input.parentId)
  ) {
    throw createForbiddenError(
      `recordId ${input.id} belongs to a different record`,
    );
  }
};

const selectRow = definePreparedQuery('select_record', db =>
  db
    .select()
    .from(records)
    .where(eq(records.id, sql.placeholder('id'))),
);

const selectReadableRow = definePreparedQuery('select_readable_record', db =>
  db
    .select()
    .from(records)
    .where(
      and(
        eq(records.id, sql.placeholder('id')),
        not(records.isDeleted),
        matchReadableRecords(MEMBER_PLACEHOLDERS),
      ),
    ),
);

const findParent = async (db, member, policy, parentId) => {
  if (!policy.parentTypes) {
    return undefined;
  }
  const [parent] = await selectReadableRow(db, {...member, id: parentId});
  if (!policy.parentTypes.includes(parent?.type)) {
    throw new ApiError(
      404,
      'parent_not_found',
      `parentId ${parentId} is not a readable ${policy.parentTypes.join(' or ')}`,
    );
  }
  return parent;
};

const assertExpectedVersion = (policy, input, row) => {
  if (row?.isDeleted && !policy.uniqueBy) {
    throw new ApiError(
      410,
      'record_deleted',
      `recordId ${input.id} was deleted`,
    );
  }
  const version = row && !row.isDeleted ? row.version : 0;
  if (!policy.isLastWriteWins && input.expectedVersion !== version) {
    throw new ApiError(
      409,
      'version_conflict',
      `expectedVersion must be ${version}, received ${input.expectedVersion}`,
    );
  }
  if (version > 0 && row.authorId !== input.authorId) {
    throw new ApiError(
      409,
      'version_conflict',
      `authorId must be ${row.authorId}, received ${input.authorId}`,
    );
  }
};

/**
 * Checks every rule of a create or update. Returns the `Write` that policies receive,
 * or `{org, member, isRepeated: true}` when `input.mutationId` was already applied.
 */
export const authorizeWrite = async (db, orgId, userId, input) => {
  const policy = getPolicy(input.type);
  const {org, member} = await requireMember(db, orgId, userId);
  const [row] = await selectRow(db, {id: input.id});
  assertValidRouting(orgId, policy, input, row);
  if (row && (await isMutationApplied(db, input))) {
    return {org, member, isRepeated: true};
  }
  assertWritable({org, member}, policy);

  const existing = row?.isDeleted ? undefined : row;
  const parent = await findParent(db, member, policy, input.parentId);
  const record = {
    id: input.id,
    type: input.type,
    parentId: input.parentId,
    authorId: existing?.authorId ?? input.authorId,
    scopeId: policy.hasScopeParent
      ? input.parentId
      : (parent?.scopeId ?? orgId),
    effectiveAt: input.effectiveAt && new Date(input.effectiveAt),
  };
  const write = {
    db,
    org,
    member,
    record,
    existing,
    parent,
    attributes: input.attributes,
  };
  if (!(await (existing ? policy.canUpdate(write) : policy.canCreate(write)))) {
    throw createForbiddenError(
      `userId ${userId} cannot write ${input.type} ${input.id}`,
    );
  }
  assertExpectedVersion(policy, input, row);
  await policy.validateWrite?.(write);
  if (parent) {
    await getPolicy(parent.type).validateChildWrite?.(write);
  }
  await assertCurrentKey(db, {
    scopeId: record.scopeId,
    keyId: input.keyId,
    userId,
  });
  await assertMediaAttachable(write, input.mediaRefs);
  return write;
};
