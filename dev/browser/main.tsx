import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createAutomationHandle } from "./automationHandle";
import { createBrowserEnvironment } from "./createBrowserEnvironment";
import { simulateSafeArea, simulateTextScale } from "./deviceSimulation";
import { NotificationBanner } from "./NotificationBanner";
import { announceEnvironment, FRAMED_PARAMETER, PhoneFrame } from "./PhoneFrame";
import { App } from "../../src/App";
import { DevMenuOverlay } from "../menu/DevMenuOverlay";

const MIN_FRAMED_WINDOW_WIDTH = 820;

const parameters = new URLSearchParams(window.location.search);

/** No dev menu, and no app until `window.cellier.launchApp()`. */
async function startAutomation() {
  const environment = await createBrowserEnvironment();
  simulateSafeArea();
  if (parameters.has("textScale")) simulateTextScale(Number(parameters.get("textScale")));
  window.cellier = createAutomationHandle(environment, () =>
    registerRootComponent(() => <App services={environment.services} />),
  );
}

/** Inside the phone frame, whose page shows the dev menu. */
async function startFramedApp() {
  const environment = await createBrowserEnvironment();
  simulateSafeArea();
  announceEnvironment(environment);
  registerRootComponent(() => (
    <>
      <App services={environment.services} />
      <NotificationBanner notificationCenter={environment.notificationCenter} />
    </>
  ));
}

async function startFullWindowApp() {
  const environment = await createBrowserEnvironment();
  registerRootComponent(() => (
    <DevMenuOverlay environment={environment}>
      <App services={environment.services} />
      <NotificationBanner notificationCenter={environment.notificationCenter} />
    </DevMenuOverlay>
  ));
}

if (parameters.has("automation")) {
  void startAutomation();
} else if (parameters.has(FRAMED_PARAMETER)) {
  void startFramedApp();
} else if (window.innerWidth < MIN_FRAMED_WINDOW_WIDTH) {
  void startFullWindowApp();
} else {
  registerRootComponent(PhoneFrame);
}
