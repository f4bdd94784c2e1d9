import {fork} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {spawnExpo} from '../scripts/expo/index.mjs';
import {forwardPort} from './forwardPort.mjs';

const ports = JSON.parse(readFileSync(new URL('ports.json', import.meta.url)));
const previewUrl = `http://localhost:${ports.metro}`;
const devHost = process.env.DEV_HOST;
const children = new Set();
let isStopping = false;

const stopChildren = () => {
  isStopping = true;
  children.forEach(child => child.kill('SIGTERM'));
};

/** The exit of a service, or the failure of a one-off task, stops everything. */
const superviseChild = (child, {isOneOff = false} = {}) => {
  children.add(child);
  child.on('exit', exitCode => {
    children.delete(child);
    if (!isStopping && (exitCode !== 0 || !isOneOff)) {
      process.exitCode = 1;
      stopChildren();
    }
    if (children.size === 0) {
      process.exit();
    }
  });
  return child;
};

/** The first request also compiles the bundle, so the preview opens at once. */
const waitForPreviewBundle = async () => {
  const bundleUrl = `${previewUrl}/dev/preview/main.bundle?platform=web&dev=true`;
  while (
    !(await fetch(bundleUrl).then(
      response => response.arrayBuffer(),
      () => null,
    ))
  ) {
    await sleep(500);
  }
};

const exposePort = async port => {
  if (devHost) {
    await forwardPort(devHost, port).catch(error => {
      console.error(`Cannot listen on DEV_HOST: ${error.message}`);
      stopChildren();
      process.exit(1);
    });
  }
};

if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
  console.error(
    "The server's packages are missing. Run: npm ci --prefix server",
  );
  process.exit(1);
}
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

await exposePort(ports.api);
await exposePort(ports.google);
await once(
  superviseChild(fork(new URL('../server/dev/index.js', import.meta.url))),
  'message',
);
superviseChild(
  spawnExpo(['start', '--localhost', '--port', String(ports.metro)], {
    EXPO_PUBLIC_FOLDER: 'dev/preview/public',
  }),
);
const seed = superviseChild(
  fork(new URL('seed/main.js', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  }),
  {isOneOff: true},
);
await Promise.all([once(seed, 'exit'), waitForPreviewBundle()]);
// Expo CLI refuses to start if its port is in use on any address.
await exposePort(ports.metro);

if (!isStopping) {
  console.log(
    `\nOurfold is ready.\n  Preview:        ${previewUrl}\n  Second device:  ${previewUrl}/?device=2\n`,
  );
  if (devHost) {
    console.log(
      `Anyone who can reach ${devHost} can use the test logins, the dev server and Metro.\n`,
    );
  }
}
