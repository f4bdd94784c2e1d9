import {terminateConnections} from '../../server/dev/database';
import {runInBackground} from '../../src/services/concurrency';
import {FEED_QUERY} from '../../src/stores/feed/queries';
import {joinOrg} from '../support/orgActions';
import {retryUntilSuccess} from './environment';
import {selectItem} from './plan';

const MAX_OFFLINE_STEP_COUNT = 200;
// The server retries three times, so the longer bursts reach the phone.
const BURST_LENGTHS = [1, 1, 2, 3, 6, 12, 24];

const DRIVE_ERROR_BURSTS = [
  {status: 403, reason: 'userRateLimitExceeded'},
  {status: 403, reason: 'storageQuotaExceeded', operation: 'write'},
  {status: 429, reason: 'rateLimitExceeded'},
  {status: 500, isAfterApply: true},
  {status: 503},
];

const setDriveFailures = ({backend, owner}, failures) =>
  backend.google.faults.setSwitches(owner.account.email, {failures});

const failDriveCalls = ({environment, choice}) =>
  setDriveFailures(
    environment,
    Array(selectItem(BURST_LENGTHS, choice)).fill(
      selectItem(DRIVE_ERROR_BURSTS, choice),
    ),
  );

const selectOperation = choice =>
  selectItem(['write', 'write', 'delete', 'download'], choice);

const forbidDriveCall = ({environment, choice}) =>
  setDriveFailures(environment, [
    {status: 403, reason: 'forbidden', operation: selectOperation(choice)},
  ]);

/** The server's call times out, and Drive applies it as late as the next checkpoint. */
const timeOutDriveCall = ({environment, choice}) => {
  const barrier = new Promise(resolve =>
    environment.barrierResolvers.push(resolve),
  );
  setDriveFailures(environment, [
    {barrier, operation: selectOperation(choice)},
  ]);
};

const disconnectPhone = ({environment, phone, choice}) => {
  phone.setOnline(false);
  environment.reconnectStepByPhone.set(
    phone,
    environment.stepIndex + (choice % MAX_OFFLINE_STEP_COUNT),
  );
};

/** Reconnects the phones whose offline period has ended. */
export const reconnectPhones = ({reconnectStepByPhone, stepIndex}) => {
  for (const [phone, reconnectStep] of reconnectStepByPhone) {
    if (reconnectStep <= stepIndex) {
      reconnectStepByPhone.delete(phone);
      phone.setOnline(true);
    }
  }
};

export const restartInstance = async instance => {
  const [exitCode, signal] = await instance.kill();
  if (signal !== 'SIGKILL') {
    throw new Error(`The server had crashed with exitCode ${exitCode}`);
  }
  await instance.start();
};

/** The removal retires keys while the other phones have writes queued under them. */
const replaceMember = async ({environment, choice}) => {
  const {owner, phones, ledger} = environment;
  const removedPhone = selectItem(phones.slice(1), choice);
  phones.splice(phones.indexOf(removedPhone), 1);
  ledger.abandonWrites(removedPhone.org.records.listOutboxEntries());
  owner.setOnline(true);
  await retryUntilSuccess(async () => {
    await owner.org.snapshot.refreshSnapshot();
    const {membersById} = owner.org.members.store.getState();
    if (membersById[removedPhone.userId].status === 'active') {
      await owner.org.admin.removeMember(removedPhone.userId);
    }
  });
  const newPhone = await retryUntilSuccess(environment.addPhone);
  const {code} = await retryUntilSuccess(() =>
    owner.org.invites.createInvite({usesLeft: 2}),
  );
  await retryUntilSuccess(() => joinOrg(newPhone, code));
  phones.push(newPhone);
};

/** A change of role makes the member's phone reset its cache. */
const toggleRole = async ({environment: {owner, phones}, choice}) => {
  const {userId} = selectItem(phones.slice(1), choice);
  const member = owner.org.members.store.getState().membersById[userId];
  const role = member?.role === 'admin' ? 'member' : 'admin';
  owner.setOnline(true);
  await retryUntilSuccess(() => owner.org.admin.setRole(userId, role));
};

/** The job may fail, as a scheduled run does under a fault. */
const startArchiveJob = ({environment, choice}) => {
  const instance = selectItem(environment.backend.instances, choice);
  environment.backgroundTasks.push(
    Promise.allSettled([instance.runJob('build_archives')]),
  );
};

/** Ends every fault in progress. */
export const clearFaults = async environment => {
  setDriveFailures(environment, []);
  environment.barrierResolvers.splice(0).forEach(resolve => resolve());
  for (const phone of environment.phones) {
    phone.setOnline(true);
    phone.restoreDownlink();
  }
  await Promise.all(environment.backgroundTasks.splice(0));
};

/** Faults, and the background work that races with them. The shape is that of `WRITES`. */
export const FAULTS = {
  disconnectPhone: {weight: 10, run: disconnectPhone},
  loseAcknowledgement: {weight: 12, run: ({phone}) => phone.breakDownlink()},
  killApp: {weight: 4, run: ({phone}) => phone.killApp()},
  killServer: {
    weight: 0.6,
    run: ({environment, choice}) =>
      restartInstance(selectItem(environment.backend.instances, choice)),
  },
  disconnectDatabase: {
    weight: 3,
    run: ({environment}) =>
      terminateConnections(environment.backend.databaseUrl),
  },
  failDriveCalls: {weight: 10, run: failDriveCalls},
  forbidDriveCall: {weight: 3, run: forbidDriveCall},
  timeOutDriveCall: {weight: 2, run: timeOutDriveCall},
  replaceMember: {weight: 0.6, run: replaceMember},
  toggleRole: {weight: 1, run: toggleRole},
  startArchiveJob: {weight: 2, run: startArchiveJob},
  loadFeedPage: {
    weight: 15,
    run: ({phone}) =>
      runInBackground(phone.org.records.loadNextPage(FEED_QUERY)),
  },
};
