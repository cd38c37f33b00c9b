import NetInfo from '@react-native-community/netinfo';

/** Returns the network service. The phone is online unless it is known not to reach `apiUrl`. */
export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    // Otherwise Android reports the system's own probe and ignores reachabilityUrl.
    useNativeReachability: false,
  });

  /** Calls `listener(isOnline)` with the current state, then on each change. */
  function subscribe(listener) {
    let wasOnline;
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Either value is null while it is unknown.
      const isOnline = isConnected !== false && isInternetReachable !== false;
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
  }

  return { subscribe };
}
