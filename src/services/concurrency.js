const ignoreError = () => {};

/** Returns `enqueue(task)`, which runs tasks one at a time, in call order. */
export const createSerialQueue = () => {
  let tail = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(ignoreError);
    return result;
  };
};

/** Wraps `task` so that runs never overlap, and calls made during a run share the next one. */
export const coalesceCalls = task => {
  const enqueue = createSerialQueue();
  let nextRun = null;
  return () => {
    nextRun ??= enqueue(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
};

/** For work that nobody awaits. An `AppError` is expected and is retried elsewhere; anything else is logged. */
export const runInBackground = promise => {
  promise.catch(error => {
    if (error.name !== 'AppError') {
      console.error(error);
    }
  });
};
