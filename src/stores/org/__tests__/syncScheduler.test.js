import {createSyncScheduler} from '../syncScheduler';

const buildOrg = () => ({
  client: {realtime: {isOpen: () => true, subscribe: jest.fn()}},
  snapshot: {refreshSnapshot: jest.fn()},
  records: {
    flushOutbox: jest.fn(),
    pullChanges: jest.fn().mockResolvedValue(),
    reloadUnreadableRecords: jest.fn(),
    subscribeToResets: jest.fn(),
  },
  isAvailable: () => true,
  subscribeToPush: jest.fn(),
  onClose: jest.fn(),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('catches up within 75 s when no push arrives', async () => {
  const org = buildOrg();
  await createSyncScheduler(org, [])();
  org.records.pullChanges.mockClear();

  jest.advanceTimersByTime(75_000);

  expect(org.records.pullChanges).toHaveBeenCalledTimes(1);
});

it('synchronizes the features after a cache reset', async () => {
  const org = buildOrg();
  const feature = {synchronize: jest.fn()};
  createSyncScheduler(org, [feature]);
  const [[handleReset]] = org.records.subscribeToResets.mock.calls;

  handleReset();
  await jest.advanceTimersByTimeAsync(0);

  expect(feature.synchronize).toHaveBeenCalledTimes(1);
});
