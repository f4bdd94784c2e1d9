import axios from 'axios';
import {
  addToDate,
  getDateInZone,
  getLocalZone,
  getPeriod,
  getWeekday,
  listDates,
  resolveTimeRange,
  toEffectiveAt,
} from '../../src/domain/calendarDates';
import {selectAttendance, selectShifts} from '../../src/stores/work/selectors';
import {GOOGLE_URL} from '../urls';
import {seedRecord} from './seedRecord';

const SHIFT_TIMES = {
  E: {startTime: '08:00', endTime: '16:00'},
  D: {startTime: '09:00', endTime: '17:00'},
  L: {startTime: '10:00', endTime: '18:00'},
  N: {startTime: '22:00', endTime: '06:00'},
};

// Studio Ops, Monday to Sunday. Each letter is a key of SHIFT_TIMES.
const WEEK_PATTERNS = {
  maya: 'DDDLDL-',
  tom: 'EEEE-L-',
  aisha: 'LL-DDL-',
  owen: 'DDD----',
  niamh: '-ELEE-D',
  felix: 'LLDLL--',
  jonas: 'EE--N--',
};

// Leave days are offsets from this week's Monday.
const LEAVE_REQUESTS = [
  {
    login: 'maya',
    type: 'other',
    days: [9, 9],
    status: 'rejected',
    note: 'Launch day, sadly.',
  },
  {login: 'maya', type: 'sick', days: [-11, -10], status: 'approved'},
  {login: 'maya', type: 'annual', days: [-3, -3], status: 'approved'},
  {login: 'maya', type: 'annual', days: [28, 32], status: 'approved'},
  {login: 'maya', type: 'annual', days: [70, 74]},
  {login: 'owen', type: 'annual', days: [3, 4], status: 'approved'},
  {login: 'jonas', type: 'annual', days: [23, 25], status: 'approved'},
  {
    login: 'tom',
    type: 'annual',
    days: [35, 39],
    status: 'approved',
    reason: 'Walking in the Highlands.',
    note: 'Bring back shortbread!',
  },
  {
    login: 'priya',
    type: 'annual',
    days: [21, 25],
    reason: 'My sister’s wedding in Kochi.',
  },
  {
    login: 'callum',
    type: 'other',
    days: [14, 14],
    reason: 'Moving house, at long last.',
  },
];

const TODAY = getDateInZone(Date.now());
const MONDAY = getPeriod(TODAY, 'week').startDate;
const FORGOTTEN_CHECK_OUT = {login: 'tom', date: addToDate(MONDAY, {days: -5})};
const ATTENDANCE_DAY_COUNTS = {maya: 9, tom: 12};
const DEFAULT_ATTENDANCE_DAY_COUNT = 2;

const getLeavePeriod = ({days: [startOffset, endOffset]}) => ({
  startDate: addToDate(MONDAY, {days: startOffset}),
  endDate: addToDate(MONDAY, {days: endOffset}),
});

const listShiftTimes = (login, period) => {
  const leaveDates = LEAVE_REQUESTS.filter(
    request => request.login === login,
  ).flatMap(request => listDates(getLeavePeriod(request)));
  return listDates(period).flatMap(date => {
    const times = SHIFT_TIMES[WEEK_PATTERNS[login][getWeekday(date) - 1]];
    return times && !leaveDates.includes(date)
      ? [{date, ...resolveTimeRange({date, ...times})}]
      : [];
  });
};

const seedShifts = async orgsByLogin => {
  const {maya} = orgsByLogin;
  const team = maya.members.store
    .getState()
    .teams.find(({name}) => name === 'Studio Ops');
  const period = {startDate: MONDAY, endDate: addToDate(MONDAY, {days: 7})};
  const ids = await maya.work.addShifts(
    Object.keys(WEEK_PATTERNS).flatMap(login =>
      listShiftTimes(login, period).map(times => ({
        ...times,
        teamId: team.id,
        userId: orgsByLogin[login].userId,
        zone: getLocalZone(),
      })),
    ),
  );
  await Promise.all(ids.map(maya.records.waitUntilSynced));
};

