import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const POLLS_PER_RESUME = 15;
const TIMEOUT_MS = 120_000;

// A member answers these with Retry.
const TRANSIENT_CODES = [
  'network_error',
  'timeout',
  'drive_full',
  'file_missing',
];
// The record, its parent or the conversation's other member is gone, so a member answers these with Discard.
const PERMANENT_CODES = [
  'record_deleted',
  'parent_not_found',
  'recipient_unavailable',
];

const resolveFailedEntries = async ({ledger}, {org: {records}}) => {
  const entries = records.listOutboxEntries();
  const resolveEntry = ({id, type, errorCode}) => {
    if (TRANSIENT_CODES.includes(errorCode)) {
      return records.retryRecord(id);
    }
    if (!PERMANENT_CODES.includes(errorCode)) {
      throw new Error(`${type} ${id} failed with unexpected code ${errorCode}`);
    }
    ledger.abandonWrites(entries.filter(entry => entry.id === id));
    return records.discardRecord(id);
  };
  await Promise.all(entries.filter(entry => entry.errorCode).map(resolveEntry));
};

/** Skips backoff delays, which would otherwise take most of a run. */
const resumePhone = async (environment, phone) => {
  phone.client.realtime.reconnectNow();
  phone.org.records.flushOutbox();
  await resolveFailedEntries(environment, phone);
};

const listOnlinePhones = ({phones}) =>
  phones.filter(phone => phone.adapters.network.getValue());

export const resumePhones = environment =>
  Promise.all(
    listOnlinePhones(environment).map(phone => resumePhone(environment, phone)),
  );

/** Resolves once the online phones have at most `maxEntryCount` queued writes in total. */
export const waitForOutboxes = async (environment, maxEntryCount) => {
  const listEntries = () =>
    listOnlinePhones(environment).flatMap(phone =>
      phone.org.records.listOutboxEntries(),
    );
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (let pollCount = 1; listEntries().length > maxEntryCount; pollCount++) {
    if (Date.now() > deadlineMs) {
      throw new Error(
        `${listEntries().length} writes are queued after ${TIMEOUT_MS} ms, the first being ${JSON.stringify(listEntries()[0])}`,
      );
    }
    if (pollCount % POLLS_PER_RESUME === 0) {
      await resumePhones(environment);
    }
    await sleep(POLL_INTERVAL_MS);
  }
};
