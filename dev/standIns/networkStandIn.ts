import type { NetworkService } from "@services/network/NetworkService";

import { createEmitter } from "./emitter";

export type NetworkStandIn = NetworkService & { setOnline(isOnline: boolean): void };

export function createNetworkStandIn(isInitiallyOnline = true): NetworkStandIn {
  const changes = createEmitter();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    isOnline: () => isCurrentlyOnline,
    subscribe: changes.subscribe,
    setOnline(isOnline) {
      if (isOnline === isCurrentlyOnline) return;
      isCurrentlyOnline = isOnline;
      changes.emit();
    },
  };
}
