import {and, eq, gt, sql} from 'drizzle-orm';
import {invites, memberships, orgs} from '../../db/schema/orgs.js';
import {ApiError, createInvalidRequestError} from '../../errors.js';
import {MAX_MEMBER_COUNT} from '../../limits.js';
import {addHistoryEntry} from '../history/entries.js';
import {runHooks} from '../hooks.js';
import {listScopeKeys, saveGrants} from '../keys/grants.js';
import {hasSameIds} from '../keys/service.js';
import {announceJoin} from '../members/joinAnnouncement.js';
import {
  assertConnected,
  assertNotPaused,
  findMember,
  matchActiveMembers,
} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';
import {isMutationApplied} from '../records/authorization.js';
import {commitWrite, toProfileInput} from '../records/write.js';

const countMembers = (db, orgId) =>
  db.$count(memberships, matchActiveMembers(orgId));

const requireInvite = async (db, lookupHash) => {
  const [row] = await db
    .select({invite: invites, org: orgs})
    .from(invites)
    .innerJoin(orgs, eq(orgs.id, invites.orgId))
    .where(
      and(
        eq(invites.lookupHash, lookupHash),
        gt(invites.expiresAt, new Date()),
      ),
    );
  if (!row) {
    throw new ApiError(
      404,
      'invite_not_found',
      'lookupToken matches no open invite',
    );
  }
  return row;
};

export const lookUpInvite = async (
  {db, secrets, consumeRateLimit},
  userId,
  lookupToken,
) => {
  await consumeRateLimit('inviteAttempt', userId);
  const {invite, org} = await requireInvite(
    db,
    secrets.computeHmac(lookupToken),
  );
  const {wrappedKeys} = JSON.parse(
    await secrets.decryptText(invite.encryptedSecrets),
  );
  return {
    orgId: org.id,
    orgName: org.name,
    memberCount: await countMembers(db, org.id),
    wrappedKeys,
  };
};

const assertCanJoin = async ({db, org}) => {
  assertNotPaused({org, member: {role: 'member'}});
  if ((await countMembers(db, org.id)) >= MAX_MEMBER_COUNT) {
    throw new ApiError(
      403,
      'member_limit_reached',
      `orgId ${org.id} has ${MAX_MEMBER_COUNT} members`,
    );
  }
};

const consumeInvite = (db, invite) =>
  invite.usesLeft > 1
    ? db
        .update(invites)
        .set({usesLeft: sql`${invites.usesLeft} - 1`})
        .where(eq(invites.id, invite.id))
    : db.delete(invites).where(eq(invites.id, invite.id));

/** Commits the membership, the self-wrapped keys, the member's profile and the invite's use together. */
export const redeemInvite = async (
  context,
  userId,
  {orgId, lookupToken, grants, profile},
) => {
  const input = toProfileInput(orgId, userId, profile);
  if (await isMutationApplied(context.db, input)) {
    return;
  }
  await context.consumeRateLimit('inviteAttempt', userId);
  const lookupHash = context.secrets.computeHmac(lookupToken);
  const {org} = await requireInvite(context.db, lookupHash);
  if (org.id !== orgId) {
    throw createInvalidRequestError(`orgId ${orgId} does not match the invite`);
  }
  assertConnected(org);
  const file = await context.recordFiles.writeFile(org, profile.envelope);

  await runOrgTransaction(context, orgId, async transaction => {
    const {db} = transaction;
    if (await isMutationApplied(db, input)) {
      return;
    }
    const {invite} = await requireInvite(db, lookupHash);
    const orgKeys = await listScopeKeys(db, orgId, orgId);
    if (
      !hasSameIds(
        grants.map(grant => grant.keyId),
        orgKeys.map(key => key.id),
      )
    ) {
      throw createInvalidRequestError(
        `grants must list the organisation's ${orgKeys.length} keys, received ${grants.length}`,
      );
    }
    const isMember = Boolean(await findMember(db, orgId, userId));
    if (!isMember) {
      await assertCanJoin(transaction);
    }
    const [{accessVersion}] = await db
      .insert(memberships)
      .values({orgId, userId, role: 'member'})
      .onConflictDoUpdate({
        target: [memberships.orgId, memberships.userId],
        set: {
          status: 'active',
          accessVersion: sql`${memberships.accessVersion} + 1`,
        },
      })
      .returning();
    await saveGrants(
      db,
      grants.map(grant => ({...grant, userId})),
    );
    await commitWrite(transaction, userId, input, file);
    await consumeInvite(db, invite);
    await addHistoryEntry(transaction, {
      actorId: userId,
      action: isMember ? 'member.rejoined' : 'member.joined',
      targetRef: userId,
      details: {invitedBy: invite.createdBy},
    });
    await runHooks('onMemberJoined', transaction, {userId});
    // A returning member also changes other members' conversation keys and reports.
    if (accessVersion > 1) {
      transaction.notifyOrgChanged();
    } else {
      await announceJoin(transaction, userId);
    }
  });
};