const seedLeave = async orgsByLogin => {
  for (const {login, type, reason, status, note, days} of LEAVE_REQUESTS) {
    const org = orgsByLogin[login];
    const id = await org.work.saveLeaveRequest({
      type,
      reason,
      ...getLeavePeriod({days}),
    });
    const {version} = await org.records.waitUntilSynced(id);
    if (status) {
      await orgsByLogin.maya.work.decideLeave(
        {id, version, userId: org.userId, ...getLeavePeriod({days})},
        {status, note},
      );
    }
  }
};

const addMinutes = (instant, minuteCount) =>
  new Date(Date.parse(instant) + minuteCount * 60_000).toISOString();

/** Moves `instant` by up to 12 minutes either way, the same for the same `seed`. */
const addJitter = (instant, seed) =>
  addMinutes(instant, ((seed * 7) % 25) - 12);

const seedEntry = async (org, {date, checkInAt, checkOutAt}) => {
  const id = await seedRecord(org, {
    type: 'attendance',
    effectiveAt: toEffectiveAt(date),
    data: {
      zone: getLocalZone(),
      checkInAt,
      checkInSource: 'online',
      ...(checkOutAt && {checkOutAt, checkOutSource: 'online'}),
    },
  });
  await axios.put(`${GOOGLE_URL}/dev/records/${id}/created-at`, {
    createdAt: checkInAt,
    updatedAt: checkOutAt,
  });
};

/** Maya and Tom have no entry for today, so that they can check in. */
const seedAttendance = async (org, login) => {
  const now = new Date().toISOString();
  const dayCount = ATTENDANCE_DAY_COUNTS[login];
  const period = {
    startDate: addToDate(TODAY, {
      days: -(dayCount ?? DEFAULT_ATTENDANCE_DAY_COUNT),
    }),
    endDate: addToDate(TODAY, {days: dayCount ? -1 : 0}),
  };
  for (const [index, {date, start, end}] of listShiftTimes(
    login,
    period,
  ).entries()) {
    const checkInAt = addJitter(start, index + login.length);
    const checkOutAt = addJitter(end, index * 3 + 2);
    const isForgotten =
      login === FORGOTTEN_CHECK_OUT.login && date === FORGOTTEN_CHECK_OUT.date;
    if (checkInAt < now) {
      await seedEntry(org, {
        date,
        checkInAt,
        checkOutAt: checkOutAt < now && !isForgotten ? checkOutAt : undefined,
      });
    }
  }
};

/** Maya corrects Tom's latest check-in and moves Aisha's last shift. */
const seedChanges = async ({maya, tom, aisha}) => {
  const {records, work} = maya;
  await records.loadAllPages({type: 'attendance', authorId: tom.userId});
  const entry = selectAttendance(records, {authorId: tom.userId}).at(-1);
  await records.waitUntilSynced(
    await work.correctAttendance(entry, {
      checkInAt: addMinutes(entry.checkInAt, -45),
      checkOutAt: entry.checkOutAt,
      note: 'Opened up early for the delivery.',
    }),
  );
  const shift = selectShifts(records, {authorId: aisha.userId}).at(-1);
  await work.replaceShift(shift, [
    {
      ...shift,
      start: addMinutes(shift.start, -60),
      end: addMinutes(shift.end, -60),
    },
  ]);
  await records.waitUntilSynced(shift.id);
};

// The steps that enter History run in turn, so that the shifts share one entry.
const seedPlans = async orgsByLogin => {
  await seedRecord(orgsByLogin.maya, {
    type: 'org_settings',
    data: {annualLeaveDayCount: 25},
  });
  await seedShifts(orgsByLogin);
  await seedLeave(orgsByLogin);
};

export const seedWork = async orgsByLogin => {
  await Promise.all([
    seedPlans(orgsByLogin),
    ...Object.keys(WEEK_PATTERNS).map(login =>
      seedAttendance(orgsByLogin[login], login),
    ),
  ]);
  await seedChanges(orgsByLogin);
};
