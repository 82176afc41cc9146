import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwakeService } from "./KeepAwakeService";

/** Android rejects both calls when the activity is gone, and then no screen is left to keep on. */
function ignoreMissingActivity(): void {}

export const expoKeepAwake: KeepAwakeService = {
  activate: (tag) => activateKeepAwakeAsync(tag).catch(ignoreMissingActivity),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(ignoreMissingActivity),
};
