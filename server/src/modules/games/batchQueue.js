import {setImmediate as waitForPendingIo} from 'node:timers/promises';

/**
 * Returns `enqueue(item)`. One `processBatch(items)` call runs at a time, with every item that arrived
 * since the previous call began. It resolves to one result per item, in order.
 */
export const createBatchQueue = processBatch => {
  let openBatch = null;
  let previousRun = Promise.resolve();

  const createBatch = () => {
    const items = [];
    const results = previousRun.then(async () => {
      await waitForPendingIo();
      openBatch = null;
      return processBatch(items);
    });
    previousRun = Promise.allSettled([results]);
    return {items, results};
  };

  return async item => {
    openBatch ??= createBatch();
    const index = openBatch.items.push(item) - 1;
    return (await openBatch.results)[index];
  };
};
