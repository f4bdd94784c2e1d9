import {describe, expect, it} from 'vitest';
import {setUpServer} from './support/testServer.js';

const {sendRequest, authorizeAccount, createUser} = setUpServer();

const authorizeSignIn = () =>
  authorizeAccount('/auth/flows', {email: 'robin@test.example'});
const createSession = body =>
  sendRequest('POST', '/auth/session', {body: {ageConfirmed: true, ...body}});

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

  it('returns to the app with an error when the flow is unknown or expired', async () => {
    const {headers} = await sendRequest(
      'GET',
      '/auth/google/callback?state=unknown&code=unused',
    );

    expect(headers.get('location')).toBe(
      'ourfold://auth?error=authorization_failed',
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
