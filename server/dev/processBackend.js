import {fork} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getRequestListener} from '@hono/node-server';
import {listenOnLoopback} from './backend.js';
import {createTemporaryDatabase, dropDatabase} from './database.js';
import {createFakeGoogle} from './fakeGoogle/index.js';

const waitForReply = (child, requestId) =>
  new Promise((resolve, reject) => {
    const handleExit = (code, signal) =>
      reject(new Error(`Server process ended with ${signal ?? code}`));
    const handleMessage = reply => {
      if (reply.requestId !== requestId) {
        return;
      }
      child.off('exit', handleExit).off('message', handleMessage);
      if (reply.errorMessage === undefined) {
        resolve(reply.result);
      } else {
        reject(new Error(reply.errorMessage));
      }
    };
    child.on('exit', handleExit).on('message', handleMessage);
  });

/** Runs `startDevServer(options)` in a child process, which ends with this one. `options` must be JSON. */
const forkInstance = async ({execArgv = [], ...options}) => {
  let child;
  let exited;

  const instance = {
    apiUrl: null,
    getPid: () => child.pid,
    /** After `kill`, starts a new process on the same port. */
    start: async () => {
      const apiPort = Number(instance.apiUrl && new URL(instance.apiUrl).port);
      child = fork(new URL('instanceMain.js', import.meta.url), {
        execArgv,
        env: {
          ...process.env,
          INSTANCE_OPTIONS: JSON.stringify({...options, apiPort}),
        },
      });
      exited = once(child, 'exit');
      instance.apiUrl = await waitForReply(child, 'start');
    },
    kill: () => {
      child.kill('SIGKILL');
      return exited;
    },
    /** Unlike `kill`, lets the process write its `--cpu-prof` output. */
    stop: () => {
      if (child.connected) {
        child.disconnect();
      }
      return exited;
    },
    runJob: async jobName => {
      if (!child.connected) {
        throw new Error(`Cannot run ${jobName}: the server process has ended`);
      }
      const requestId = randomUUID();
      // A failed send is followed by the exit event, which rejects the reply.
      child.send({requestId, jobName}, () => {});
      await waitForReply(child, requestId);
    },
  };
  await instance.start();
  return instance;
};

/**
 * Like `startTemporaryBackend`, with each of `instanceCount` servers in its own process.
 * The fake Google runs in this one, so it survives a killed server. More than one instance needs `environment.REDIS_URL`.
 */
export const startProcessBackend = async ({
  instanceCount = 1,
  ...serverOptions
} = {}) => {
  const databaseUrl = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'ourfold-backend-'));
  const google = await createFakeGoogle({dataDirectory});
  const {httpServer, url: googleUrl} = await listenOnLoopback(0);
  httpServer.on('request', getRequestListener(google.app.fetch));
  const instances = await Promise.all(
    Array.from({length: instanceCount}, () =>
      forkInstance({...serverOptions, databaseUrl, googleUrl}),
    ),
  );

  const stopBackend = async () => {
    await Promise.all(instances.map(instance => instance.stop()));
    httpServer.close().closeAllConnections();
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, {recursive: true, force: true});
  };

  return {
    apiUrl: instances[0].apiUrl,
    googleUrl,
    databaseUrl,
    google,
    instances,
    stopBackend,
  };
};
