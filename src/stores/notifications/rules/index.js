import {ACTIVITIES_NOTIFICATION_RULES} from './activities';
import {CHAT_NOTIFICATION_RULES} from './chat';
import {EVENTS_NOTIFICATION_RULES} from './events';
import {FEED_NOTIFICATION_RULES} from './feed';
import {REPORT_NOTIFICATION_RULES} from './reports';
import {WORK_NOTIFICATION_RULES} from './work';

/**
 * A rule is `{area, kind, recordType, icon, tone, matchChange}`. `matchChange({record, previous}, org)` receives
 * a change made by another member (`record.data` is null for a deletion), may be async, and returns a falsy
 * value or `{route: {name, params}, values?, preview?}`. The first matching rule applies.
 *
 * Its text is `<area>.notifications.<kind>.text`, given `actor` and `values`; its switch is `.label`.
 * With `isBannerOnly`, it does not enter the inbox.
 */
export const NOTIFICATION_RULES = [
  ...FEED_NOTIFICATION_RULES,
  ...CHAT_NOTIFICATION_RULES,
  ...REPORT_NOTIFICATION_RULES,
  ...EVENTS_NOTIFICATION_RULES,
  ...ACTIVITIES_NOTIFICATION_RULES,
  ...WORK_NOTIFICATION_RULES,
];
