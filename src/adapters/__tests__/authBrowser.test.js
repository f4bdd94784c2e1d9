import {openAuthSessionAsync} from 'expo-web-browser';
import {authBrowser} from '../authBrowser';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));

const AUTHORIZATION_URL = 'https://accounts.example/authorize';

it('resolves to the redirect URL', async () => {
  const url = 'ourfold://auth?code=1';
  openAuthSessionAsync.mockResolvedValue({type: 'success', url});

  expect(await authBrowser.openAuthorization(AUTHORIZATION_URL)).toBe(url);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    AUTHORIZATION_URL,
    'ourfold://auth',
  );
});

it.each(['cancel', 'dismiss'])(
  'resolves to null for the result %s',
  async type => {
    openAuthSessionAsync.mockResolvedValue({type});

    expect(await authBrowser.openAuthorization(AUTHORIZATION_URL)).toBeNull();
  },
);
