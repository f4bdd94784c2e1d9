import {afterAll, beforeAll, onTestFinished} from 'vitest';
import {startTemporaryBackend} from '../../server/dev/backend';
import {assembleOrg} from './orgActions';
import {buildAccount, startPhone} from './phone';

/** Runs the real server, with the fake Google and its own database, for the calling test file. */
export const setUpBackend = options => {
  const backend = {};
  beforeAll(async () => {
    Object.assign(backend, await startTemporaryBackend(options));
  });
  afterAll(() => backend.stopBackend?.());

  /** Returns a signed-in phone that lasts until the test ends. */
  const createPhone = async phoneOptions => {
    const phone = await startPhone({apiUrl: backend.apiUrl, ...phoneOptions});
    onTestFinished(phone.dispose);
    return phone;
  };

  /** Returns one phone per name, all in a new organisation that the first owns. */
  const createOrgPhones = async (...names) => {
    const phones = await Promise.all(
      names.map(name => createPhone({account: buildAccount(name)})),
    );
    await assembleOrg(phones);
    return phones;
  };

  return {backend, createPhone, createOrgPhones};
};
