import NetInfo from '@react-native-community/netinfo';

export function createNetworkService() {
  // By default NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener` with the current state and each change. Unknown (null) counts as online. */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
