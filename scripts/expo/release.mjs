import {runExpo} from './index.mjs';

/** Returns `value` without a trailing slash, because the app appends paths to it. */
export const parseReleaseApiUrl = value => {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:' || url.href !== url.origin + url.pathname) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL without credentials, query or fragment, received ${JSON.stringify(value)}`,
    );
  }
  return url.href.replace(/\/+$/, '');
};

/** Every release bundle goes through here: Gradle's, Xcode's and those of `npm run build`. */
export const runExpoForRelease = args =>
  runExpo(args, {
    EXPO_PUBLIC_API_URL: parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  });
