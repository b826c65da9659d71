import NetInfo from '@react-native-community/netinfo';

/** Online means that our own server answers. By default NetInfo would probe a Google URL. */
export function createConnectivity(baseUrl) {
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // `isInternetReachable` is null or undefined during a probe, which changes nothing yet.
        if (isConnected === false) listener(false);
        else if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
      }),
    refresh: () => NetInfo.refresh(),
  };
}
