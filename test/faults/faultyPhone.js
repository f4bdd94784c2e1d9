import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import mapValues from 'lodash/mapValues';
import {createMemoryStorage} from '../../dev/node/memoryStorage';
import {createNetworkError, startPhone} from '../support/phone';

const waitForever = () => new Promise(() => {});

/** One launch's view of `storage`. Each call takes an event loop turn, so that a kill can fall between two. */
const connectStorage = ({values, ...methods}, launch) =>
  mapValues(methods, method => async (...args) => {
    await yieldToEventLoop();
    return launch.isKilled ? waitForever() : method(...args);
  });

/** A phone from `startPhone` that can also be killed and lose acknowledgements. */
export const startFaultyPhone = async ({apiUrl, onInternalError}) => {
  const storage = createMemoryStorage();
  let launch = {isKilled: false};
  let isDownlinkBroken = false;
  const phone = await startPhone({
    apiUrl,
    adapterOverrides: {storage: connectStorage(storage, launch)},
  });

  /** Frames are never missing from an open socket, so the socket closes with the fault. */
  const restoreDownlink = () => {
    if (isDownlinkBroken) {
      isDownlinkBroken = false;
      phone.client.realtime.dropConnection();
    }
  };

  phone.shouldDropFrame = data => {
    const {type, payload} = JSON.parse(data);
    const isDropped = isDownlinkBroken;
    if (type === 'ack') {
      restoreDownlink();
    } else if (type === 'error' && payload.status === 500) {
      onInternalError('A WebSocket frame');
    }
    return isDropped;
  };

  phone.interceptRequest = async ({method, url}, sendRequest) => {
    const requestLaunch = launch;
    const response = await sendRequest().catch(error => {
      if (error.response?.status === 500) {
        onInternalError(`${method} ${url}`);
      }
      throw error;
    });
    if (requestLaunch.isKilled) {
      return waitForever();
    }
    if (isDownlinkBroken && method !== 'get') {
      restoreDownlink();
      throw createNetworkError();
    }
    return response;
  };

  return Object.assign(phone, {
    restoreDownlink,
    /** Loses every push up to and including the next acknowledgement. */
    breakDownlink: () => {
      isDownlinkBroken = true;
    },
    /** Restarts the app without letting its storage operations and requests finish. */
    killApp: () => {
      launch.isKilled = true;
      phone.client.httpClient.defaults.adapter = waitForever;
      launch = {isKilled: false};
      phone.adapters.storage = connectStorage(storage, launch);
      return phone.restartApp();
    },
  });
};
