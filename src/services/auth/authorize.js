import {AppError} from '../../domain/appError';
import {generatePkcePair} from '../crypto/pkce';

/**
 * Runs one OAuth flow in the system browser and returns `{code, codeVerifier}`.
 * Throws `access_denied` when the user refuses or closes the browser.
 */
export const authorizeInBrowser = async (authBrowser, startFlow) => {
  const {codeVerifier, codeChallenge} = await generatePkcePair();
  const {authorizationUrl} = await startFlow({
    redirectUri: authBrowser.redirectUri,
    codeChallenge,
  });
  const redirectUrl = await authBrowser.openAuthorization(authorizationUrl);
  if (!redirectUrl) {
    throw new AppError(
      'access_denied',
      'The browser was closed before the redirect',
    );
  }
  const {searchParams} = new URL(redirectUrl);
  if (!searchParams.has('code')) {
    throw new AppError(
      searchParams.get('error'),
      `Authorization ended with error ${searchParams.get('error')}`,
    );
  }
  return {code: searchParams.get('code'), codeVerifier};
};
