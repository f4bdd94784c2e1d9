import NetInfo from '@react-native-community/netinfo';

export const createNetwork = apiUrl => {
  // The default reachability URL is a third party's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
