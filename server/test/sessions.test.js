import {once} from 'node:events';
import {describe, expect, it} from 'vitest';
import {getUser} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {connectSocket, createUser} = setUpServer();

describe('sign-out', () => {
  it('invalidates the token', async () => {
    const user = await createUser();

    await user.sendRequest('DELETE', '/session');

    expect((await getUser(user)).status).toBe(401);
  });

  it("closes the session's WebSocket", async () => {
    const user = await createUser();
    const closed = once((await user.connectSocket()).socket, 'close');

    await user.sendRequest('DELETE', '/session');

    expect((await closed)[0]).toBe(4401);
  });
});

it('ends every session but the current one', async () => {
  const firstPhone = await createUser();
  const secondPhone = await createUser(firstPhone.email);

  await secondPhone.sendRequest('DELETE', '/me/other-sessions');

  expect((await getUser(firstPhone)).status).toBe(401);
  expect((await getUser(secondPhone)).status).toBe(200);
});

it('refuses a WebSocket handshake with an unknown token', async () => {
  await expect(connectSocket('unknown')).rejects.toThrow('401');
});
