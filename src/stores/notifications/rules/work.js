import {getDateInZone} from '../../../domain/calendarDates';
import {
  formatInstantDate,
  formatPeriod,
  formatShift,
} from '../../../i18n/workFormatters';
import {selectLeave} from '../../work/selectors';

const SHIFT_RULE = {area: 'work', recordType: 'shift', tone: 'indigo'};

// The preview holds dates only, because a banner can be read over a shoulder.
const describeLeave = request => ({
  route: {name: 'LeaveDetail', params: {requestId: request.id}},
  preview: formatPeriod(request.data),
});

const describeParentLeave = async ({parentId}, {records}) => {
  if (!records.getRecord(parentId)) {
    await records.loadAllPages({type: 'leave_request', id: parentId});
  }
  const request = records.getRecord(parentId);
  return request?.data && describeLeave(request);
};

const matchNewRequest = ({record, previous}, {records}) =>
  !previous &&
  selectLeave(records, {id: record.id})[0]?.status === 'pending' &&
  describeLeave(record);

const matchDecision =
  status =>
  ({record}, org) =>
    record.authorId === org.userId &&
    record.data?.status === status &&
    describeParentLeave(record, org);

const describeShift = ({effectiveAt, data}) => ({
  route: {
    name: 'Schedule',
    params: {date: getDateInZone(effectiveAt), showsOwnShifts: true},
  },
  preview: data ? formatShift(data) : formatInstantDate(effectiveAt),
});

/** One action, such as copying a week, notifies each member once. */
const matchAddedShift = ({record}, org) =>
  record.authorId === org.userId &&
  record.data?.batch?.index === 0 && {
    ...describeShift(record),
    values: {count: record.data.batch.size},
  };

const matchChangedShift = ({record}, org) =>
  record.authorId === org.userId &&
  record.data?.previous &&
  describeShift(record);

/** Deleting a team deletes its past shifts too, which are of no interest. */
const matchRemovedShift = ({record}, org) =>
  record.authorId === org.userId &&
  record.isDeleted &&
  getDateInZone(record.effectiveAt) >=
    getDateInZone(org.client.getServerTimeMs()) &&
  describeShift(record);

export const WORK_NOTIFICATION_RULES = [
  {
    area: 'work',
    kind: 'leaveRequested',
    recordType: 'leave_request',
    icon: 'clipboard-check-outline',
    tone: 'yellow',
    matchChange: matchNewRequest,
  },
  {
    area: 'work',
    kind: 'leaveApproved',
    recordType: 'leave_decision',
    icon: 'check',
    tone: 'teal',
    matchChange: matchDecision('approved'),
  },
  {
    area: 'work',
    kind: 'leaveRejected',
    recordType: 'leave_decision',
    icon: 'close',
    tone: 'red',
    matchChange: matchDecision('rejected'),
  },
  {
    area: 'work',
    kind: 'leaveCancelled',
    recordType: 'leave_cancellation',
    icon: 'calendar-remove-outline',
    tone: 'yellow',
    matchChange: ({record}, org) =>
      record.data && describeParentLeave(record, org),
  },
  {
    ...SHIFT_RULE,
    kind: 'shiftAdded',
    icon: 'calendar-plus',
    matchChange: matchAddedShift,
  },
  {
    ...SHIFT_RULE,
    kind: 'shiftChanged',
    icon: 'calendar-edit',
    matchChange: matchChangedShift,
  },
  {
    ...SHIFT_RULE,
    kind: 'shiftRemoved',
    icon: 'calendar-remove',
    matchChange: matchRemovedShift,
  },
];
