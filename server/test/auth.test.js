import {once} from 'node:events';
import {describe, expect, it} from 'vitest';
import {generateBase64} from './support/factories.js';
import {setUpServer} from './support/testServer.js';

const {
  sendRequest,
  authorizeAccount,
  connectSocket,
  createUser,
  grantDriveAccess,
} = setUpServer();

const authorizeSignIn = () =>
  authorizeAccount('/auth/flows', {email: 'robin@test.example'});
const createSession = body =>
  sendRequest('POST', '/auth/session', {body: {ageConfirmed: true, ...body}});
const buildIdentity = () => ({
  publicKey: generateBase64(32),
  wrappedPrivateKey: generateBase64(60),
});

describe('sign-in', () => {
  it('returns the same user for the same Google account', async () => {
    const user = await createUser();

    expect((await createUser(user.email)).id).toBe(user.id);
  });

  it('refuses a redirect target outside the allowlist', async () => {
    const response = await sendRequest('POST', '/auth/flows', {
      body: {redirectUri: 'other://auth', codeChallenge: 'a'.repeat(43)},
    });

    expect(response.body.code).toBe('invalid_request');
  });

  it("refuses a code with another app's verifier", async () => {
    const response = await createSession({
      ...(await authorizeSignIn()),
      codeVerifier: 'b'.repeat(43),
    });

    expect(response.body.code).toBe('authorization_failed');
  });

  it('accepts a code once', async () => {
    const authorization = await authorizeSignIn();
    await createSession(authorization);

    expect((await createSession(authorization)).body.code).toBe(
      'authorization_failed',
    );
  });

  it('requires the age confirmation', async () => {
    const response = await createSession({
      ...(await authorizeSignIn()),
      ageConfirmed: false,
    });

    expect(response.body.message).toContain('ageConfirmed');
  });
});

describe('sign-out', () => {
  it('invalidates the token', async () => {
    const user = await createUser();

    await user.sendRequest('DELETE', '/session');

    expect((await user.sendRequest('GET', '/me')).status).toBe(401);
  });

  it("closes the session's WebSocket", async () => {
    const user = await createUser();
    const closed = once((await user.connectSocket()).socket, 'close');

    await user.sendRequest('DELETE', '/session');

    expect((await closed)[0]).toBe(4401);
  });
});

it('refuses a WebSocket handshake with an unknown token', async () => {
  await expect(connectSocket('unknown')).rejects.toThrow('401');
});

describe('drive consent', () => {
  it('refuses a grant without the drive scope', async () => {
    const response = await grantDriveAccess(await createUser(), {
      decision: 'identity_only',
    });

    expect(response.body.code).toBe('drive_access_required');
  });

  it('refuses a grant from a different Google account', async () => {
    const response = await grantDriveAccess(await createUser(), {
      email: 'other@test.example',
    });

    expect(response.body.code).toBe('drive_account_mismatch');
  });
});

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
