import {and, eq, gt, lte, ne, sql} from 'drizzle-orm';
import {participants} from '../../db/schema/chat.js';
import {records} from '../../db/schema/records.js';
import {createInvalidRequestError} from '../../errors.js';
import {requireMember} from '../orgs/access.js';
import {
  listParticipantIds,
  matchParticipant,
  requireParticipant,
} from './access.js';

/** Only the participants whose ticks change are told, so a receipt in a large team costs about one frame. */
const listAffectedAuthorIds = async (db, address, fromSequence, toSequence) => {
  const authorIds = db
    .select({authorId: records.authorId})
    .from(records)
    .where(
      and(
        eq(records.parentId, address.conversationId),
        gt(records.createdSequence, fromSequence),
        lte(records.createdSequence, toSequence),
        ne(records.authorId, address.userId),
      ),
    );
  return listParticipantIds(
    db,
    address.orgId,
    address.conversationId,
    sql`${participants.userId} in ${authorIds}`,
  );
};

/** Raises the participant's high-water mark `columnName`. Returns the ids of the authors whose messages it passed. */
export const advanceSequence = async (db, address, columnName, sequence) => {
  const {org} = await requireMember(db, address.orgId, address.userId);
  const participant = await requireParticipant(db, address);
  if (sequence > org.sequence) {
    throw createInvalidRequestError(
      `sequence must be at most ${org.sequence}, received ${sequence}`,
    );
  }
  await db
    .update(participants)
    .set({
      [columnName]: sql`greatest(${participants[columnName]}, ${sequence})`,
    })
    .where(matchParticipant(address));
  return listAffectedAuthorIds(db, address, participant[columnName], sequence);
};
