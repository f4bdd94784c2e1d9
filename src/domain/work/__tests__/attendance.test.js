import {toEffectiveAt, toInstant} from '../../calendarDates';
import {
  findCurrentEntry,
  getEntryState,
  joinAttendanceRecords,
} from '../attendance';
import {listPresence} from '../presence';

const LONDON = 'Europe/London';

const parseInstant = (text, zone = LONDON) =>
  toInstant(...text.split(' '), zone);
const parseMs = (text, zone) => Date.parse(parseInstant(text, zone));

/** Times are "yyyy-MM-dd HH:mm". The server received each on time, unless `metadata` says otherwise. */
const buildEntry = ({
  checkIn,
  checkOut,
  zone = LONDON,
  source = 'online',
  metadata,
  corrections = [],
}) => {
  const checkInAt = parseInstant(checkIn, zone);
  const checkOutAt = checkOut && parseInstant(checkOut, zone);
  const record = {
    id: 'entry',
    authorId: 'ada',
    effectiveAt: toEffectiveAt(checkIn.split(' ')[0]),
    createdSequence: 10,
    createdAt: checkInAt,
    updatedAt: checkOutAt ?? checkInAt,
    syncState: 'synced',
    data: {
      zone,
      checkInAt,
      checkInSource: source,
      checkOutAt,
      checkOutSource: 'online',
    },
    ...metadata,
  };
  return joinAttendanceRecords([record], corrections)[0];
};

const buildCorrection = ({checkIn, checkOut, createdSequence = 11}) => ({
  parentId: 'entry',
  createdSequence,
  syncState: 'synced',
  data: {
    checkInAt: parseInstant(checkIn),
    checkOutAt: checkOut && parseInstant(checkOut),
  },
});

describe('overnight work', () => {
  const night = {checkIn: '2027-07-13 18:30', checkOut: '2027-07-14 07:10'};
  const nextMorning = {nowMs: parseMs('2027-07-14 07:10'), today: '2027-07-14'};

  it('counts 12 h 40 on the day of the check-in', () => {
    expect(buildEntry(night)).toMatchObject({
      date: '2027-07-13',
      minuteCount: 12 * 60 + 40,
    });
  });

  it('stays open past midnight', () => {
    const entry = buildEntry({checkIn: night.checkIn});

    expect(findCurrentEntry([entry], nextMorning)).toBe(entry);
  });

  it('allows a check-in on the day of the check-out', () => {
    expect(findCurrentEntry([buildEntry(night)], nextMorning)).toBeUndefined();
  });

  it('counts the extra hour when the clocks go back', () => {
    const entry = buildEntry({
      checkIn: '2027-10-30 22:00',
      checkOut: '2027-10-31 06:00',
    });

    expect(entry.minuteCount).toBe(9 * 60);
  });
});

describe('a forgotten check-out', () => {
  const monday = buildEntry({checkIn: '2027-07-12 09:00'});
  const nowMs = parseMs('2027-07-13 09:05');

  it('offers a check-in the next morning', () => {
    expect(
      findCurrentEntry([monday], {nowMs, today: '2027-07-13'}),
    ).toBeUndefined();
  });

  it('is flagged instead of counted as 24 hours', () => {
    expect(getEntryState(monday, nowMs)).toBe('missingCheckOut');
    expect(monday.minuteCount).toBe(0);
  });
});

