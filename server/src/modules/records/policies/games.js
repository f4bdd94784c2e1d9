import {and, eq, isNull, sql} from 'drizzle-orm';
import {gamePlayers, games} from '../../../db/schema/games.js';
import {records} from '../../../db/schema/records.js';
import {
  ONE_PER_MEMBER_AND_PARENT,
  denyAll,
  isAuthor,
  isAuthorOrAdmin,
  matchAllMembers,
  matchAnyRule,
  matchAuthor,
} from './rules.js';

const matchActivityAuthor = viewer => sql`exists (
  select from ${records} activity
  where activity.id = ${records.parentId} and activity.author_id = ${viewer.userId}
)`;

const isRunningGameOfActivity = and(
  eq(games.activityId, records.parentId),
  isNull(games.endedAt),
);

const matchHost = viewer => sql`exists (
  select from ${games}
  where ${isRunningGameOfActivity} and ${games.hostId} = ${viewer.userId}
)`;

// A player learns a file's ref and key only from the frame that introduces its question.
const matchPlayers = viewer => sql`exists (
  select from ${games} join ${gamePlayers} on ${gamePlayers.gameId} = ${games.id}
  where ${isRunningGameOfActivity} and ${gamePlayers.userId} = ${viewer.userId}
)`;

const isActivityAuthor = write =>
  isAuthor(write) && write.parent.authorId === write.member.userId;

const matchGameAwaitingResult = ({member, record, attributes}) =>
  and(
    eq(games.hostId, member.userId),
    eq(games.eventId, record.parentId),
    sql`${games.id}::text = ${String(attributes.gameId)}`,
    isNull(games.resultId),
  );

export const GAMES_POLICIES = {
  question_set: {
    parentTypes: ['activity'],
    uniqueBy: ['parentId'],
    readers: matchAnyRule(matchAuthor, matchHost),
    mediaReaders: matchAnyRule(matchAuthor, matchHost, matchPlayers),
    canCreate: isActivityAuthor,
    canUpdate: isAuthor,
    canDelete: isAuthor,
  },
  photo_submission: {
    ...ONE_PER_MEMBER_AND_PARENT,
    parentTypes: ['activity'],
    readers: matchAnyRule(matchAuthor, matchActivityAuthor, matchHost),
    mediaReaders: matchAnyRule(
      matchAuthor,
      matchActivityAuthor,
      matchHost,
      matchPlayers,
    ),
  },
  game_result: {
    parentTypes: ['event'],
    requiresEffectiveAt: true,
    readers: matchAllMembers,
    canCreate: async write =>
      isAuthor(write) &&
      (await write.db.$count(games, matchGameAwaitingResult(write))) > 0,
    canUpdate: denyAll,
    canDelete: isAuthorOrAdmin,
    onWrite: async ({db}, write) => {
      await db
        .update(games)
        .set({resultId: write.record.id})
        .where(matchGameAwaitingResult(write));
    },
  },
};
