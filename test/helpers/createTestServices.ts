import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { DeviceLocale } from "@domain/profile/profile";
import type { AdProvider } from "@services/ads/AdProvider";
import type { DatePickerProps } from "@services/datePicker/DatePickerProps";
import type { PermissionStatus } from "@services/permission";
import { createBundledRecipeSource } from "@services/recipeSource/createBundledRecipeSource";
import type { RecipeSource } from "@services/recipeSource/RecipeSource";
import type { Services } from "@services/Services";
import { dictionaryTranslator } from "@services/translator/dictionaryTranslator";
import type { Translator } from "@services/translator/Translator";
import { closeSession } from "@workflows/session";

import { registerCleanup } from "./cleanup";
import { createProviders } from "../../dev/providers/createProviders";
import { createEmitter } from "../../dev/standIns/emitter";
import { fakeAdProvider } from "../../dev/standIns/fakeAdProvider";
import { createHttpStandIn } from "../../dev/standIns/httpStandIn";
import { createNetworkStandIn } from "../../dev/standIns/networkStandIn";
import { createNotificationStandIn } from "../../dev/standIns/notificationStandIn";
import { createFakeCamera } from "../fakes/fakeCamera";
import { createFakeClock } from "../fakes/fakeClock";
import { createFakeFileService } from "../fakes/fakeFileService";
import { createFakeKeyStore } from "../fakes/fakeKeyStore";
import {
  createFakeKeepAwake,
  createFakeLinks,
  createIdGenerator,
} from "../fakes/fakeSystemServices";
import { createNodeSqliteDriver } from "../fakes/nodeSqliteDriver";
import { createPropsRecorder } from "../fakes/propsRecorder";

export type TestServicesOptions = {
  /** Default: Monday 11 January 2027, 10:00 local time. */
  now?: Date;
  /** Default: `true`. */
  isOnline?: boolean;
  /** Default: `granted`. */
  cameraPermission?: PermissionStatus;
  /** Default: `granted`. */
  notificationPermission?: PermissionStatus;
  /** Default: English and euros. */
  deviceLocale?: DeviceLocale;
  ads?: AdProvider;
  translator?: Translator;
  recipeSource?: RecipeSource;
};

export type TestServices = ReturnType<typeof createTestServices>;

/**
 * Fakes for every service, with their controls, on a real encrypted file. `runCleanups` closes
 * the session and deletes the file, so each test creates its own services.
 */
export function createTestServices({
  now = new Date(2027, 0, 11, 10),
  isOnline = true,
  cameraPermission = "granted",
  notificationPermission = "granted",
  deviceLocale = { languageCodes: ["en"], currencyCode: "EUR" },
  ads = fakeAdProvider,
  translator = dictionaryTranslator,
  recipeSource = createBundledRecipeSource(translator),
}: TestServicesOptions = {}) {
  const databaseDirectory = mkdtempSync(join(tmpdir(), "cellier-test-"));
  const clock = createFakeClock(now);
  const network = createNetworkStandIn(isOnline);
  const providers = createProviders(clock);
  const foregroundEvents = createEmitter();
  const datePicker = createPropsRecorder<DatePickerProps>("date picker");

  const services = {
    ads,
    appState: {
      subscribeToForeground: foregroundEvents.subscribe,
      simulateForeground() {
        clock.emitTick();
        foregroundEvents.emit();
      },
    },
    camera: createFakeCamera(cameraPermission),
    clock,
    DatePicker: datePicker.Component,
    datePicker,
    files: createFakeFileService(),
    generateId: createIdGenerator(),
    getDeviceLocale: () => deviceLocale,
    http: createHttpStandIn(Object.values(providers), network),
    keepAwake: createFakeKeepAwake(),
    keyStore: createFakeKeyStore(),
    links: createFakeLinks(),
    network,
    notifications: createNotificationStandIn(clock, notificationPermission),
    providers,
    recipeSource,
    sqlite: createNodeSqliteDriver(join(databaseDirectory, "cellier.db")),
    translator,
  };

  registerCleanup(async () => {
    services.sqlite.clearFaults();
    await closeSession(services satisfies Services);
    rmSync(databaseDirectory, { recursive: true, force: true });
  });
  return services;
}