describe('an entry', () => {
  const day = {checkIn: '2027-07-13 09:00', checkOut: '2027-07-13 17:00'};

  it('has a duration that agrees with its displayed minutes', () => {
    const entry = buildEntry({
      checkIn: '2027-07-13 09:00:50',
      checkOut: '2027-07-13 17:00:10',
    });

    expect(entry.minuteCount).toBe(8 * 60);
  });

  it('has no flag when the server received both times promptly', () => {
    expect(buildEntry(day).flags).toEqual([]);
  });

  it('is flagged as offline when the phone says so', () => {
    expect(buildEntry({...day, source: 'offline'}).flags).toEqual(['offline']);
  });

  it.each([
    [
      'checkInAt precedes createdAt',
      {createdAt: parseInstant('2027-07-13 09:40')},
    ],
    [
      'checkOutAt follows updatedAt',
      {updatedAt: parseInstant('2027-07-13 15:00')},
    ],
    [
      'checkInAt is not on its date',
      {effectiveAt: toEffectiveAt('2027-07-12')},
    ],
  ])('is unconfirmed when %s', (_, metadata) => {
    expect(buildEntry({...day, metadata}).flags).toEqual(['unconfirmed']);
  });

  it("takes a correction's times", () => {
    const corrections = [
      buildCorrection({
        checkIn: '2027-07-13 08:00',
        checkOut: '2027-07-13 12:00',
      }),
    ];

    expect(buildEntry({...day, source: 'offline', corrections})).toMatchObject({
      minuteCount: 4 * 60,
      flags: ['corrected'],
    });
  });

  it("combines a corrected check-in with the member's later check-out", () => {
    const corrections = [buildCorrection({checkIn: '2027-07-13 10:00'})];

    expect(buildEntry({...day, corrections}).minuteCount).toBe(7 * 60);
  });

  it('ignores the correction of a deleted entry with the same id', () => {
    const corrections = [
      buildCorrection({checkIn: '2027-07-13 10:00', createdSequence: 5}),
    ];

    expect(buildEntry({...day, corrections}).minuteCount).toBe(8 * 60);
  });
});

describe('listPresence', () => {
  const getStatus = ({entries = [], leaveRequests = []}) =>
    listPresence({
      members: [{userId: 'ada'}],
      entries,
      leaveRequests,
      nowMs: parseMs('2027-07-13 23:00'),
      today: '2027-07-13',
    })[0].status;

  it('counts a member whose zone is already on the next date', () => {
    const entry = buildEntry({
      checkIn: '2027-07-14 09:00',
      zone: 'Pacific/Auckland',
    });

    expect(getStatus({entries: [entry]})).toBe('in');
  });

  it('shows a night worker as finished on the day of the check-out', () => {
    const entry = buildEntry({
      checkIn: '2027-07-12 22:00',
      checkOut: '2027-07-13 06:00',
    });

    expect(getStatus({entries: [entry]})).toBe('out');
  });

  it('does not count a forgotten check-out as present', () => {
    expect(
      getStatus({entries: [buildEntry({checkIn: '2027-07-12 09:00'})]}),
    ).toBe('absent');
  });

  it('lists a member first when their shift has started without a check-in', () => {
    const buildShift = (userId, start) => ({
      userId,
      date: '2027-07-13',
      start: parseInstant(start),
      end: parseInstant('2027-07-13 18:00'),
    });

    const presences = listPresence({
      members: ['ada', 'ben', 'cleo'].map(userId => ({userId})),
      entries: [buildEntry({checkIn: '2027-07-13 09:00'})],
      leaveRequests: [],
      shifts: [
        buildShift('ada', '2027-07-13 09:00'),
        buildShift('cleo', '2027-07-13 09:00'),
        buildShift('ben', '2027-07-13 14:00'),
      ],
      nowMs: parseMs('2027-07-13 10:00'),
      today: '2027-07-13',
    });

    expect(presences).toMatchObject([
      {member: {userId: 'cleo'}, isOverdue: true},
      {member: {userId: 'ada'}, isOverdue: false},
      {member: {userId: 'ben'}, isOverdue: false},
    ]);
  });

  it('shows approved leave', () => {
    const request = {
      userId: 'ada',
      status: 'approved',
      startDate: '2027-07-12',
      endDate: '2027-07-13',
    };

    expect(getStatus({leaveRequests: [request]})).toBe('leave');
  });
});
