import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {setUpServer} from '../support/testServer.js';

const server = setUpServer();

it('answers a frame of arbitrary bytes or JSON with 400', async () => {
  const {socket} = await (await server.createUser()).connectSocket();

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async data => {
      socket.send(data);
      const [answer] = await once(socket, 'message');
      expect(JSON.parse(answer).payload.status).toBe(400);
    }),
    {seed: 1},
  );
});

const postRawBody = async (user, path, contentType, body) => {
  const response = await fetch(server.backend.apiUrl + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': contentType,
    },
    body,
  });
  await response.arrayBuffer();
  return response.status;
};

const generatePrefix = text =>
  fc.nat(text.length - 1).map(length => text.slice(0, length));

it('answers truncated JSON with 400', async () => {
  const user = await server.createUser();

  await fc.assert(
    fc.asyncProperty(generatePrefix('{"lookupToken": "AAAA"}'), async body => {
      expect(
        await postRawBody(user, '/invites/lookup', 'application/json', body),
      ).toBe(400);
    }),
    {seed: 1, numRuns: 30},
  );
});

it('answers a multipart body that ends before its closing boundary with 400', async () => {
  const {org, member} = await server.createOrgFixture();
  const content = 'x'.repeat(32);
  const multipartBody = `--edge\r\nContent-Disposition: form-data; name="file"; filename="blob"\r\n\r\n${content}\r\n--edge`;
  const uploadBody = body =>
    postRawBody(
      member,
      `/media?orgId=${org.id}&mediaRef=${randomUUID()}&byteLength=${content.length}`,
      'multipart/form-data; boundary=edge',
      body,
    );

  expect(await uploadBody(`${multipartBody}--\r\n`)).toBe(200);
  await fc.assert(
    fc.asyncProperty(generatePrefix(multipartBody), async body => {
      expect(await uploadBody(body)).toBe(400);
    }),
    {seed: 1, endOnFailure: true},
  );
});
