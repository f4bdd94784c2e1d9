import {
  getCancellationChange,
  setEventCancelled,
} from '../../events/cancellation.js';
import {assertActivityQuota, assertEventQuota} from '../../events/quotas.js';
import {cancelGamesOfRecord} from '../../games/lifecycle.js';
import {addHistoryEntry} from '../../history/entries.js';
import {
  ONE_PER_MEMBER_AND_PARENT,
  denyAll,
  isAuthor,
  isAuthorOrAdmin,
  matchAllMembers,
} from './rules.js';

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
    onDelete: cancelGamesOfRecord,
    isDeletionLogged: true,
  },
  rsvp: {
    ...ONE_PER_MEMBER_AND_PARENT,
    readers: matchAllMembers,
    parentTypes: ['event'],
  },
  activity: {
    readers: matchAllMembers,
    canCreate: isAuthor,
    canUpdate: canManageActivity,
    canDelete: canManageActivity,
    parentTypes: ['event'],
    validateWrite: assertActivityQuota,
    onDelete: cancelGamesOfRecord,
  },
  gallery_item: {
    readers: matchAllMembers,
    canCreate: isAuthor,
    canUpdate: denyAll,
    canDelete: isAuthorOrAdmin,
    parentTypes: ['event'],
  },
};
