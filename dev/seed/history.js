import axios from 'axios';
import {DateTime} from 'luxon';
import {selectLeave} from '../../src/stores/work/selectors';
import {GOOGLE_URL} from '../urls';

// One entry at each of these hours per day, newest first.
const ENTRY_HOURS = [16, 13, 9];
// Days before today. Older entries continue one day at a time.
const RECENT_DAY_OFFSETS = [0, 1, 4, 9];

const getEntryTime = index => {
  const dayIndex = Math.floor(index / ENTRY_HOURS.length);
  if (dayIndex === 0) {
    return DateTime.now().minus({minutes: index * 37});
  }
  return DateTime.now()
    .minus({
      days:
        RECENT_DAY_OFFSETS[dayIndex] ?? RECENT_DAY_OFFSETS.at(-1) + dayIndex,
    })
    .set({
      hour: ENTRY_HOURS[index % ENTRY_HOURS.length],
      minute: (index * 17) % 60,
    });
};

const backdateRecord = ({id}, time) =>
  axios.put(`${GOOGLE_URL}/dev/records/${id}/created-at`, {
    createdAt: time.toISO(),
  });

/** Spreads the entries of the other steps over the last weeks, in their order. A leave request's timeline follows. */
export const seedHistory = async ({maya: {client, orgId, records}}) => {
  const {entries} = await client.api.listHistory(orgId, {limit: 100});
  await records.loadAllPages({type: 'leave_request'});
  for (const [index, {id, action, targetRef}] of entries.entries()) {
    const time = getEntryTime(index);
    await axios.put(`${GOOGLE_URL}/dev/history-entries/${id}/at`, {
      at: time.toISO(),
    });
    if (action.startsWith('leave.')) {
      const [request] = selectLeave(records, {id: targetRef});
      await backdateRecord(request, time.minus({days: 1, minutes: 25}));
      await backdateRecord(request.decision, time);
    }
  }
};
