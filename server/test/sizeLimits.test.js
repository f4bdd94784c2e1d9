import {once} from 'node:events';
import {describe, expect, it} from 'vitest';
import {MAX_BODY_BYTES, MAX_FRAME_BYTES, MAX_PAGE_SIZE} from '../src/limits.js';
import {listRecords} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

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
