const HEARTBEAT_INTERVAL_MS = 20_000;

/** Pings the server to detect a dead socket and to estimate the server's clock. */
export const createHeartbeat = realtime => {
  let clockOffsetMs = 0;
  let timer;

  const sendPing = async () => {
    const sentAtMs = Date.now();
    try {
      const {serverTimeMs} = await realtime.sendRequest('ping', {});
      const receivedAtMs = Date.now();
      // The true offset lies in this interval. A slow round trip widens it and leaves a good estimate unchanged.
      const isConsistent =
        clockOffsetMs >= serverTimeMs - receivedAtMs &&
        clockOffsetMs <= serverTimeMs - sentAtMs;
      if (!isConsistent) {
        clockOffsetMs = Math.round(
          serverTimeMs - (sentAtMs + receivedAtMs) / 2,
        );
      }
    } catch (error) {
      if (error.code === 'timeout') {
        realtime.dropConnection();
      }
    }
  };

  realtime.subscribe('open', () => {
    timer = setInterval(sendPing, HEARTBEAT_INTERVAL_MS);
    sendPing();
  });
  realtime.subscribe('close', () => clearInterval(timer));

  return {sendPing, getServerTimeMs: () => Date.now() + clockOffsetMs};
};
