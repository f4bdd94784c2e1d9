import {randomBytes, randomUUID} from 'node:crypto';
import times from 'lodash/times';
import {createMemoryStorage} from '../../../../dev/node/memoryStorage';
import {createEncryptedStorage} from '../../../services/storage/encryptedStorage';
import {loadSnapshotState, saveSnapshotState} from '../snapshotStorage';

const buildState = (memberCount, grantCount) => ({
  snapshot: {
    name: 'Harbourside Runners',
    members: times(memberCount, () => ({
      userId: randomUUID(),
      displayName: 'Maya Okafor',
      teamIds: times(8, () => randomUUID()),
    })),
    keyGrants: times(grantCount, () => ({
      keyId: randomUUID(),
      scopeId: randomUUID(),
      wrappedKey: randomBytes(80).toString('base64'),
    })),
  },
  refreshedAtMs: 1,
});

let asyncStorage;
let storage;

beforeEach(() => {
  asyncStorage = createMemoryStorage();
  storage = createEncryptedStorage({
    keychain: createMemoryStorage(),
    storage: asyncStorage,
  });
});

it('stores 4,000 members and 3,000 grants in entries under 1 MB', async () => {
  await saveSnapshotState(storage, buildState(4000, 3000));

  const lengths = [...asyncStorage.values.values()].map(value => value.length);
  expect(Math.max(...lengths)).toBeLessThan(1_000_000);
});

it('loads every page in order', async () => {
  const state = buildState(501, 1001);
  await saveSnapshotState(storage, state);

  expect(await loadSnapshotState(storage)).toEqual(state);
});

it('ignores the pages of an earlier, larger snapshot', async () => {
  const state = buildState(2, 1);
  await saveSnapshotState(storage, buildState(2, 501));
  await saveSnapshotState(storage, state);

  expect(await loadSnapshotState(storage)).toEqual(state);
});

it('loads a snapshot that was stored as one entry', async () => {
  const state = buildState(2, 1);
  await storage.setItem('snapshot', state);

  expect(await loadSnapshotState(storage)).toEqual(state);
});
