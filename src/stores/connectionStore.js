import {createStore} from 'zustand/vanilla';

/** Network, WebSocket and foreground state. `isOffline` is what screens show. */
export const createConnectionStore = ({adapters, realtime, heartbeat}) => {
  const store = createStore(() => ({
    hasNetwork: true,
    isConnected: false,
    isOffline: false,
    isForeground: true,
  }));

  realtime.subscribe('open', () =>
    store.setState({hasNetwork: true, isConnected: true, isOffline: false}),
  );
  // One dropped socket is routine. The phone is offline once a connection attempt fails too.
  realtime.subscribe('close', ({wasOpen}) =>
    store.setState(state => ({
      isConnected: false,
      isOffline: !wasOpen || !state.hasNetwork,
    })),
  );

  const handleNetworkChange = hasNetwork => {
    store.setState(state => ({
      hasNetwork,
      isOffline: state.isOffline || !hasNetwork,
    }));
    if (hasNetwork) {
      realtime.reconnectNow();
    } else {
      realtime.dropConnection();
    }
  };

  const handleForegroundChange = isForeground => {
    store.setState({isForeground});
    if (isForeground) {
      realtime.reconnectNow();
      heartbeat.sendPing();
    }
  };

  return {
    store,
    /** Returns the function that stops observing. */
    observeDevice: () => {
      const subscriptions = [
        adapters.network.subscribe(handleNetworkChange),
        adapters.appState.subscribe(handleForegroundChange),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
};
