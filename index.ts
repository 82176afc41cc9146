import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { registerBackgroundTask } from "@services/backgroundTask/registerBackgroundTask";
import { createDeviceServices } from "@services/createDeviceServices";
import { runBackgroundRecallSync } from "@workflows/recalls/runBackgroundRecallSync";

import { App } from "./src/App";

const services = createDeviceServices();

// App hides the splash screen once it has something to show.
void preventAutoHideAsync();

registerBackgroundTask({
  name: "recall-sync",
  minimumIntervalMinutes: 6 * 60,
  run: () => runBackgroundRecallSync(services),
});

registerRootComponent(() => createElement(App, { services }));
