import {setTimeout as sleep} from 'node:timers/promises';

const createDefaults = () => ({
  latencyMs: 0,
  /** Writes per second before 403 `userRateLimitExceeded`; null disables the limit. */
  writeLimit: null,
  isFull: false,
  /**
   * `{status, reason, operation?, isAfterApply?}` answers, each used once, in order.
   * `{barrier, operation?}` instead applies the call once that promise resolves, even if its caller has timed out.
   */
  failures: [],
  /** A promise that every write waits for. */
  writeBarrier: null,
  callCounts: {read: 0, download: 0, write: 0, chunk: 0, delete: 0},
  writeTimesMs: [],
});

/** The fake Drive's switches, per account. */
export const createFaults = () => {
  const switchesByEmail = new Map();

  const getSwitches = email => {
    if (!switchesByEmail.has(email)) {
      switchesByEmail.set(email, createDefaults());
    }
    return switchesByEmail.get(email);
  };

  const isOverWriteLimit = switches => {
    if (switches.writeLimit === null) {
      return false;
    }
    switches.writeTimesMs = switches.writeTimesMs.filter(
      timeMs => timeMs > Date.now() - 1000,
    );
    if (switches.writeTimesMs.length >= switches.writeLimit) {
      return true;
    }
    switches.writeTimesMs.push(Date.now());
    return false;
  };

  /** Applies the account's delays and resolves to the failure for this call, if any. */
  const applySwitches = async (email, operation) => {
    const switches = getSwitches(email);
    switches.callCounts[operation] += 1;
    if (switches.latencyMs > 0) {
      await sleep(switches.latencyMs);
    }
    const failureIndex = switches.failures.findIndex(
      failure => (failure.operation ?? operation) === operation,
    );
    if (failureIndex >= 0) {
      return switches.failures.splice(failureIndex, 1)[0];
    }
    if (operation !== 'write') {
      return undefined;
    }
    await switches.writeBarrier;
    if (switches.isFull) {
      return {status: 403, reason: 'storageQuotaExceeded'};
    }
    return isOverWriteLimit(switches)
      ? {status: 403, reason: 'userRateLimitExceeded'}
      : undefined;
  };

  return {
    getSwitches,
    applySwitches,
    setSwitches: (email, changes) => Object.assign(getSwitches(email), changes),
  };
};
