import { randomUUID } from "expo-crypto";

import { houseAdProvider } from "./ads/houseAdProvider";
import { systemAppState } from "./appState/systemAppState";
import { expoCamera } from "./camera/expoCamera";
import { createSystemClock } from "./clock/createSystemClock";
import { SystemDatePicker } from "./datePicker/SystemDatePicker";
import { expoFileService } from "./files/expoFileService";
import { createDeviceHttpService } from "./http/createDeviceHttpService";
import { expoKeepAwake } from "./keepAwake/expoKeepAwake";
import { secureKeyStore } from "./keyStore/secureKeyStore";
import { expoLinks } from "./links/expoLinks";
import { getDeviceLocale } from "./locale/getDeviceLocale";
import { createNetInfoNetwork } from "./network/createNetInfoNetwork";
import { createExpoNotifications } from "./notifications/createExpoNotifications";
import { createBundledRecipeSource } from "./recipeSource/createBundledRecipeSource";
import type { Services } from "./Services";
import { expoSqliteDriver } from "./sqlite/expoSqliteDriver";
import { dictionaryTranslator } from "./translator/dictionaryTranslator";

/** The phone's services. Call it once: it configures NetInfo and the notification handler. */
export function createDeviceServices(): Services {
  return {
    ads: houseAdProvider,
    appState: systemAppState,
    camera: expoCamera,
    clock: createSystemClock(systemAppState),
    DatePicker: SystemDatePicker,
    files: expoFileService,
    generateId: () => randomUUID(),
    getDeviceLocale,
    http: createDeviceHttpService(),
    keepAwake: expoKeepAwake,
    keyStore: secureKeyStore,
    links: expoLinks,
    network: createNetInfoNetwork(),
    notifications: createExpoNotifications(),
    recipeSource: createBundledRecipeSource(dictionaryTranslator),
    sqlite: expoSqliteDriver,
    translator: dictionaryTranslator,
  };
}
