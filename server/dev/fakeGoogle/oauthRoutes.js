import {createHash, randomUUID} from 'node:crypto';
import {Hono} from 'hono';
import {SignJWT, exportJWK, generateKeyPair} from 'jose';
import {DRIVE_FILE_SCOPE} from '../../src/google/oauthClient.js';
import {renderAccountChooser, renderConsentPage} from './pages.js';

const TOKEN_LIFETIME_SEC = 3599;

const deriveSubject = email =>
  createHash('sha256').update(email).digest('hex').slice(0, 21);

export const createOAuthRoutes = async ({accounts, grants, client}) => {
  const {privateKey, publicKey} = await generateKeyPair('RS256');
  const keyId = randomUUID();
  const authorizationsByCode = new Map();
  const app = new Hono();

  const signIdToken = ({email, name, nonce}) =>
    new SignJWT({email, email_verified: true, name, nonce})
      .setProtectedHeader({alg: 'RS256', kid: keyId})
      .setIssuer('https://accounts.google.com')
      .setAudience(client.id)
      .setSubject(deriveSubject(email))
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(privateKey);

  const buildTokenResponse = grant => ({
    access_token: grants.issueToken(grant),
    expires_in: TOKEN_LIFETIME_SEC,
    scope: grant.scope,
    token_type: 'Bearer',
  });

  app.get('/o/oauth2/v2/auth', c =>
    c.html(
      c.req.query('scope').includes(DRIVE_FILE_SCOPE)
        ? renderConsentPage(c.req.query('login_hint'))
        : renderAccountChooser(accounts),
    ),
  );

  app.post('/o/oauth2/v2/auth', async c => {
    const query = c.req.query();
    const {email, name, decision} = await c.req.parseBody();
    const redirectWith = parameters =>
      c.redirect(
        `${query.redirect_uri}?${new URLSearchParams({state: query.state, ...parameters})}`,
      );
    if (decision === 'deny') {
      return redirectWith({error: 'access_denied'});
    }
    const code = randomUUID();
    authorizationsByCode.set(code, {
      email,
      name: name ?? accounts.find(account => account.email === email)?.name,
      nonce: query.nonce,
      redirectUri: query.redirect_uri,
      scope:
        decision === 'identity_only'
          ? query.scope.replace(DRIVE_FILE_SCOPE, '').trim()
          : query.scope,
      isOffline: query.access_type === 'offline',
    });
    return redirectWith({code});
  });

  app.post('/token', async c => {
    const form = await c.req.parseBody();
    if (form.client_id !== client.id || form.client_secret !== client.secret) {
      return c.json({error: 'invalid_client'}, 401);
    }
    if (form.grant_type === 'refresh_token') {
      const grant = grants.verifyToken(form.refresh_token);
      return grant
        ? c.json(buildTokenResponse(grant))
        : c.json({error: 'invalid_grant'}, 400);
    }
    const authorization = authorizationsByCode.get(form.code);
    authorizationsByCode.delete(form.code);
    if (!authorization || authorization.redirectUri !== form.redirect_uri) {
      return c.json({error: 'invalid_grant'}, 400);
    }
    return c.json({
      ...buildTokenResponse(authorization),
      id_token: await signIdToken(authorization),
      refresh_token: authorization.isOffline
        ? grants.issueToken(authorization)
        : undefined,
    });
  });

  app.post('/revoke', async c => {
    const grant = grants.verifyToken((await c.req.parseBody()).token);
    if (!grant) {
      return c.json({error: 'invalid_token'}, 400);
    }
    grants.revokeAccess(grant.email);
    return c.json({});
  });

  app.get('/oauth2/v3/certs', async c =>
    c.json({
      keys: [
        {...(await exportJWK(publicKey)), kid: keyId, alg: 'RS256', use: 'sig'},
      ],
    }),
  );

  return app;
};
