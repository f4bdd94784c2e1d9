import {CHAT_POLICIES} from './chat.js';
import {EVENTS_POLICIES} from './events.js';
import {FEED_POLICIES} from './feed.js';
import {GAMES_POLICIES} from './games.js';
import {ORG_POLICIES} from './org.js';
import {REPORT_POLICIES} from './reports.js';
import {WORK_POLICIES} from './work.js';

/**
 * @typedef {object} Write
 * @property {object} db
 * @property {object} org
 * @property {object} member The writer's membership row.
 * @property {object} record Routing fields after the write: id, type, parentId, authorId, scopeId, effectiveAt.
 * @property {object} [existing] The index row, unless the write creates the record.
 * @property {object} [parent] The parent's index row, when the parent is a record.
 * @property {object} [attributes] Cleartext values that the writer sent for the policy. They are not stored.
 *
 * @typedef {object} RecordPolicy
 * @property {Function} readers `(viewer) => SQL`: the members who may read the record.
 * @property {Function} [mediaReaders] Like `readers`, for attached media. Defaults to `readers`.
 * @property {(write: Write) => boolean | Promise<boolean>} canCreate
 * @property {(write: Write) => boolean | Promise<boolean>} canUpdate
 * @property {(write: Write) => boolean | Promise<boolean>} canDelete
 * @property {string[]} [parentTypes] Allowed types of the parent record, whose key scope the record shares.
 * @property {boolean} [hasScopeParent] `parentId` names a key scope instead of a record; `canCreate` or `validateWrite` must check it.
 * @property {string[]} [uniqueBy] Routing fields from which the record's id is derived.
 * @property {boolean} [isLastWriteWins] `expectedVersion` is ignored.
 * @property {boolean} [requiresEffectiveAt]
 * @property {boolean} [isWritableWhilePaused]
 * @property {boolean} [isLogged] Every change enters the history.
 * @property {boolean} [isDeletionLogged] The author's deletion enters the history. Another member's always does.
 * @property {number} [writePriority] A `WRITE_PRIORITY` value.
 * @property {(write: Write) => Promise<void>} [validateWrite] Throws when a quota or another rule forbids a create or update.
 * @property {(write: Write) => Promise<void>} [validateChildWrite] Like `validateWrite`, for a child of a record of this type.
 * @property {(transaction: object, write: Write & {row: object}) => Promise<void>} [onWrite] Runs in the committing transaction.
 * @property {(transaction: object, write: Write) => Promise<void>} [onDelete] Runs in the deleting transaction.
 */

/** @type {Record<string, RecordPolicy>} */
export const RECORD_POLICIES = {
  ...FEED_POLICIES,
  ...CHAT_POLICIES,
  ...REPORT_POLICIES,
  ...EVENTS_POLICIES,
  ...GAMES_POLICIES,
  ...WORK_POLICIES,
  ...ORG_POLICIES,
};
