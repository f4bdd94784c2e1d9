import {hash} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {ApiError} from '../../errors.js';
import {createBatchQueue} from './batchQueue.js';

const STATUS_BY_ERROR_CODE = {
  forbidden: 403,
  org_paused: 403,
  already_answered: 409,
  answer_late: 409,
};

/**
 * Authorizes and inserts a batch in one statement, and returns one row per answer.
 *
 * - The share lock makes the host's `locked` state wait, so the answer count that the host then gets is final.
 * - The update changes nothing. It returns a row that a concurrent batch inserted, which a select would not see.
 * - Inserting in `user_id` order keeps concurrent batches from deadlocking.
 */
const insertAnswers = async (db, gameId, answers) => {
  const toArray = field => sql.param(answers.map(answer => answer[field]));
  const {rows} = await db.execute(sql`
    with game as (
      select * from games where id = ${gameId} for share
    ), checked as (
      select answer.*, game.org_id, game.host_id, orgs.is_paused,
        (
          select role from memberships
          where org_id = game.org_id and user_id = answer.user_id and status = 'active'
        ) as role,
        (
          select true from game_players
          where game_id = game.id and user_id = answer.user_id
        ) as is_player,
        game.phase = 'question' and game.question_index = answer.question_index
          and to_timestamp(answer.received_at_ms / 1000) < game.deadline_at as is_open
      from unnest(
        ${toArray('questionIndex')}::int[], ${toArray('userId')}::uuid[],
        ${toArray('contentHash')}::text[], ${toArray('receivedAtMs')}::float8[]
      ) with ordinality as answer(question_index, user_id, content_hash, received_at_ms, ordinal)
      left join (game join orgs on orgs.id = game.org_id) on true
    ), saved as (
      insert into game_answers (game_id, question_index, user_id, content_hash, received_at)
      select distinct on (user_id)
        ${gameId}::uuid, question_index, user_id, content_hash, to_timestamp(received_at_ms / 1000)
      from checked
      where is_open and is_player and (role = 'admin' or (role = 'member' and not is_paused))
      order by user_id, ordinal
      on conflict (game_id, question_index, user_id) do update set received_at = game_answers.received_at
      returning question_index, user_id, content_hash, received_at
    )
    select org_id as "orgId", host_id as "hostId", is_open as "isOpen",
      is_player and role is not null as "isPlayer",
      is_paused and role <> 'admin' as "isPaused",
      round(1000 * date_part('epoch', coalesce(saved.received_at, (
        select received_at from game_answers stored
        where (stored.game_id, stored.question_index, stored.user_id, stored.content_hash)
          = (${gameId}, checked.question_index, checked.user_id, checked.content_hash)
      )))) as "receivedAtMs"
    from checked left join saved using (question_index, user_id, content_hash)
    order by ordinal
  `);
  return rows;
};

const getErrorCode = ({isPlayer, isPaused, isOpen, receivedAtMs}) => {
  if (!isPlayer) {
    return 'forbidden';
  }
  if (isPaused) {
    return 'org_paused';
  }
  if (receivedAtMs === null) {
    return isOpen ? 'already_answered' : 'answer_late';
  }
  return null;
};

/** Sends the host one frame with the batch's accepted answers. */
const forwardAnswers = (hub, gameId, answers, rows) => {
  const acceptedAnswers = answers
    .map(({userId, questionIndex, keyId, envelope}, index) => ({
      userId,
      questionIndex,
      keyId,
      envelope,
      receivedAtMs: rows[index].receivedAtMs,
    }))
    .filter((answer, index) => !getErrorCode(rows[index]));
  if (acceptedAnswers.length > 0) {
    const [{orgId, hostId}] = rows;
    hub.sendToUsers([hostId], 'game.answer', {
      orgId,
      gameId,
      answers: acceptedAnswers,
    });
  }
};

export const createAnswerQueue = ({db, hub}) =>
  createBatchQueue(async (gameId, answers) => {
    const rows = await insertAnswers(db, gameId, answers);
    forwardAnswers(hub, gameId, answers, rows);
    return rows;
  });

/** A repeated answer, identified by its hash, keeps its first arrival time and is forwarded again. */
export const submitAnswer = async ({enqueueAnswer}, {userId, payload}) => {
  const {gameId, questionIndex, keyId, envelope} = payload;
  const row = await enqueueAnswer(gameId, {
    questionIndex,
    keyId,
    envelope,
    userId,
    receivedAtMs: Date.now(),
    contentHash: hash(
      'sha256',
      keyId + envelope.iv + envelope.ciphertext,
      'base64',
    ),
  });
  const errorCode = getErrorCode(row);
  if (errorCode) {
    throw new ApiError(
      STATUS_BY_ERROR_CODE[errorCode],
      errorCode,
      `userId ${userId} cannot answer questionIndex ${questionIndex} of gameId ${gameId}`,
    );
  }
  return {receivedAtMs: row.receivedAtMs};
};
