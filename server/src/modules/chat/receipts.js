import {and, eq, gt, inArray, lt, lte, ne, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {participants} from '../../db/schema/chat.js';
import {records} from '../../db/schema/records.js';
import {createInvalidRequestError} from '../../errors.js';
import {requireMember} from '../orgs/access.js';
import {
  ADDRESS_PLACEHOLDERS,
  matchParticipant,
  requireParticipant,
  buildParticipantIdsQuery,
} from './access.js';

const SEQUENCE_PLACEHOLDER = sql.placeholder('sequence');

const defineSequenceUpdate = columnName =>
  definePreparedQuery(`update_${columnName}`, db =>
    db
      .update(participants)
      .set({[columnName]: SEQUENCE_PLACEHOLDER})
      .where(
        and(
          matchParticipant(ADDRESS_PLACEHOLDERS),
          lt(participants[columnName], SEQUENCE_PLACEHOLDER),
        ),
      ),
  );

const UPDATES_BY_COLUMN_NAME = {
  deliveredSequence: defineSequenceUpdate('deliveredSequence'),
  readSequence: defineSequenceUpdate('readSequence'),
};

/** Only the authors of the acknowledged messages are notified, so a receipt in a large team costs about one frame. */
const selectAuthorIds = definePreparedQuery('select_receipt_authors', db => {
  const authorIds = db
    .select({authorId: records.authorId})
    .from(records)
    .where(
      and(
        eq(records.parentId, ADDRESS_PLACEHOLDERS.conversationId),
        gt(records.createdSequence, sql.placeholder('previousSequence')),
        lte(records.createdSequence, SEQUENCE_PLACEHOLDER),
        ne(records.authorId, ADDRESS_PLACEHOLDERS.userId),
      ),
    );
  return buildParticipantIdsQuery(db, inArray(participants.userId, authorIds));
});

/**
 * Raises the participant's high-water mark `columnName` to `receipt.sequence`.
 * Returns the ids of the authors whose messages it passed.
 */
export const advanceSequence = async (db, receipt, columnName) => {
  const {orgId, userId, sequence} = receipt;
  const {org} = await requireMember(db, orgId, userId);
  const {[columnName]: previousSequence} = await requireParticipant(
    db,
    receipt,
  );
  if (sequence > org.sequence) {
    throw createInvalidRequestError(
      `sequence must be at most ${org.sequence}, received ${sequence}`,
    );
  }
  await UPDATES_BY_COLUMN_NAME[columnName](db, receipt);
  const authors = await selectAuthorIds(db, {...receipt, previousSequence});
  return authors.map(author => author.userId);
};
