import {and, eq, gt, inArray, ne, not, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {records} from '../../db/schema/records.js';
import {visits} from '../../db/schema/visits.js';
import {deriveRecordId} from '../records/authorization.js';
import {
  MEMBER_PLACEHOLDERS,
  matchReadableRecords,
} from '../records/visibility.js';
import {requireMember} from './access.js';
import {listOrgs} from './snapshot.js';

const COUNTED_RECORD_TYPES = ['post', 'message', 'event'];
const MAX_NEW_RECORD_COUNT = 100;

export const saveVisit = async ({db}, orgId, userId) => {
  const {org} = await requireMember(db, orgId, userId);
  await db
    .insert(visits)
    .values({orgId, userId, sequence: org.sequence})
    .onConflictDoUpdate({
      target: [visits.orgId, visits.userId],
      set: {sequence: sql`greatest(${visits.sequence}, ${org.sequence})`},
    });
};

/** Before the first visit it is the sequence of the member's profile, which is committed when they join. */
const getVisitedSequence = async (db, {orgId, userId}) => {
  const profileId = deriveRecordId(orgId, {
    type: 'member_profile',
    authorId: userId,
  });
  const [row] = await db
    .select({visited: visits.sequence, joined: records.createdSequence})
    .from(records)
    .leftJoin(visits, and(eq(visits.orgId, orgId), eq(visits.userId, userId)))
    .where(eq(records.id, profileId));
  return row?.visited ?? row?.joined ?? 0;
};

const selectNewRecords = definePreparedQuery('select_new_records', db =>
  db
    .select({id: records.id})
    .from(records)
    .where(
      and(
        inArray(records.type, COUNTED_RECORD_TYPES),
        gt(records.createdSequence, sql.placeholder('visitedSequence')),
        ne(records.authorId, MEMBER_PLACEHOLDERS.userId),
        not(records.isDeleted),
        matchReadableRecords(MEMBER_PLACEHOLDERS),
      ),
    )
    .limit(MAX_NEW_RECORD_COUNT),
);

const countNewRecords = async (db, member, visitedSequence) =>
  (await selectNewRecords(db, {...member, visitedSequence})).length;

export const listOrgsWithNewCounts = async (context, userId) => {
  const entries = [];
  for (const org of await listOrgs(context, userId)) {
    const member = {orgId: org.id, userId, role: org.role};
    const visitedSequence = await getVisitedSequence(context.db, member);
    entries.push({
      ...org,
      visitedSequence,
      newRecordCount: await countNewRecords(
        context.db,
        member,
        visitedSequence,
      ),
    });
  }
  return entries;
};
