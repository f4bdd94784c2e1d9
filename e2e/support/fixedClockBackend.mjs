import {startTemporaryBackend} from '../../server/dev/backend.js';

// A child process that runs its own backend. Each message fixes the process's clock at that many milliseconds.

const SystemDate = Date;

const fixClock = timeMs => {
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, args) =>
      new SystemDate(...(args.length > 0 ? args : [timeMs])),
    get: (target, property) =>
      property === 'now' ? () => timeMs : target[property],
  });
};

const {apiUrl, googleUrl, stopBackend} = await startTemporaryBackend({
  previewUrl: process.env.PREVIEW_URL,
});
process.on('message', timeMs => {
  fixClock(timeMs);
  process.send(timeMs);
});
process.on('disconnect', () => stopBackend().finally(() => process.exit()));
process.send({apiUrl, googleUrl});
