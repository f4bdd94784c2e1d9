import {describe, expect, it} from 'vitest';
import {setUpServer} from './support/testServer.js';

const repeatCall = (count, call) =>
  Promise.all(Array.from({length: count}, call));

describe("a user's rate", () => {
  const {createUser} = setUpServer({environment: {REQUESTS_PER_MINUTE: 5}});

  it('is limited over REST, with Retry-After', async () => {
    const user = await createUser();
    await repeatCall(5, () => user.sendRequest('GET', '/me'));

    const response = await user.sendRequest('GET', '/me');

    expect([response.status, response.headers.has('retry-after')]).toEqual([
      429,
      true,
    ]);
  });

  it('is limited over the WebSocket', async () => {
    const {sendFrame} = await (await createUser()).connectSocket();
    await repeatCall(5, () => sendFrame('ping', {}));

    expect((await sendFrame('ping', {})).payload.code).toBe('rate_limited');
  });
});

describe("an address's rate behind one proxy", () => {
  const {backend} = setUpServer({
    environment: {ANONYMOUS_REQUESTS_PER_MINUTE: 1, TRUSTED_PROXY_COUNT: 1},
  });

  const getStatus = async forwardedFor =>
    (
      await fetch(`${backend.apiUrl}/health`, {
        headers: {'x-forwarded-for': forwardedFor},
      })
    ).status;

  it('is counted by the address that the proxy appended', async () => {
    const statuses = [
      await getStatus('claimed-1, client-a'),
      await getStatus('claimed-2, client-a'),
      await getStatus('client-b'),
    ];

    expect(statuses).toEqual([200, 429, 200]);
  });
});
