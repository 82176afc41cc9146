import type { CameraPreviewProps } from "@services/camera/CameraService";
import type { PermissionStatus } from "@services/permission";

import { createPropsRecorder } from "./propsRecorder";
import { createPermissionStandIn } from "../../dev/standIns/permissionStandIn";
import { createScanEvent } from "../../dev/standIns/scanEvent";

export function createFakeCamera(permissionStatus: PermissionStatus) {
  const preview = createPropsRecorder<CameraPreviewProps>("camera preview");
  return {
    ...createPermissionStandIn(permissionStatus),
    Preview: preview.Component,
    isPreviewMounted: preview.isMounted,
    isTorchOn: () => preview.getProps().isTorchOn,
    /** Reports `data` for one frame. `format` defaults to the symbology of its length. */
    simulateScan: (data: string, format?: string) =>
      preview.getProps().onScan(createScanEvent(data, format)),
    simulateError: () => preview.getProps().onError(),
  };
}
