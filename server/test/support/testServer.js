import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {and, eq} from 'drizzle-orm';
import {afterAll, beforeAll, onTestFinished} from 'vitest';
import {WebSocket} from 'ws';
import {startTemporaryBackend} from '../../dev/backend.js';
import {memberships, orgs} from '../../src/db/schema/orgs.js';
import {buildInvite, buildOrgCreation, buildRedemption} from './factories.js';

const REDIRECT_URI = 'ourfold://auth';

export const assertSuccess = response => {
  if (response.status >= 300) {
    throw new Error(
      `Request failed with status ${response.status}: ${JSON.stringify(response.body)}`,
    );
  }
  return response.body;
};

/** Runs the server, with the fake Google and its own database, for the calling test file. */
export const setUpServer = options => {
  const backend = {};
  beforeAll(async () => {
    Object.assign(backend, await startTemporaryBackend(options));
  });
  afterAll(() => backend.stopBackend?.());

  /** Resolves to `{status, headers, body}`. */
  const sendRequest = async (method, path, {token, body} = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(backend.apiUrl + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonResponse = response.headers
      .get('content-type')
      ?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonResponse ? JSON.parse(bytes) : bytes,
    };
  };

  /** Runs an OAuth flow against the fake Google and resolves to `{code, codeVerifier}`. */
  const authorizeAccount = async (flowPath, form, token) => {
    const codeVerifier = randomBytes(32).toString('base64url');
    const body = {
      redirectUri: REDIRECT_URI,
      codeChallenge: createHash('sha256')
        .update(codeVerifier)
        .digest('base64url'),
    };
    const {authorizationUrl} = assertSuccess(
      await sendRequest('POST', flowPath, {token, body}),
    );
    const googleResponse = await fetch(authorizationUrl, {
      method: 'POST',
      body: new URLSearchParams(form),
      redirect: 'manual',
    });
    const serverResponse = await fetch(googleResponse.headers.get('location'), {
      redirect: 'manual',
    });
    return {
      code: new URL(serverResponse.headers.get('location')).searchParams.get(
        'code',
      ),
      codeVerifier,
    };
  };

  /** Resolves to `{socket, frames, sendFrame}`; `sendFrame` resolves to the answering frame. */
  const connectSocket = async token => {
    const socket = new WebSocket(
      `${backend.apiUrl.replace('http', 'ws')}/realtime`,
      ['ourfold.v1', `bearer.${token}`],
    );
    const frames = [];
    let nextRequestId = 1;
    socket.on('message', data => {
      const frame = JSON.parse(data);
      frames.push(frame);
      socket.emit(`answer:${frame.requestId}`, frame);
    });
    await once(socket, 'open');
    onTestFinished(() => socket.terminate());
    const sendFrame = async (type, payload) => {
      const requestId = nextRequestId++;
      socket.send(JSON.stringify({type, requestId, payload}));
      return (await once(socket, `answer:${requestId}`))[0];
    };
    return {socket, frames, sendFrame};
  };

  /** Resolves to a signed-in user with `sendRequest(method, path, body)` and `connectSocket()`. */
  const createUser = async (email = `${randomUUID()}@test.example`) => {
    const authorization = await authorizeAccount('/auth/flows', {
      email,
      name: 'Robin Ashby',
    });
    const {token, user} = assertSuccess(
      await sendRequest('POST', '/auth/session', {
        body: {...authorization, ageConfirmed: true},
      }),
    );
    return {
      ...user,
      token,
      sendRequest: (method, path, body) =>
        sendRequest(method, path, {token, body}),
      connectSocket: () => connectSocket(token),
    };
  };

  const grantDriveAccess = async (user, form) =>
    user.sendRequest(
      'PUT',
      '/me/drive',
      await authorizeAccount(
        '/me/drive/flows',
        {email: user.email, ...form},
        user.token,
      ),
    );

  const addMember = async (org, owner, role = 'member') => {
    const user = await createUser();
    const invite = buildInvite(org);
    assertSuccess(
      await owner.sendRequest('POST', `/orgs/${org.id}/invites`, invite),
    );
    assertSuccess(
      await user.sendRequest(
        'POST',
        '/invites/redemption',
        buildRedemption(org, invite),
      ),
    );
    await backend.context.db
      .update(memberships)
      .set({role})
      .where(
        and(eq(memberships.orgId, org.id), eq(memberships.userId, user.id)),
      );
    return user;
  };

  const updateOrgRow = (org, columns) =>
    backend.context.db.update(orgs).set(columns).where(eq(orgs.id, org.id));

  /** Resolves to `{org, owner, member}`. `columns` are then set on the organisation's row. */
  const createOrgFixture = async columns => {
    const owner = await createUser();
    assertSuccess(await grantDriveAccess(owner));
    const org = assertSuccess(
      await owner.sendRequest('POST', '/orgs', buildOrgCreation()),
    );
    const member = await addMember(org, owner);
    if (columns) {
      await updateOrgRow(org, columns);
    }
    return {org, owner, member};
  };

  return {
    backend,
    sendRequest,
    authorizeAccount,
    connectSocket,
    createUser,
    grantDriveAccess,
    addMember,
    updateOrgRow,
    createOrgFixture,
  };
};
