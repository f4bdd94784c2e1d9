import {expect, it} from 'vitest';
import {buildIdentity} from './support/factories.js';
import {setUpServer} from './support/testServer.js';

const {createUser} = setUpServer();

it('never replaces an identity through the creation route', async () => {
  const user = await createUser();
  await user.sendRequest('PUT', '/me/identity', buildIdentity());

  const response = await user.sendRequest(
    'PUT',
    '/me/identity',
    buildIdentity(),
  );

  expect(response.body.code).toBe('identity_exists');
});
