import { houseAdProvider } from "@services/ads/houseAdProvider";
import { systemAppState } from "@services/appState/systemAppState";
import { createSystemClock } from "@services/clock/createSystemClock";
import { expoLinks } from "@services/links/expoLinks";
import { getDeviceLocale } from "@services/locale/getDeviceLocale";
import { createBundledRecipeSource } from "@services/recipeSource/createBundledRecipeSource";
import { dictionaryTranslator } from "@services/translator/dictionaryTranslator";
import { randomUUID } from "expo-crypto";

import { createBrowserFileService } from "./browserFileService";
import { browserKeyStore, browserSqliteDriver } from "./browserStorage";
import { CalendarDatePicker } from "./CalendarDatePicker";
import { createBrowserCamera } from "./createBrowserCamera";
import { createDevEnvironment } from "../createDevEnvironment";
import { createAdjustableClock } from "../standIns/adjustableClock";
import { createNetworkStandIn } from "../standIns/networkStandIn";
import { createNotificationStandIn } from "../standIns/notificationStandIn";

export type BrowserEnvironment = Awaited<ReturnType<typeof createBrowserEnvironment>>;

function createBrowserNetwork() {
  const network = createNetworkStandIn(navigator.onLine);
  window.addEventListener("online", () => network.setOnline(true));
  window.addEventListener("offline", () => network.setOnline(false));
  return network;
}

export async function createBrowserEnvironment() {
  const clock = createAdjustableClock(createSystemClock(systemAppState));
  const notificationCenter = createNotificationStandIn(clock, "granted");

  /** Behaves as a user who grants everything in the system settings and comes back. */
  async function openSystemSettings(): Promise<void> {
    environment.settings.update({ cameraPermission: null, notificationPermission: null });
    environment.services.appState.simulateForeground();
  }

  const environment = createDevEnvironment(
    {
      ads: houseAdProvider,
      appState: systemAppState,
      camera: await createBrowserCamera(),
      clock,
      DatePicker: CalendarDatePicker,
      files: createBrowserFileService(),
      generateId: () => randomUUID(),
      getDeviceLocale,
      http: { adapter: "xhr", userAgent: null },
      keepAwake: { activate: async () => {}, deactivate: async () => {} },
      keyStore: browserKeyStore,
      links: { ...expoLinks, openSystemSettings },
      network: createBrowserNetwork(),
      notifications: notificationCenter,
      recipeSource: createBundledRecipeSource(dictionaryTranslator),
      sqlite: browserSqliteDriver,
      translator: dictionaryTranslator,
    },
    clock,
  );
  return { ...environment, notificationCenter };
}
