import { createDeviceServices } from "@services/createDeviceServices";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "../../src/App";
import { createDevEnvironment } from "../createDevEnvironment";
import { DevMenuOverlay } from "../menu/DevMenuOverlay";
import { createAdjustableClock } from "../standIns/adjustableClock";

const deviceServices = createDeviceServices();
const environment = createDevEnvironment(
  deviceServices,
  createAdjustableClock(deviceServices.clock),
);

void preventAutoHideAsync();

registerRootComponent(() => (
  <DevMenuOverlay environment={environment}>
    <App services={environment.services} />
  </DevMenuOverlay>
));
