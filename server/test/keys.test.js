import {expect, it} from 'vitest';
import {buildKeyCreation} from './support/factories.js';
import {setUpServer} from './support/testServer.js';

const {createOrgFixture} = setUpServer();

it('refuses a new key while the scope has a current one', async () => {
  const {org, owner, member} = await createOrgFixture();

  const response = await member.sendRequest(
    'POST',
    `/orgs/${org.id}/keys`,
    buildKeyCreation(org.id, [owner, member]),
  );

  expect(response.body.code).toBe('key_conflict');
});
