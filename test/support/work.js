import {
  resolveTimeRange,
  toEffectiveAt,
  toInstant,
} from '../../src/domain/calendarDates';
import {selectLeave} from '../../src/stores/work/selectors';
import {commitRecord} from './orgActions';

export const ZONE = 'Europe/London';

export const commitTeam = async (admin, phones, name = 'Night desk') => {
  const {id} = await commitRecord(admin, {type: 'team', data: {name}});
  const memberIds = phones.map(phone => phone.userId);
  await admin.org.admin.setTeamMembers(id, memberIds);
  return {id, memberIds};
};

/** Each of `shifts` is `{phone, date, startTime?, endTime?}`, in London. Resolves to the records. */
export const commitShifts = async (admin, team, shifts) => {
  const ids = await admin.org.work.addShifts(
    shifts.map(({phone, date, startTime = '09:00', endTime = '17:00'}) => ({
      ...resolveTimeRange({date, startTime, endTime, zone: ZONE}),
      teamId: team.id,
      userId: phone.userId,
      zone: ZONE,
    })),
  );
  return Promise.all(ids.map(admin.org.records.waitUntilSynced));
};

/** Resolves to the pending leave request. */
export const commitLeaveRequest = async ({org}, fields) => {
  const id = await org.work.saveLeaveRequest({
    type: 'annual',
    endDate: fields.startDate,
    ...fields,
  });
  await org.records.waitUntilSynced(id);
  return selectLeave(org.records, {id})[0];
};

export const commitApprovedLeave = async (admin, phone, fields) => {
  const request = await commitLeaveRequest(phone, fields);
  await admin.org.work.decideLeave(request, {status: 'approved'});
  return request;
};

/** An entry that was made offline in London. Without `endTime` it has no check-out. */
export const commitAttendance = (phone, {date, startTime, endTime}) =>
  commitRecord(phone, {
    type: 'attendance',
    effectiveAt: toEffectiveAt(date),
    data: {
      zone: ZONE,
      checkInAt: toInstant(date, startTime, ZONE),
      checkInSource: 'offline',
      ...(endTime && {
        checkOutAt: resolveTimeRange({date, startTime, endTime, zone: ZONE})
          .end,
        checkOutSource: 'offline',
      }),
    },
  });
