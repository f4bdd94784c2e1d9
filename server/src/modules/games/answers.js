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
 * Authorizes and inserts a batch in one statement, and returns one row per answer. The share lock
 * makes the host's `locked` state wait for it, so the answer count that the host then gets is final.
 */
const insertAnswers = async (db, answers) => {
  const toArray = field => sql.param(answers.map(answer => answer[field]));
  const gameIds = [...new Set(answers.map(answer => answer.gameId))];
  const {rows} = await db.execute(sql`
    with game as (
      select * from games where id = any(${sql.param(gameIds)}::uuid[])
      order by id for share
    ), checked as (
      select answer.*, game.org_id, game.host_id, orgs.is_paused,
        (
          select role from memberships
          where org_id = game.org_id and user_id = answer.user_id and status = 'active'
        ) as role,
        (
          select true from game_players
          where game_id = answer.game_id and user_id = answer.user_id
        ) as is_player,
        game.phase = 'question' and game.question_index = answer.question_index
          and to_timestamp(answer.received_at_ms / 1000) < game.deadline_at as is_open
      from unnest(
        ${toArray('gameId')}::uuid[], ${toArray('questionIndex')}::int[], ${toArray('userId')}::uuid[],
        ${toArray('contentHash')}::text[], ${toArray('receivedAtMs')}::float8[]
      ) with ordinality as answer(game_id, question_index, user_id, content_hash, received_at_ms, ordinal)
      left join (game join orgs on orgs.id = game.org_id) on game.id = answer.game_id
    ), inserted as (
      insert into game_answers (game_id, question_index, user_id, content_hash, received_at)
      select game_id, question_index, user_id, content_hash, to_timestamp(received_at_ms / 1000)
      from checked
      where is_open and is_player and (role = 'admin' or (role = 'member' and not is_paused))
      order by ordinal
      on conflict do nothing
      returning game_id, question_index, user_id, content_hash
    )
    select org_id as "orgId", host_id as "hostId", is_open as "isOpen",
      is_player and role is not null as "isPlayer",
      is_paused and role <> 'admin' as "isPaused",
      case
        when (game_id, question_index, user_id, content_hash) in (select * from inserted)
        then received_at_ms
        else (
          select round(extract(epoch from stored.received_at) * 1000)::float8
          from game_answers stored
          where (stored.game_id, stored.question_index, stored.user_id, stored.content_hash)
            = (checked.game_id, checked.question_index, checked.user_id, checked.content_hash)
        )
      end as "receivedAtMs"
    from checked order by ordinal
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

/** Sends each host one frame with the batch's accepted answers. */
const forwardAnswers = (hub, answers, rows) => {
  const framesByGameId = new Map();
  answers.forEach(({gameId, userId, questionIndex, keyId, envelope}, index) => {
    if (getErrorCode(rows[index])) {
      return;
    }
    const {orgId, hostId, receivedAtMs} = rows[index];
    if (!framesByGameId.has(gameId)) {
      framesByGameId.set(gameId, {hostId, orgId, gameId, answers: []});
    }
    framesByGameId
      .get(gameId)
      .answers.push({userId, questionIndex, receivedAtMs, keyId, envelope});
  });
  return Promise.all(
    [...framesByGameId.values()].map(({hostId, ...payload}) =>
      hub.sendToUsers([hostId], 'game.answer', payload),
    ),
  );
};

export const createAnswerQueue = ({db, hub}) =>
  createBatchQueue(async answers => {
    const rows = await insertAnswers(db, answers);
    await forwardAnswers(hub, answers, rows);
    return rows;
  });

/** A repeated answer, identified by its hash, keeps its first arrival time and is forwarded again. */
export const submitAnswer = async ({enqueueAnswer}, {userId, payload}) => {
  const {gameId, questionIndex, keyId, envelope} = payload;
  const row = await enqueueAnswer({
    gameId,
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
