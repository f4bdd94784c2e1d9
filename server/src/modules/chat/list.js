import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  max,
  ne,
  not,
  sql,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {
  conversations,
  memberBlocks,
  participants,
} from '../../db/schema/chat.js';
import {records} from '../../db/schema/records.js';
import {listMemberIds} from '../orgs/access.js';
import {loadRecords, requireReadAccess} from '../records/read.js';
import {deriveDirectConversationId} from './conversationIds.js';

const MAX_UNREAD_COUNT = 100;

const otherParticipants = alias(participants, 'other_participants');
const lastMessages = alias(records, 'last_messages');

const matchOwnParticipants = () =>
  and(
    eq(participants.userId, sql.placeholder('userId')),
    eq(participants.orgId, sql.placeholder('orgId')),
  );

/** A subquery: the messages that the row of `participants` may read, newest first. */
const selectMessages = (db, column, condition) =>
  db
    .select({column})
    .from(records)
    .where(
      and(
        eq(records.parentId, participants.conversationId),
        gt(records.createdSequence, participants.joinedSequence),
        eq(records.type, 'message'),
        not(records.isDeleted),
        condition,
      ),
    )
    .orderBy(desc(records.createdSequence));

const selectPeerSequence = (db, column) => {
  const highestSequence = db
    .select({sequence: max(column)})
    .from(otherParticipants)
    .where(
      and(
        eq(otherParticipants.conversationId, participants.conversationId),
        ne(otherParticipants.userId, participants.userId),
      ),
    );
  return sql`coalesce(${highestSequence}, 0)`.mapWith(Number);
};

const selectUnreadSequences = db => {
  const isUnread = and(
    gt(records.createdSequence, participants.readSequence),
    ne(records.authorId, participants.userId),
  );
  const sequences = selectMessages(db, records.createdSequence, isUnread);
  return sql`array${sequences.limit(MAX_UNREAD_COUNT)}`.mapWith(values =>
    values.map(Number),
  );
};

const selectConversations = definePreparedQuery('select_conversations', db =>
  db
    .select({
      id: conversations.id,
      teamId: conversations.teamId,
      peerId: participants.peerId,
      isMuted: participants.isMuted,
      deliveredSequence: participants.deliveredSequence,
      readSequence: participants.readSequence,
      peerDeliveredSequence: selectPeerSequence(
        db,
        otherParticipants.deliveredSequence,
      ),
      peerReadSequence: selectPeerSequence(db, otherParticipants.readSequence),
      unreadSequences: selectUnreadSequences(db),
    })
    .from(participants)
    .innerJoin(conversations, eq(conversations.id, participants.conversationId))
    .where(matchOwnParticipants()),
);

const selectLastMessages = definePreparedQuery('select_last_messages', db =>
  db
    .select(getTableColumns(lastMessages))
    .from(participants)
    .innerJoin(
      lastMessages,
      eq(lastMessages.id, selectMessages(db, records.id).limit(1)),
    )
    .where(matchOwnParticipants()),
);

const selectBlocks = definePreparedQuery('select_blocks', db =>
  db
    .select()
    .from(memberBlocks)
    .where(
      and(
        eq(memberBlocks.orgId, sql.placeholder('orgId')),
        eq(memberBlocks.blockerId, sql.placeholder('userId')),
      ),
    ),
);

/** An existing conversation keeps its id when the server's secret changes. */
const mapDirectConversationIds = async (
  {db, secrets},
  {orgId, userId},
  ownConversations,
) => {
  const idsByPeerId = Object.fromEntries(
    ownConversations
      .filter(conversation => conversation.peerId)
      .map(({peerId, id}) => [peerId, id]),
  );
  for (const peerId of await listMemberIds(db, orgId)) {
    if (peerId !== userId) {
      idsByPeerId[peerId] ??= deriveDirectConversationId(secrets, orgId, [
        userId,
        peerId,
      ]);
    }
  }
  return idsByPeerId;
};

/** Returns everything that the Chats list shows. The role is irrelevant: an admin also gets only their own. */
export const listConversations = async (context, orgId, userId) => {
  const {db} = context;
  const {org, member} = await requireReadAccess(context, orgId, userId);
  const ownConversations = await selectConversations(db, member);
  const blocks = await selectBlocks(db, member);
  return {
    sequence: org.sequence,
    conversations: ownConversations,
    conversationIdsByPeerId: await mapDirectConversationIds(
      context,
      member,
      ownConversations,
    ),
    blockedUserIds: blocks.map(block => block.blockedId),
    lastMessages: await loadRecords(
      context,
      org,
      await selectLastMessages(db, member),
    ),
  };
};
