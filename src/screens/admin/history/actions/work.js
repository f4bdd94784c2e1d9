import {getDateInZone} from '../../../../domain/calendarDates';
import {formatLeave} from '../../../../i18n/workFormatters';
import {selectAttendance, selectLeave} from '../../../../stores/work/selectors';
import {
  describeCorrectionChange,
  describeSettingsChange,
  describeShiftChange,
} from './workChanges';

const getSubjectContext = ({actorId, details: {authorId}}, viewerId) => {
  if (authorId === viewerId) {
    return 'own';
  }
  return authorId === actorId ? 'self' : undefined;
};

/** "approved Jonas Berg’s leave", "approved your leave" or "approved their own leave". */
const formatAction = ({entry, org, t, getMemberName}) =>
  t(`work.history.${entry.action}`, {
    name: getMemberName(entry.details.authorId),
    context: getSubjectContext(entry, org.userId),
  });

const describeDeletion = input => ({text: formatAction(input)});

const describeLeave = input => {
  const [request] = selectLeave(input.org.records, {id: input.entry.targetRef});
  return {
    text: formatAction(input),
    detail: request && formatLeave(request),
    route: request && {name: 'LeaveDetail', params: {requestId: request.id}},
  };
};

const describeCorrection = input => {
  const {entry, org} = input;
  const [attendance] = selectAttendance(org.records, {id: entry.targetRef});
  return {
    text: formatAction(input),
    ...(attendance && {
      ...describeCorrectionChange(attendance, entry.details.version),
      route: {
        name: 'Attendance',
        params: {userId: attendance.userId, date: attendance.date},
      },
    }),
  };
};

const describeShift = input => {
  const {entry, record, org, t} = input;
  const {teamId, shiftCount, version} = entry.details;
  const route = record && {
    name: 'Schedule',
    params: {teamId, date: getDateInZone(record.effectiveAt)},
  };
  const teamName = org.records.getRecord(teamId)?.data?.name;
  if (shiftCount > 1) {
    return {
      text: t('work.history.shift.batch', {count: shiftCount}),
      detail: teamName,
      route,
    };
  }
  return {
    text: formatAction(input),
    detail: teamName,
    ...describeShiftChange(record, version),
    route,
  };
};

const LEAVE_ACTION = {
  category: 'work',
  recordType: 'leave_request',
  describeEntry: describeLeave,
};
const SHIFT_ACTION = {
  category: 'work',
  tone: 'indigo',
  recordType: 'shift',
  describeEntry: describeShift,
};
const DELETION_ACTION = {
  category: 'work',
  tone: 'red',
  describeEntry: describeDeletion,
};
const SETTINGS_ACTION = {
  category: 'settings',
  icon: 'cog-outline',
  tone: 'yellow',
  recordType: 'org_settings',
  describeEntry: ({entry, record, t}) => ({
    text: t('work.history.settingsChanged'),
    ...describeSettingsChange(record, entry.details.version, t),
    route: {name: 'LeaveSettings'},
  }),
};

export const WORK_HISTORY_ACTIONS = {
  'leave.approved': {...LEAVE_ACTION, icon: 'check', tone: 'teal'},
  'leave.rejected': {...LEAVE_ACTION, icon: 'close', tone: 'red'},
  'leave.cancelled': {
    ...LEAVE_ACTION,
    icon: 'calendar-remove-outline',
    tone: 'yellow',
  },
  'attendance.corrected': {
    category: 'work',
    icon: 'clock-edit-outline',
    tone: 'blue',
    recordType: 'attendance',
    describeEntry: describeCorrection,
  },
  'attendance.deleted': {...DELETION_ACTION, icon: 'clock-remove-outline'},
  'shift.created': {...SHIFT_ACTION, icon: 'calendar-plus'},
  'shift.updated': {...SHIFT_ACTION, icon: 'calendar-edit'},
  'shift.deleted': {...DELETION_ACTION, icon: 'calendar-remove'},
  'org_settings.created': SETTINGS_ACTION,
  'org_settings.updated': SETTINGS_ACTION,
};
