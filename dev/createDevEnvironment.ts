import { navigationRef } from "@navigation/navigationRef";
import type { CameraService } from "@services/camera/CameraService";
import type { Services } from "@services/Services";
import { syncRecalls } from "@workflows/recalls/syncRecalls";
import { openSession } from "@workflows/session";
import axios, { type AxiosAdapter } from "axios";

import { createDevSettingsStore, type DevSettingsStore } from "./devSettings";
import { createProviders } from "./providers/createProviders";
import { seedKitchen } from "./seed/seedKitchen";
import type { AdjustableClock } from "./standIns/adjustableClock";
import { createEmitter } from "./standIns/emitter";
import { fakeAdProvider } from "./standIns/fakeAdProvider";
import { createFaultInjector } from "./standIns/faultInjector";
import { createHttpStandIn } from "./standIns/httpStandIn";
import { createNetworkStandIn } from "./standIns/networkStandIn";
import { createSimulatedScanCamera } from "./standIns/simulatedScanCamera";

const SLOW_LATENCY_MS = 3000;

export type DevEnvironment = ReturnType<typeof createDevEnvironment>;

type PermissionMethods = Pick<CameraService, "getPermission" | "requestPermission">;

function overridePermission(
  service: PermissionMethods,
  settings: DevSettingsStore,
  settingName: "cameraPermission" | "notificationPermission",
): PermissionMethods {
  return {
    getPermission: async () => settings.get()[settingName] ?? service.getPermission(),
    async requestPermission() {
      if (settings.get()[settingName] === "requestable") settings.update({ [settingName]: null });
      return settings.get()[settingName] ?? service.requestPermission();
    },
  };
}

/** Wraps a phone's or a browser's services with the sample providers and the dev controls. */
export function createDevEnvironment(platform: Services, clock: AdjustableClock) {
  const settings = createDevSettingsStore();
  const providers = createProviders(clock);
  const network = createNetworkStandIn();
  const httpStandIn = createHttpStandIn(Object.values(providers), network);
  const camera = createSimulatedScanCamera(platform.camera.Preview);
  const faultInjector = createFaultInjector();
  const foregroundEvents = createEmitter();

  // The sample providers need no connection, so only the live ones follow the real network.
  function updateNetwork() {
    const { isOffline, providerMode } = settings.get();
    network.setOnline(!isOffline && (providerMode !== "live" || platform.network.isOnline()));
  }

  const sendRequest: AxiosAdapter = async (config) => {
    const { isOffline, providerMode } = settings.get();
    if (providerMode === "live" && !isOffline)
      return axios.getAdapter(platform.http.adapter)(config);
    if (providerMode === "slow") await clock.sleep(SLOW_LATENCY_MS);
    const response = await httpStandIn.adapter(config);
    return providerMode === "failing" ? { ...response, status: 503, data: "" } : response;
  };

  platform.network.subscribe(updateNetwork);
  settings.subscribe(updateNetwork);
  platform.appState.subscribeToForeground(foregroundEvents.emit);

  const services = {
    ...platform,
    ads: {
      showBanner(personalised: boolean) {
        const provider = settings.get().adProvider === "fake" ? fakeAdProvider : platform.ads;
        return provider.showBanner(personalised);
      },
    },
    appState: {
      subscribeToForeground: foregroundEvents.subscribe,
      simulateForeground: foregroundEvents.emit,
    },
    camera: { ...camera, ...overridePermission(platform.camera, settings, "cameraPermission") },
    clock,
    http: { ...httpStandIn, adapter: sendRequest, userAgent: platform.http.userAgent },
    network,
    notifications: {
      ...platform.notifications,
      ...overridePermission(platform.notifications, settings, "notificationPermission"),
    },
    providers,
    sqlite: {
      ...platform.sqlite,
      ...faultInjector.controls,
      openConnection: async () =>
        faultInjector.wrapConnection(await platform.sqlite.openConnection()),
    },
  };

  const getSession = () => openSession(services);

  return {
    services,
    settings,
    getSession,
    loadSampleData: async () => seedKitchen(await getSession()),
    /** Opens the scanner if no camera is showing, and reports `barcode` to it. */
    async scanBarcode(barcode: string) {
      const hasScanner = navigationRef.getRootState()?.routeNames.includes("Scanner");
      if (!hasScanner) throw new Error("Finish the first run before scanning.");
      if (!camera.isPreviewMounted()) navigationRef.navigate("Scanner", undefined, { pop: true });
      camera.simulateScan(barcode);
    },
    async publishFixedRecall() {
      providers.rappelConso.publishFixedRecall();
      await syncRecalls(await getSession());
    },
  };
}
