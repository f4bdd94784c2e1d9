import {once} from 'node:events';
import {describe, expect, it} from 'vitest';
import {MAX_BODY_BYTES, MAX_FRAME_BYTES, MAX_PAGE_SIZE} from '../src/limits.js';
import {listRecords} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const repeatCall = (count, call) =>
  Promise.all(Array.from({length: count}, call));

describe('sizes', () => {
  const {backend, createUser, createOrgFixture} = setUpServer();

  it('refuses an oversized body', async () => {
    const response = await backend.app.request('/orgs', {
      method: 'POST',
      body: 'x'.repeat(MAX_BODY_BYTES + 1),
    });

    expect(await response.json()).toEqual({
      code: 'too_large',
      message: `Request body exceeds ${MAX_BODY_BYTES} bytes`,
    });
  });

  it('refuses an oversized page', async () => {
    const {org, member} = await createOrgFixture();

    expect(
      (await listRecords(member, org, {since: 0, limit: MAX_PAGE_SIZE + 1}))
        .body.message,
    ).toMatch(/limit.*500/);
  });

  it('closes a socket that sends an oversized frame', async () => {
    const {socket} = await (await createUser()).connectSocket();

    socket.send('x'.repeat(MAX_FRAME_BYTES + 1));

    expect((await once(socket, 'close'))[0]).toBe(1009);
  });

  it('drops a consumer that stops reading', async () => {
    const user = await createUser();
    const {socket, frames} = await user.connectSocket();
    const frameCount = 300;

    // The loop never yields, so the client reads nothing while it runs.
    for (let index = 0; index < frameCount; index++) {
      backend.context.hub.sendToUsers(
        [user.id],
        'record.changed',
        'x'.repeat(100_000),
      );
    }
    await once(socket, 'close');

    expect(frames.length).toBeLessThan(frameCount);
  });
});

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
