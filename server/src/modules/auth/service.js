import {and, eq, gt, isNull} from 'drizzle-orm';
import {authFlows, users} from '../../db/schema/accounts.js';
import {ApiError, createInvalidRequestError} from '../../errors.js';
import {DRIVE_FILE_SCOPE, isClientRejected} from '../../google/oauthClient.js';
import {computeSha256, generateToken} from '../../secrets.js';
import {setRefreshToken} from '../me/driveAccess.js';
import {createSession} from './sessions.js';

const FLOW_TIMEOUT_MS = 15 * 60_000;

/** Returns the Google URL for the system browser. With `user`, the flow asks for drive access. */
export const startFlow = async (
  {config, db, oauth},
  {redirectUri, codeChallenge},
  user,
) => {
  if (!config.APP_REDIRECT_URIS.includes(redirectUri)) {
    throw createInvalidRequestError(
      `redirectUri ${redirectUri} is not in the allowlist`,
    );
  }
  const state = generateToken();
  const nonce = generateToken();
  await db.insert(authFlows).values({
    stateHash: computeSha256(state),
    purpose: user ? 'drive' : 'sign_in',
    userId: user?.id,
    redirectUri,
    codeChallenge,
    nonce,
    expiresAt: new Date(Date.now() + FLOW_TIMEOUT_MS),
  });
  return user
    ? oauth.buildDriveConsentUrl({state, nonce, email: user.email})
    : oauth.buildSignInUrl({state, nonce});
};

/** Handles Google's redirect. Returns the app URL, which carries a one-time `code` or an `error`. */
export const completeFlow = async (
  {config, db, oauth, secrets, logger},
  {state, code, error},
) => {
  const isOpenFlow = and(
    eq(authFlows.stateHash, computeSha256(state)),
    isNull(authFlows.codeHash),
    gt(authFlows.expiresAt, new Date()),
  );
  const [flow] = await db.select().from(authFlows).where(isOpenFlow);
  const redirectUri = flow?.redirectUri ?? config.APP_REDIRECT_URIS[0];
  const buildAppUrl = parameters =>
    `${redirectUri}?${new URLSearchParams(parameters)}`;
  if (!flow || !code) {
    return buildAppUrl({
      error: error === 'access_denied' ? error : 'authorization_failed',
    });
  }

  let grant;
  try {
    grant = await oauth.exchangeCode({code, nonce: flow.nonce});
  } catch (exchangeError) {
    const level = isClientRejected(exchangeError) ? 'error' : 'warn';
    logger[level]({err: exchangeError}, 'authorization code exchange failed');
    return buildAppUrl({error: 'authorization_failed'});
  }
  const oneTimeCode = generateToken();
  await db
    .update(authFlows)
    .set({
      codeHash: computeSha256(oneTimeCode),
      encryptedGrant: await secrets.encryptText(JSON.stringify(grant)),
    })
    .where(isOpenFlow);
  return buildAppUrl({code: oneTimeCode});
};

const redeemCode = async ({db, secrets}, {code, codeVerifier}, userId) => {
  const [flow] = await db
    .delete(authFlows)
    .where(eq(authFlows.codeHash, computeSha256(code)))
    .returning();
  const isValid =
    flow?.userId === userId &&
    flow.expiresAt > new Date() &&
    flow.codeChallenge === computeSha256(codeVerifier);
  if (!isValid) {
    throw new ApiError(
      400,
      'authorization_failed',
      'code is unknown or expired, or codeVerifier does not match',
    );
  }
  return JSON.parse(await secrets.decryptText(flow.encryptedGrant));
};

export const signIn = async (context, request) => {
  const {subject, email, name} = await redeemCode(context, request, null);
  const [user] = await context.db
    .insert(users)
    .values({
      googleSubject: subject,
      email,
      displayName: name,
      ageConfirmed: request.ageConfirmed,
    })
    .onConflictDoUpdate({target: users.googleSubject, set: {email}})
    .returning();
  return {user, token: await createSession(context.db, user.id)};
};

/** Stores the user's refresh token and reconnects the organisations that they own. */
export const saveDriveGrant = async (context, user, request) => {
  const grant = await redeemCode(context, request, user.id);
  if (grant.subject !== user.googleSubject) {
    throw new ApiError(
      403,
      'drive_account_mismatch',
      `The grant belongs to a Google account other than that of userId ${user.id}`,
    );
  }
  if (!grant.scopes.includes(DRIVE_FILE_SCOPE) || !grant.refreshToken) {
    throw new ApiError(
      403,
      'drive_access_required',
      `The grant lacks offline access to ${DRIVE_FILE_SCOPE}`,
    );
  }
  return setRefreshToken(context, user.id, grant.refreshToken);
};
