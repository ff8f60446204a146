import NetInfo from '@react-native-community/netinfo';

import type { AppLifecycle } from '../services/device';
import type { NetworkStatus } from '../services/photoServices';

export function createNetworkStatus(lifecycle: AppLifecycle): NetworkStatus {
  // By default NetInfo polls a Google address. `configure` must precede the first listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      const unsubscribeFunctions = [
        // An unknown status counts as online, since a failed request is retried anyway.
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
        // iOS sends no event for a change that happens while the app is in the background.
        lifecycle.subscribe((isActive) => {
          if (isActive) {
            void NetInfo.refresh();
          }
        }),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
