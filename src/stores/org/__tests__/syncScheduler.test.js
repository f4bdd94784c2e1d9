import {createSyncScheduler} from '../syncScheduler';

const buildOrg = () => ({
  client: {realtime: {isOpen: () => true, subscribe: jest.fn()}},
  snapshot: {
    refreshSnapshot: jest.fn(),
    getSnapshot: () => ({memberCount: 500}),
  },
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
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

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

describe('org.changed with 500 members', () => {
  const startScheduler = () => {
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const org = buildOrg();
    const synchronize = createSyncScheduler(org, []);
    const listenersByType = new Map(org.subscribeToPush.mock.calls);
    return {
      synchronize,
      refreshSnapshot: org.snapshot.refreshSnapshot,
      pushChange: () => listenersByType.get('org.changed')({}),
    };
  };

  it('starts no catch-up before its random delay', async () => {
    const {pushChange, refreshSnapshot} = startScheduler();

    pushChange();
    await jest.advanceTimersByTimeAsync(4999);

    expect(refreshSnapshot).not.toHaveBeenCalled();
  });

  it('starts one catch-up for all the pushes within the delay', async () => {
    const {pushChange, refreshSnapshot} = startScheduler();

    pushChange();
    await jest.advanceTimersByTimeAsync(4000);
    pushChange();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(refreshSnapshot).toHaveBeenCalledTimes(1);
  });

  it('starts no catch-up when another began during the delay', async () => {
    const {synchronize, pushChange, refreshSnapshot} = startScheduler();

    pushChange();
    await synchronize();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(refreshSnapshot).toHaveBeenCalledTimes(1);
  });
});
