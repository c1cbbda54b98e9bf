import NetInfo from '@react-native-community/netinfo';

/** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
export function subscribeToNetwork(listener) {
  // NetInfo's reachability check would send requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // isConnected is null while the state is unknown.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
