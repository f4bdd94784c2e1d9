import PQueue from 'p-queue';
import {createDriveBusyError} from './apiErrors.js';

export const WRITE_PRIORITY = {message: 2, record: 1, background: 0};

const MAX_WAIT_SEC = 10;
const MAX_CONCURRENT_CALLS = 64;
// Drive limits the sustained write rate, so a burst within this window is allowed.
const WRITE_WINDOW_SEC = 3;
// MAX_CONCURRENT_CALLS downloads at about 250 ms each.
const READS_PER_SECOND = 256;

const assertWaitWithinLimit = waitSec => {
  if (waitSec > MAX_WAIT_SEC) {
    throw createDriveBusyError(
      `Drive queue wait ${Math.ceil(waitSec)} s exceeds ${MAX_WAIT_SEC} s`,
      Math.ceil(waitSec / 2),
    );
  }
};

/** The bounded queue of one owner's Drive calls. Writes pass a rate limit before they enter it. */
export const createOwnerQueue = writesPerSecond => {
  const callQueue = new PQueue({concurrency: MAX_CONCURRENT_CALLS});
  const writeQueue = new PQueue({
    interval: WRITE_WINDOW_SEC * 1000,
    intervalCap: writesPerSecond * WRITE_WINDOW_SEC,
  });

  const countWritesAhead = priority =>
    Object.values(WRITE_PRIORITY)
      .filter(value => value >= priority)
      .reduce(
        (count, value) => count + writeQueue.sizeBy({priority: value}),
        0,
      );

  const assertWriteCapacity = (priority = WRITE_PRIORITY.record) =>
    assertWaitWithinLimit(countWritesAhead(priority) / writesPerSecond);

  return {
    assertWriteCapacity,
    enqueueRead: async task => {
      assertWaitWithinLimit(callQueue.size / READS_PER_SECOND);
      return callQueue.add(task, {priority: WRITE_PRIORITY.record});
    },
    enqueueWrite: async (task, priority) => {
      assertWriteCapacity(priority);
      return writeQueue.add(() => callQueue.add(task, {priority}), {priority});
    },
  };
};
