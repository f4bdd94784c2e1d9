/**
 * Runs `run(key, ...args)` once at a time per key. The requests made during a run share one further run,
 * so every caller gets a result that was computed after its request.
 */
export const createCoalescer = run => {
  const runsByKey = new Map();

  const requestRun = (key, ...args) => {
    const runs = runsByKey.get(key);
    if (runs) {
      runs.next ??= Promise.allSettled([runs.current]).then(() =>
        requestRun(key, ...args),
      );
      return runs.next;
    }
    const current = run(key, ...args).finally(() => runsByKey.delete(key));
    runsByKey.set(key, {current});
    return current;
  };

  return {requestRun, listActiveKeys: () => [...runsByKey.keys()]};
};
