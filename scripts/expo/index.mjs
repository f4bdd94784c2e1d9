import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';

const require = createRequire(import.meta.url);

export const PROJECT_DIRECTORY = fileURLToPath(
  new URL('../..', import.meta.url),
);

/** Starts Expo CLI offline and on loopback only. Every Expo command goes through here. */
export const spawnExpo = (args, environment) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      ...environment,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./hideNetworkInterfaces.cjs'))}`,
    },
  });

export const runExpo = async (args, environment) => {
  const [exitCode] = await once(spawnExpo(args, environment), 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo ${args[0]} exited with code ${exitCode}`);
  }
};
