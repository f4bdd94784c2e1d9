import {EVENTS_HISTORY_ACTIONS} from './events';
import {FEED_HISTORY_ACTIONS} from './feed';
import {PEOPLE_HISTORY_ACTIONS} from './people';
import {REPORT_HISTORY_ACTIONS} from './reports';
import {SETTINGS_HISTORY_ACTIONS} from './settings';
import {WORK_HISTORY_ACTIONS} from './work';

/**
 * History action name to `{category, icon, tone, recordType?, describeEntry}`. `category` is `people`, `content`,
 * `events`, `work`, `reports` or `settings`. With `recordType`, the record that `entry.targetRef` names is loaded
 * with its descendants, unless the action sets `includeChildren` to false.
 *
 * `describeEntry({entry, record, org, t, getMemberName})` returns `{text, detail?, change?, link?, route?}`. `text`
 * follows the actor's name ("created an event"), or stands alone when the entry has no actor. `change` is
 * `{previousValue, value}`, `route` is `{name, params}` and `link` names it. `record` is undefined once deleted.
 */
export const HISTORY_ACTIONS = {
  ...REPORT_HISTORY_ACTIONS,
  ...EVENTS_HISTORY_ACTIONS,
  ...FEED_HISTORY_ACTIONS,
  ...PEOPLE_HISTORY_ACTIONS,
  ...SETTINGS_HISTORY_ACTIONS,
  ...WORK_HISTORY_ACTIONS,
};

// For an action that a newer server writes, and for the deletion of a type that has no sentence of its own.
const UNKNOWN_ACTION = {
  icon: 'history',
  tone: 'neutral',
  describeEntry: ({entry, t, getMemberName}) => ({
    text: entry.action.endsWith('.deleted')
      ? t('admin.history.unknownDeletion', {
          name: getMemberName(entry.details.authorId),
        })
      : t('admin.history.unknownChange'),
  }),
};

export const getHistoryAction = name => HISTORY_ACTIONS[name] ?? UNKNOWN_ACTION;
