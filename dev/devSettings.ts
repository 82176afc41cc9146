import type { PermissionStatus } from "@services/permission";

import { createEmitter } from "./standIns/emitter";

export type DevSettings = {
  isOffline: boolean;
  providerMode: "sample" | "slow" | "failing" | "live";
  /** `null` leaves the platform's own answer. */
  cameraPermission: PermissionStatus | null;
  notificationPermission: PermissionStatus | null;
  /** `house` is the provider that ships. */
  adProvider: "fake" | "house";
};

export type DevSettingsStore = ReturnType<typeof createDevSettingsStore>;

export function createDevSettingsStore() {
  const changes = createEmitter();
  let settings: DevSettings = {
    isOffline: false,
    providerMode: "sample",
    cameraPermission: null,
    notificationPermission: null,
    adProvider: "fake",
  };
  return {
    get: () => settings,
    subscribe: changes.subscribe,
    update(changedSettings: Partial<DevSettings>) {
      settings = { ...settings, ...changedSettings };
      changes.emit();
    },
  };
}
