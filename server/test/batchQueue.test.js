import {expect, it, vi} from 'vitest';
import {createBatchQueue} from '../src/modules/games/batchQueue.js';

it('resolves each item to its own result', async () => {
  const enqueue = createBatchQueue(async (key, items) =>
    items.map(item => item * 10),
  );

  expect(await Promise.all([enqueue('a', 1), enqueue('a', 2)])).toEqual([
    10, 20,
  ]);
});

it('processes the items that arrive during a batch in one further batch', async () => {
  const batches = [];
  let laterResults;
  const enqueue = createBatchQueue(async (key, items) => {
    batches.push(items);
    laterResults ??= Promise.all([2, 3, 4].map(item => enqueue(key, item)));
    return items;
  });

  await enqueue('a', 1);
  await laterResults;

  expect(batches).toEqual([[1], [2, 3, 4]]);
});

it("processes a key while another key's batch is blocked", async () => {
  const enqueue = createBatchQueue(async (key, items) =>
    key === 'blocked' ? new Promise(() => {}) : items,
  );
  enqueue('blocked', 1);

  expect(await enqueue('a', 2)).toBe(2);
});

it('continues after a failed batch', async () => {
  const enqueue = createBatchQueue(
    vi
      .fn(async (key, items) => items)
      .mockRejectedValueOnce(new Error('connection lost')),
  );

  await expect(enqueue('a', 1)).rejects.toThrow('connection lost');

  expect(await enqueue('a', 2)).toBe(2);
});
