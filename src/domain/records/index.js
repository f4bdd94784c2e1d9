import {v5 as createUuidV5} from 'uuid';
import {z} from 'zod';
import {AppError} from '../appError';
import {ACTIVITIES_RECORD_TYPES} from './activities';
import {CHAT_RECORD_TYPES} from './chat';
import {EVENTS_RECORD_TYPES} from './events';
import {FEED_RECORD_TYPES} from './feed';
import {GAMES_RECORD_TYPES} from './games';
import {listMediaFiles} from './media';
import {ORG_RECORD_TYPES} from './org';
import {WORK_RECORD_TYPES} from './work';

/**
 * Each type has a zod `schema` for its plaintext, and optionally:
 *
 * - `listMedia(data)`: the media items that the record holds
 * - `uniqueBy`: the routing fields from which its id is derived, as in the server's policy
 * - `hasScopeParent`: `parentId` names the key scope instead of a record
 * - `keepsTombstones`: a deleted record's metadata is fetched and cached, so that a list can mark its position
 * - `realtimeEvent`: the WebSocket event that carries its writes while the socket is open
 */
export const RECORD_TYPES = {
  ...FEED_RECORD_TYPES,
  ...CHAT_RECORD_TYPES,
  ...EVENTS_RECORD_TYPES,
  ...ACTIVITIES_RECORD_TYPES,
  ...GAMES_RECORD_TYPES,
  ...WORK_RECORD_TYPES,
  ...ORG_RECORD_TYPES,
};

export const keepsTombstones = type =>
  RECORD_TYPES[type]?.keepsTombstones ?? false;

export const deriveRecordId = (orgId, record) =>
  createUuidV5(
    [
      record.type,
      ...RECORD_TYPES[record.type].uniqueBy.map(field => record[field]),
    ].join(':'),
    orgId,
  );

export const parseRecordData = (type, data) => {
  const result = RECORD_TYPES[type].schema.safeParse(data);
  if (!result.success) {
    throw new AppError(
      'invalid_request',
      `Invalid ${type} data: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
};

export const listRecordFiles = ({type, data}) =>
  data ? listMediaFiles(RECORD_TYPES[type].listMedia?.(data) ?? []) : [];
