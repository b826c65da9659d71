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
    // Both fields are null until the first probe ends, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
    refresh: () => NetInfo.refresh(),
  };
}
