import {createStore} from 'zustand/vanilla';

const HEARTBEAT_INTERVAL_MS = 20_000;
const MEASUREMENT_TIMEOUT_MS = 3000;

/** Pings the server to detect a dead socket and to estimate the server's clock. */
export const createHeartbeat = realtime => {
  const store = createStore(() => ({clockOffsetMs: 0, isMeasured: false}));
  let timer;

  const sendPing = async () => {
    const sentAtMs = Date.now();
    try {
      const {serverTimeMs} = await realtime.sendRequest('ping', {});
      const receivedAtMs = Date.now();
      const {clockOffsetMs, isMeasured} = store.getState();
      // The true offset lies in this interval. A slow round trip widens it and leaves a good estimate unchanged.
      const isConsistent =
        clockOffsetMs >= serverTimeMs - receivedAtMs &&
        clockOffsetMs <= serverTimeMs - sentAtMs;
      if (!isConsistent) {
        store.setState({
          clockOffsetMs: Math.round(
            serverTimeMs - (sentAtMs + receivedAtMs) / 2,
          ),
          isMeasured: true,
        });
      } else if (!isMeasured) {
        store.setState({isMeasured: true});
      }
    } catch (error) {
      if (error.code === 'timeout') {
        realtime.dropConnection();
      }
    }
  };

  /** Resolves to the server's time at the moment of the call, measured again in case the phone's clock was just changed. */
  const measureServerTimeMs = async () => {
    const calledAtMs = Date.now();
    let timeoutTimer;
    await Promise.race([
      sendPing(),
      new Promise(resolve => {
        timeoutTimer = setTimeout(resolve, MEASUREMENT_TIMEOUT_MS);
      }),
    ]);
    clearTimeout(timeoutTimer);
    return calledAtMs + store.getState().clockOffsetMs;
  };

  realtime.subscribe('open', () => {
    timer = setInterval(sendPing, HEARTBEAT_INTERVAL_MS);
    sendPing();
  });
  realtime.subscribe('close', () => clearInterval(timer));

  return {
    store,
    sendPing,
    measureServerTimeMs,
    getServerTimeMs: () => Date.now() + store.getState().clockOffsetMs,
    /** Applies the offset of an earlier launch until this one has measured its own. */
    restoreClockOffset: clockOffsetMs => {
      if (!store.getState().isMeasured) {
        store.setState({clockOffsetMs});
      }
    },
  };
};
