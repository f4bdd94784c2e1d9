import {getRuleId} from '../../domain/notifications';
import {NOTIFICATION_RULES} from './rules';

// More than the two lines that a row shows.
const MAX_PREVIEW_LENGTH = 300;

/** Rules for different record types may share an id, and so a switch. */
export const findRule = ({ruleId, recordType}) =>
  NOTIFICATION_RULES.find(
    rule => getRuleId(rule) === ruleId && rule.recordType === recordType,
  );

const shortenPreview = preview =>
  preview?.replace(/\s+/g, ' ').slice(0, MAX_PREVIEW_LENGTH);

const listEnabledRules = ({client}, recordType) => {
  const {areNotificationsOn, mutedRuleIds} =
    client.preferences.store.getState();
  return NOTIFICATION_RULES.filter(
    rule =>
      areNotificationsOn &&
      rule.recordType === recordType &&
      !mutedRuleIds.includes(getRuleId(rule)),
  );
};

/** Resolves to the entry of the first enabled rule that matches another member's `change`, or to null. */
export const buildEntry = async (org, change) => {
  const {record} = change;
  if (record.updatedBy === org.userId || record.unreadableReason) {
    return null;
  }
  for (const rule of listEnabledRules(org, record.type)) {
    const match = await rule.matchChange(change, org);
    if (match) {
      return {
        ...match,
        preview: shortenPreview(match.preview),
        ruleId: getRuleId(rule),
        recordId: record.id,
        recordType: record.type,
        parentId: record.parentId,
        version: record.version,
        actorId: record.updatedBy,
        at: record.updatedAt,
        isDeletion: record.isDeleted,
        isRead: false,
      };
    }
  }
  return null;
};

/** Replaces the text that `entry` quotes after an edit, so that removed text does not remain in the inbox. */
export const refreshEntryText = async (org, entry) => {
  const record = org.records.getRecord(entry.recordId);
  const match =
    record?.data && (await findRule(entry).matchChange({record}, org));
  return {...entry, ...match, preview: shortenPreview(match?.preview)};
};
