import {CHAT_HISTORY_ACTIONS} from './chat';
import {EVENTS_HISTORY_ACTIONS} from './events';
import {FEED_HISTORY_ACTIONS} from './feed';
import {WORK_HISTORY_ACTIONS} from './work';

/**
 * History action name to `{category, icon, tone, recordType?, describeEntry}`. `category` is `people`, `content`,
 * `events`, `work`, `reports` or `settings`. With `recordType`, the record that `entry.targetRef` names is loaded
 * with its descendants.
 *
 * `describeEntry({entry, record, org, t, getMemberName})` returns `{text, detail?, route?}`, where `text` follows
 * the actor's name ("created an event"). `record` is undefined once deleted.
 */
export const HISTORY_ACTIONS = {
  ...CHAT_HISTORY_ACTIONS,
  ...EVENTS_HISTORY_ACTIONS,
  ...FEED_HISTORY_ACTIONS,
  ...WORK_HISTORY_ACTIONS,
};
