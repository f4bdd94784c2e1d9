import {and, eq, sql} from 'drizzle-orm';
import {invites, memberships} from '../../db/schema/orgs.js';
import {ApiError, createNotFoundError} from '../../errors.js';
import {addHistoryEntry} from '../history/entries.js';
import {
  findMember,
  matchMembership,
  requireAdmin,
  requireMember,
} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {endMembership} from './removal.js';

// The owner is always an admin, so this rule also keeps every organisation from losing its last one.
const assertNotOwner = (org, userId) => {
  if (org.ownerId === userId) {
    throw new ApiError(
      409,
      'owner_required',
      `userId ${userId} owns orgId ${org.id} and must remain its admin`,
    );
  }
};

export const setRole = (context, {orgId, userId}, actorId, role) =>
  runOrgTransaction(context, orgId, async transaction => {
    const {db, org} = transaction;
    await requireAdmin(db, orgId, actorId);
    const target = await findMember(db, orgId, userId);
    if (!target) {
      throw createNotFoundError('userId', userId);
    }
    if (target.member.role === role) {
      return;
    }
    assertNotOwner(org, userId);
    await db
      .update(memberships)
      .set({role, accessVersion: sql`${memberships.accessVersion} + 1`})
      .where(matchMembership(orgId, userId));
    if (role === 'member') {
      await db
        .delete(invites)
        .where(and(eq(invites.orgId, orgId), eq(invites.createdBy, userId)));
    }
    await addHistoryEntry(transaction, {
      actorId,
      action: role === 'admin' ? 'member.promoted' : 'member.demoted',
      targetRef: userId,
    });
    transaction.notifyOrgChanged();
  });

export const removeMember = (context, {orgId, userId}, actorId) =>
  runOrgTransaction(context, orgId, async transaction => {
    const {db, org} = transaction;
    const isLeaving = userId === actorId;
    const requireAccess = isLeaving ? requireMember : requireAdmin;
    await requireAccess(db, orgId, actorId);
    assertNotOwner(org, userId);
    if (await findMember(db, orgId, userId)) {
      await endMembership(transaction, userId);
      await addHistoryEntry(transaction, {
        actorId,
        action: isLeaving ? 'member.left' : 'member.removed',
        targetRef: userId,
      });
    }
  });
