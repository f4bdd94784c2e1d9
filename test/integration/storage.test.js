import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createMemoryStorage} from '../../dev/node/memoryStorage';
import {createEncryptedStorage} from '../../src/services/storage/encryptedStorage';
import {createRecordCache} from '../../src/services/sync/recordCache';

const RECORD_COUNT = 5000;

const storeRecords = async () => {
  const adapters = {
    keychain: createMemoryStorage(),
    storage: createMemoryStorage(),
  };
  const cache = createRecordCache(createEncryptedStorage(adapters));
  for (let index = 0; index < RECORD_COUNT; index++) {
    cache.putRecord({id: randomUUID(), data: {body: 'x'.repeat(1024)}});
  }
  await cache.saveChanges();
  return adapters;
};

it('loads 5,000 cached records of 1 KB after a restart', async () => {
  const cache = createRecordCache(createEncryptedStorage(await storeRecords()));

  await cache.load();

  expect(cache.listIds()).toHaveLength(RECORD_COUNT);
});

it('keeps every stored value far below 2 MB', async () => {
  const {storage} = await storeRecords();

  expect(
    Math.max(...[...storage.values.values()].map(value => value.length)),
  ).toBeLessThan(100_000);
});
