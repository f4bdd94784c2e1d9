import {describe, expect, it} from 'vitest';
import WebSocket from 'ws';
import {createFakeRecoveryKeyBackup} from '../../dev/recoveryKeyBackup.fake';
import {
  addToDate,
  getDateInZone,
  getPeriod,
  resolveTimeRange,
  toInstant,
} from '../../src/domain/calendarDates';
import {selectAttendance} from '../../src/stores/work/selectors';
import {setUpBackend} from '../support/backend';
import {createOrg} from '../support/orgActions';
import {ZONE, commitAttendance} from '../support/work';

const {backend, createPhone, createOrgPhones} = setUpBackend();

const CLOCK_OFFSET_MS = 45 * 60_000;
const PAST_DATE = addToDate(getDateInZone(Date.now(), ZONE), {days: -3});

const listEntries = phone => selectAttendance(phone.org.records);

const waitUntilClockMeasured = phone =>
  expect
    .poll(() => phone.client.heartbeat.store.getState().isMeasured)
    .toBe(true);

/** To a phone that uses this socket, the server's clock is `CLOCK_OFFSET_MS` ahead of its own. */
class OffsetClockWebSocket extends WebSocket {
  emit(event, data, ...rest) {
    if (event !== 'message') {
      return super.emit(event, data, ...rest);
    }
    const frame = JSON.parse(data, (key, value) =>
      key === 'serverTimeMs' ? value + CLOCK_OFFSET_MS : value,
    );
    return super.emit(event, JSON.stringify(frame), ...rest);
  }
}

class UnreachableWebSocket extends WebSocket {
  constructor(...args) {
    super(...args);
    queueMicrotask(() => this.terminate());
  }
}

const createSlowClockPhone = async () => {
  const phone = await createPhone({
    adapterOverrides: {WebSocket: OffsetClockWebSocket},
  });
  await createOrg(phone);
  await waitUntilClockMeasured(phone);
  return phone;
};

const getMinutesAhead = instant =>
  Math.round((Date.parse(instant) - Date.now()) / 60_000);

describe('a phone whose clock is 45 minutes slow', () => {
  it("checks in at the server's time", async () => {
    const phone = await createSlowClockPhone();

    await phone.org.work.checkIn();

    expect(getMinutesAhead(listEntries(phone)[0].checkInAt)).toBe(45);
  });

  it("checks in at the server's time after an offline launch", async () => {
    const phone = await createSlowClockPhone();
    phone.setOnline(false);
    phone.adapters.WebSocket = UnreachableWebSocket;
    await phone.restartApp();

    await phone.org.work.checkIn();

    expect(getMinutesAhead(listEntries(phone)[0].checkInAt)).toBe(45);
  });
});

it('keeps the time of an offline check-in and labels it for admins', async () => {
  const [admin, member] = await createOrgPhones('Ada', 'Ben');
  member.setOnline(false);
  await member.org.work.checkIn();
  const [{checkInAt}] = listEntries(member);

  member.setOnline(true);

  await expect
    .poll(() => listEntries(admin))
    .toMatchObject([{checkInAt, flags: ['offline']}]);
});

it('ends with the same single entry on two phones that check in at once', async () => {
  const adapterOverrides = {
    recoveryKeyBackup: createFakeRecoveryKeyBackup(backend.googleUrl),
  };
  const firstPhone = await createPhone({adapterOverrides});
  const {orgId} = await createOrg(firstPhone);
  const secondPhone = await createPhone({
    adapterOverrides,
    account: firstPhone.account,
  });
  await secondPhone.client.orgList.openOrg(orgId);
  await secondPhone.org.synchronize();
  const phones = [firstPhone, secondPhone];

  await Promise.allSettled(phones.map(phone => phone.org.work.checkIn()));
  await expect
    .poll(() => phones.flatMap(phone => phone.org.records.listOutboxEntries()))
    .toEqual([]);
  await Promise.all(phones.map(phone => phone.org.synchronize()));

  expect(listEntries(firstPhone)).toHaveLength(1);
  expect(listEntries(secondPhone)).toEqual(listEntries(firstPhone));
});

it('rejects a second check-in after the check-out', async () => {
  const [phone] = await createOrgPhones('Ada');
  await phone.org.work.checkIn();
  await phone.org.work.checkOut(listEntries(phone)[0]);

  await expect(phone.org.work.checkIn()).rejects.toMatchObject({
    code: 'already_checked_in',
  });
});

it('sends a failed check-in together with its check-out', async () => {
  const [admin, member] = await createOrgPhones('Ada', 'Ben');
  await admin.org.admin.updateSettings({isPaused: true});
  const id = await member.org.work.checkIn();
  await expect(member.org.records.waitUntilSynced(id)).rejects.toMatchObject({
    code: 'org_paused',
  });
  await admin.org.admin.updateSettings({isPaused: false});
  const [entry] = listEntries(member);

  await member.org.work.checkOut(entry);

  await expect
    .poll(() => listEntries(admin))
    .toMatchObject([
      {checkInAt: entry.checkInAt, checkOutAt: expect.any(String)},
    ]);
});

it('shows a member the day that an admin added for them', async () => {
  const [admin, member] = await createOrgPhones('Ada', 'Ben');
  const {start, end} = resolveTimeRange({
    date: PAST_DATE,
    startTime: '09:00',
    endTime: '13:00',
    zone: ZONE,
  });

  await admin.org.work.addAttendance(
    {userId: member.userId, date: PAST_DATE, zone: ZONE},
    {checkInAt: start, checkOutAt: end},
  );

  await expect
    .poll(() => listEntries(member))
    .toMatchObject([{date: PAST_DATE, minuteCount: 240, flags: ['corrected']}]);
});

it('keeps the times that a correction replaces', async () => {
  const [admin] = await createOrgPhones('Ada');
  const {data} = await commitAttendance(admin, {
    date: PAST_DATE,
    startTime: '09:00',
  });

  await admin.org.work.correctAttendance(listEntries(admin)[0], {
    checkInAt: toInstant(PAST_DATE, '08:00', ZONE),
  });

  expect(listEntries(admin)[0].correction.data.previous).toEqual({
    checkInAt: data.checkInAt,
  });
});

it.each([
  ['check-out', (work, entry) => work.checkOut(entry)],
  [
    'correction',
    (work, entry) =>
      work.correctAttendance(entry, {checkInAt: entry.checkInAt}),
  ],
])('rejects the %s of a deleted entry', async (_, saveChange) => {
  const [admin] = await createOrgPhones('Ada');
  await commitAttendance(admin, {date: PAST_DATE, startTime: '09:00'});
  const [entry] = listEntries(admin);
  await admin.org.records.deleteRecord(entry.id);

  await expect(saveChange(admin.org.work, entry)).rejects.toMatchObject({
    code: 'not_found',
  });
});

it("exports a removed member's hours", async () => {
  const [admin, member] = await createOrgPhones('Ada', 'Ben');
  await commitAttendance(member, {
    date: PAST_DATE,
    startTime: '09:00',
    endTime: '16:30',
  });
  await admin.org.admin.removeMember(member.userId);

  const {text, unreadableCount} = await admin.org.work.buildMonthExport(
    getPeriod(PAST_DATE, 'month'),
    key => key,
  );

  expect(text).toContain(
    `Ben,,${PAST_DATE},${PAST_DATE} 09:00:00,${PAST_DATE} 16:30:00,${ZONE},7.5,450`,
  );
  expect(unreadableCount).toBe(0);
});
