import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createClient} from '../../src/stores/client';
import {createFakeRecoveryKeyBackup} from '../recoveryKeyBackup.fake';
import {API_URL, GOOGLE_URL} from '../urls';
import {createNodeAdapters} from './adapters';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'ourfold-logins-'));
process.on('exit', () => rmSync(rootDirectory, {recursive: true, force: true}));

/** Runs the app's client in Node, signed in to the dev server as `account`. */
export const signInTestLogin = async account => {
  const adapters = createNodeAdapters({
    account,
    directory: mkdtempSync(`${rootDirectory}/`),
  });
  const client = createClient({
    apiUrl: API_URL,
    adapters: {
      ...adapters,
      recoveryKeyBackup: createFakeRecoveryKeyBackup(GOOGLE_URL),
    },
  });
  await client.start();
  await client.session.signIn({ageConfirmed: true});
  await client.orgList.refreshOrgs();
  return client;
};
