import {
  getCancellationChange,
  setEventCancelled,
} from '../../events/cancellation.js';
import {assertActivityQuota, assertEventQuota} from '../../events/quotas.js';
import {addHistoryEntry} from '../../history/entries.js';
import {denyAll, isAuthor, isAuthorOrAdmin, matchAllMembers} from './rules.js';

const logEventAction = (transaction, {member, record}, actionName) =>
  addHistoryEntry(transaction, {
    actorId: member.userId,
    action: `event.${actionName}`,
    targetRef: record.id,
  });

const commitEventWrite = async (transaction, write) => {
  const {wasCancelled, isCancelled} = await getCancellationChange(write);
  let actionName = write.existing ? 'updated' : 'created';
  if (isCancelled !== wasCancelled) {
    await setEventCancelled(transaction.db, write.record.id, isCancelled);
    actionName = isCancelled ? 'cancelled' : 'restored';
  }
  await logEventAction(transaction, write, actionName);
};

// The record path logs a deletion by another member.
const logDeletionByAuthor = async (transaction, write) => {
  if (isAuthor(write)) {
    await logEventAction(transaction, write, 'deleted');
  }
};

const canManageActivity = write =>
  isAuthorOrAdmin(write) || write.parent.authorId === write.member.userId;

export const EVENTS_POLICIES = {
  event: {
    readers: matchAllMembers,
    canCreate: isAuthor,
    canUpdate: isAuthorOrAdmin,
    canDelete: isAuthorOrAdmin,
    requiresEffectiveAt: true,
    validateWrite: assertEventQuota,
    onWrite: commitEventWrite,
    onDelete: logDeletionByAuthor,
  },
  rsvp: {
    readers: matchAllMembers,
    canCreate: isAuthor,
    canUpdate: isAuthor,
    canDelete: isAuthor,
    parentTypes: ['event'],
    uniqueBy: ['parentId', 'authorId'],
    isLastWriteWins: true,
  },
  activity: {
    readers: matchAllMembers,
    canCreate: isAuthor,
    canUpdate: canManageActivity,
    canDelete: canManageActivity,
    parentTypes: ['event'],
    validateWrite: assertActivityQuota,
  },
  gallery_item: {
    readers: matchAllMembers,
    canCreate: isAuthor,
    canUpdate: denyAll,
    canDelete: isAuthorOrAdmin,
    parentTypes: ['event'],
  },
};
