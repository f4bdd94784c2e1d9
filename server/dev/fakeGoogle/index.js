import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {Hono} from 'hono';
import {createControlRoutes} from './controlRoutes.js';
import {createDriveRoutes} from './driveRoutes.js';
import {createFaults} from './faults.js';
import {createFileStore} from './fileStore.js';
import {createGrants} from './grants.js';
import {createOAuthRoutes} from './oauthRoutes.js';

export const FAKE_OAUTH_CLIENT = {
  id: 'ourfold-dev-client',
  secret: 'ourfold-dev-client-secret',
};

export const buildFakeEndpoints = url => ({
  authorization: `${url}/o/oauth2/v2/auth`,
  token: `${url}/token`,
  revocation: `${url}/revoke`,
  jwks: `${url}/oauth2/v3/certs`,
  api: url,
});

/** Google's OAuth and Drive APIs as a Hono app that keeps its files in `dataDirectory`. */
export const createFakeGoogle = async ({dataDirectory, accounts = []}) => {
  const uploadDirectory = path.join(dataDirectory, 'uploads');
  mkdirSync(uploadDirectory, {recursive: true});
  const state = {
    fileStore: createFileStore(path.join(dataDirectory, 'drive')),
    grants: createGrants(path.join(dataDirectory, 'grants.json')),
    faults: createFaults(),
  };
  const app = new Hono()
    .route(
      '/',
      await createOAuthRoutes({
        accounts,
        grants: state.grants,
        client: FAKE_OAUTH_CLIENT,
      }),
    )
    .route('/', createDriveRoutes({...state, uploadDirectory}))
    .route('/', createControlRoutes(state));
  return {app, ...state};
};
