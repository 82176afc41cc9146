import NetInfo from "@react-native-community/netinfo";

import type { NetworkService } from "./NetworkService";

export function createNetInfoNetwork(): NetworkService {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // By default NetInfo pings a Google host every minute. `configure` drops earlier listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // Without the ping `isInternetReachable` is always false on iOS, so only `isConnected` counts.
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
