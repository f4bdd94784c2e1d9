import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import axios from 'axios';
import WebSocket from 'ws';
import {createNodeAdapters} from '../../dev/node/adapters';
import {createClient} from '../../src/stores/client';

export const buildAccount = (name = 'Robin Ashby') => ({
  name,
  email: `${name.split(' ')[0].toLowerCase()}.${randomUUID().slice(0, 8)}@test.example`,
});

export const createNetworkError = () =>
  new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK);

/**
 * The app's real client on a simulated phone. `interceptRequest(config, sendRequest)` may be
 * replaced to delay, drop or observe its REST calls, and `shouldDropFrame(data)` to lose incoming WebSocket frames.
 */
export const startPhone = async ({
  apiUrl,
  account = buildAccount(),
  adapterOverrides,
}) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'ourfold-phone-'));
  const nodeAdapters = createNodeAdapters({account, directory});
  const {network} = nodeAdapters;

  class PhoneWebSocket extends WebSocket {
    constructor(...args) {
      super(...args);
      if (!network.getValue()) {
        queueMicrotask(() => this.terminate());
      }
    }

    emit(eventName, ...args) {
      const isDropped =
        eventName === 'message' && phone.shouldDropFrame(args[0]);
      return !isDropped && super.emit(eventName, ...args);
    }
  }

  const launchApp = async () => {
    phone.client = createClient({apiUrl, adapters: phone.adapters});
    phone.client.httpClient.defaults.adapter = async config => {
      if (!network.getValue()) {
        throw createNetworkError();
      }
      return phone.interceptRequest(config, () =>
        axios.getAdapter('http')(config),
      );
    };
    await phone.client.start();
  };

  const phone = {
    account,
    directory,
    adapters: {...nodeAdapters, WebSocket: PhoneWebSocket, ...adapterOverrides},
    interceptRequest: (config, sendRequest) => sendRequest(),
    shouldDropFrame: () => false,
    get org() {
      return phone.client.orgList.store.getState().activeOrg;
    },
    get userId() {
      return phone.client.session.store.getState().user.id;
    },
    signIn: () => phone.client.session.signIn({ageConfirmed: true}),
    setOnline: network.setValue,
    restartApp: () => {
      phone.client.stop();
      return launchApp();
    },
    dispose: () => {
      phone.client.stop();
      return rm(directory, {recursive: true, force: true, maxRetries: 3});
    },
  };

  await launchApp();
  await phone.signIn();
  return phone;
};
