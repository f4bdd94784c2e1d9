import {createGoogleDrive} from '../drive/googleDrive.js';
import {createOAuthClient} from './oauthClient.js';

export const GOOGLE_ENDPOINTS = {
  authorization: 'https://accounts.google.com/o/oauth2/v2/auth',
  token: 'https://oauth2.googleapis.com/token',
  revocation: 'https://oauth2.googleapis.com/revoke',
  jwks: 'https://www.googleapis.com/oauth2/v3/certs',
  api: 'https://www.googleapis.com',
};

export const createGoogleClients = (config, endpoints) => ({
  oauth: createOAuthClient({
    clientId: config.GOOGLE_CLIENT_ID,
    clientSecret: config.GOOGLE_CLIENT_SECRET,
    redirectUri: `${config.PUBLIC_URL}/auth/google/callback`,
    endpoints,
  }),
  driveStorage: createGoogleDrive(endpoints.api),
});
