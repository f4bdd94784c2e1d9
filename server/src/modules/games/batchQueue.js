import {setImmediate as waitForPendingIo} from 'node:timers/promises';

/**
 * Returns `enqueue(key, item)`. One `processBatch(key, items)` call runs at a time per key, with every item that
 * arrived since the previous call began. It resolves to one result per item, in order.
 */
export const createBatchQueue = processBatch => {
  const lastBatchesByKey = new Map();

  const runBatch = async (key, batch, previousResults) => {
    await Promise.allSettled([previousResults]);
    await waitForPendingIo();
    batch.isOpen = false;
    try {
      return await processBatch(key, batch.items);
    } finally {
      if (lastBatchesByKey.get(key) === batch) {
        lastBatchesByKey.delete(key);
      }
    }
  };

  const getOpenBatch = key => {
    const lastBatch = lastBatchesByKey.get(key);
    if (lastBatch?.isOpen) {
      return lastBatch;
    }
    const batch = {items: [], isOpen: true};
    batch.results = runBatch(key, batch, lastBatch?.results);
    lastBatchesByKey.set(key, batch);
    return batch;
  };

  return async (key, item) => {
    const {items, results} = getOpenBatch(key);
    const index = items.push(item) - 1;
    return (await results)[index];
  };
};
