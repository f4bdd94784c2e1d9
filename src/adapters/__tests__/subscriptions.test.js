import NetInfo from '@react-native-community/netinfo';
import {AppState, Linking} from 'react-native';
import {appState} from '../appState';
import {links} from '../links';
import {network} from '../network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('appState', () => {
  it.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
  ])('maps %s to isForeground %j', (state, isForeground) => {
    const listener = jest.fn();
    appState.subscribe(listener);

    AppState.addEventListener.mock.lastCall[1](state);

    expect(listener).toHaveBeenCalledWith(isForeground);
  });
});

describe('network', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %j to hasNetwork %j', (isConnected, hasNetwork) => {
    const listener = jest.fn();
    network.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({isConnected});

    expect(listener).toHaveBeenCalledWith(hasNetwork);
  });

  it('disables reachability requests', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  });
});

describe('links', () => {
  const INVITE_URL = 'ourfold://join/7K2M9QXD';

  it('reports the link that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue(INVITE_URL);

    expect(await new Promise(links.subscribe)).toBe(INVITE_URL);
  });

  it('reports only the later link after a launch without one', async () => {
    const listener = jest.fn();
    Linking.getInitialURL.mockResolvedValue(null);
    links.subscribe(listener);
    await Linking.getInitialURL();

    Linking.addEventListener.mock.lastCall[1]({url: INVITE_URL});

    expect(listener.mock.calls).toEqual([[INVITE_URL]]);
  });
});
