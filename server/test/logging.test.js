import {describe, expect, it} from 'vitest';
import {createIdleOrgFixture} from './support/drive.js';
import {buildRecord} from './support/factories.js';
import {captureLog} from './support/log.js';
import {putRecord} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const ERROR_LEVEL = 50;

describe('the request log', () => {
  const {entries, options} = captureLog();
  const server = setUpServer(options);

  it("holds the route's pattern and none of its values", async () => {
    const {org, owner, member} = await server.createOrgFixture();

    await member.sendRequest(
      'PUT',
      `/orgs/${org.id}/direct-conversations/${owner.id}`,
    );

    expect(entries.at(-1).route).toBe(
      '/orgs/:orgId/direct-conversations/:peerId',
    );
    expect(JSON.stringify(entries)).not.toContain(owner.id);
  });

  it('gives the cause of a 503', async () => {
    const {org, owner} = await createIdleOrgFixture(server);
    server.backend.google.faults.setSwitches(owner.email, {writeLimit: 0});

    await putRecord(owner, buildRecord(org, owner));

    expect(entries.at(-1)).toMatchObject({
      status: 503,
      cause: expect.stringContaining('userRateLimitExceeded'),
    });
  });
});

describe('an OAuth client that Google rejects', () => {
  const {entries, options} = captureLog();
  const {authorizeAccount} = setUpServer({
    ...options,
    environment: {GOOGLE_CLIENT_SECRET: 'wrong'},
  });

  it('is logged as an error at sign-in', async () => {
    await authorizeAccount('/auth/flows', {email: 'robin@test.example'});

    expect(entries).toMatchObject([{level: ERROR_LEVEL}]);
  });
});
