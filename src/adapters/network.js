import NetInfo from '@react-native-community/netinfo';

// NetInfo would poll a third party's URL. The WebSocket already shows whether the server is reachable.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /** Calls `listener(hasNetwork)`. An unknown state counts as connected. */
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
