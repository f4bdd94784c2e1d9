import {createRemoteJWKSet, jwtVerify} from 'jose';

export const DRIVE_FILE_SCOPE = 'https://www.googleapis.com/auth/drive.file';

const IDENTITY_SCOPES = 'openid email profile';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const REQUEST_TIMEOUT_MS = 8000;

/** `code` is the OAuth error code, such as `invalid_grant`. */
class OAuthError extends Error {
  constructor(status, code) {
    super(`Google OAuth request failed with status ${status}, error ${code}`);
    this.name = 'OAuthError';
    this.code = code;
  }
}

/** Whether Google refused the server's own credentials. */
export const isClientRejected = error =>
  ['invalid_client', 'deleted_client', 'unauthorized_client'].includes(
    error.code,
  );

const postForm = (url, fields) =>
  fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });

export const createOAuthClient = ({
  clientId,
  clientSecret,
  redirectUri,
  endpoints,
}) => {
  const signingKeys = createRemoteJWKSet(new URL(endpoints.jwks));

  const requestTokens = async fields => {
    const response = await postForm(endpoints.token, {
      client_id: clientId,
      client_secret: clientSecret,
      ...fields,
    });
    const body = await response.json();
    if (!response.ok) {
      throw new OAuthError(response.status, body.error);
    }
    return body;
  };

  const buildAuthorizationUrl = parameters =>
    `${endpoints.authorization}?${new URLSearchParams({
      client_id: clientId,
      redirect_uri: redirectUri,
      response_type: 'code',
      ...parameters,
    })}`;

  return {
    buildSignInUrl: ({state, nonce}) =>
      buildAuthorizationUrl({
        state,
        nonce,
        scope: IDENTITY_SCOPES,
        prompt: 'select_account',
      }),

    // Google returns a refresh token on a repeated grant only with prompt=consent.
    buildDriveConsentUrl: ({state, nonce, email}) =>
      buildAuthorizationUrl({
        state,
        nonce,
        scope: `${IDENTITY_SCOPES} ${DRIVE_FILE_SCOPE}`,
        access_type: 'offline',
        include_granted_scopes: 'true',
        prompt: 'consent',
        login_hint: email,
      }),

    exchangeCode: async ({code, nonce}) => {
      const tokens = await requestTokens({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      const {payload} = await jwtVerify(tokens.id_token, signingKeys, {
        algorithms: ['RS256'],
        audience: clientId,
        issuer: ISSUERS,
      });
      if (payload.nonce !== nonce) {
        throw new Error(
          'id_token nonce does not match the authorization request',
        );
      }
      return {
        subject: payload.sub,
        email: payload.email,
        name: payload.name ?? payload.email,
        scopes: tokens.scope.split(' '),
        refreshToken: tokens.refresh_token,
      };
    },

    refreshAccessToken: async refreshToken => {
      const tokens = await requestTokens({
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      });
      return tokens.access_token;
    },

    /** Revokes every scope that the account granted. Status 400 means that the token was already invalid. */
    revokeToken: async token => {
      const response = await postForm(endpoints.revocation, {token});
      if (!response.ok && response.status !== 400) {
        throw new OAuthError(response.status, 'revocation_failed');
      }
    },
  };
};
