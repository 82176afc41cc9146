import type { ComponentType } from "react";

import type { DeviceLocale } from "@domain/profile/profile";

import type { AdProvider } from "./ads/AdProvider";
import type { AppStateService } from "./appState/AppStateService";
import type { CameraService } from "./camera/CameraService";
import type { Clock } from "./clock/Clock";
import type { DatePickerProps } from "./datePicker/DatePickerProps";
import type { FileService } from "./files/FileService";
import type { HttpService } from "./http/HttpService";
import type { KeepAwakeService } from "./keepAwake/KeepAwakeService";
import type { KeyStore } from "./keyStore/KeyStore";
import type { LinkService } from "./links/LinkService";
import type { NetworkService } from "./network/NetworkService";
import type { NotificationService } from "./notifications/NotificationService";
import type { RecipeSource } from "./recipeSource/RecipeSource";
import type { SqliteDriver } from "./sqlite/SqliteDriver";
import type { Translator } from "./translator/Translator";

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = {
  ads: AdProvider;
  appState: AppStateService;
  camera: CameraService;
  clock: Clock;
  DatePicker: ComponentType<DatePickerProps>;
  files: FileService;
  generateId: () => string;
  getDeviceLocale: () => DeviceLocale;
  http: HttpService;
  keepAwake: KeepAwakeService;
  keyStore: KeyStore;
  links: LinkService;
  network: NetworkService;
  notifications: NotificationService;
  recipeSource: RecipeSource;
  sqlite: SqliteDriver;
  translator: Translator;
};
