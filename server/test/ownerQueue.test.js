import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {WRITE_PRIORITY, createOwnerQueue} from '../src/drive/ownerQueue.js';

const enqueueWrites = (queue, count) =>
  Array.from({length: count}, () =>
    queue.enqueueWrite(async () => {}, WRITE_PRIORITY.record),
  );

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('runs waiting messages first and deletions last', async () => {
  const queue = createOwnerQueue(1);
  const order = [];
  enqueueWrites(queue, 3);

  for (const name of ['background', 'record', 'message']) {
    queue.enqueueWrite(async () => order.push(name), WRITE_PRIORITY[name]);
  }
  await vi.advanceTimersByTimeAsync(10_000);

  expect(order).toEqual(['message', 'record', 'background']);
});

it('refuses a write that would wait more than 10 s', async () => {
  const queue = createOwnerQueue(1);
  enqueueWrites(queue, 14);

  await expect(enqueueWrites(queue, 1)[0]).rejects.toMatchObject({
    status: 503,
    retryAfterSec: 6,
  });
});
