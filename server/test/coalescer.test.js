import {expect, it, vi} from 'vitest';
import {createCoalescer} from '../src/coalescer.js';

it('gives the requests made during a run one further run', async () => {
  let runCount = 0;
  const {requestRun} = createCoalescer(async () => ++runCount);

  expect(
    await Promise.all([requestRun('a'), requestRun('a'), requestRun('a')]),
  ).toEqual([1, 2, 2]);
});

it('starts the further run after a failure', async () => {
  const {requestRun} = createCoalescer(
    vi
      .fn()
      .mockRejectedValueOnce(new Error('failed'))
      .mockResolvedValue('result'),
  );

  expect(
    await Promise.allSettled([requestRun('a'), requestRun('a')]),
  ).toMatchObject([{status: 'rejected'}, {value: 'result'}]);
});

it('keeps no state for an idle key', async () => {
  const {requestRun, listActiveKeys} = createCoalescer(async () => {});

  await Promise.all([requestRun('a'), requestRun('a')]);

  expect(listActiveKeys()).toEqual([]);
});
