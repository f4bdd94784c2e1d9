import {expect, it} from 'vitest';
import {getUser} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {createUser} = setUpServer();

const getHeader = async name =>
  (await getUser(await createUser())).headers.get(name);

it('forbids HTTP caches to store a response', async () => {
  expect(await getHeader('cache-control')).toBe('no-store');
});

it("keeps an idle connection open longer than a proxy's usual 60 s", async () => {
  expect(await getHeader('keep-alive')).toBe('timeout=75');
});
