import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../services/photoServices';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google address. `configure` must precede the first listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown status counts as online, since a failed request is retried anyway.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
