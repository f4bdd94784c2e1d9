import {openAuthSessionAsync} from 'expo-web-browser';
import {AUTH_REDIRECT_URI} from '../config/links';

export const authBrowser = {
  redirectUri: AUTH_REDIRECT_URI,
  /** Resolves to the redirect URL, or to null when the user closes the browser. */
  openAuthorization: async url => {
    const result = await openAuthSessionAsync(url, AUTH_REDIRECT_URI);
    return result.type === 'success' ? result.url : null;
  },
};
