import { useEffect, useState } from "react";

import { useServices } from "@contexts/ServicesContext";
import type { CameraService } from "@services/camera/CameraService";
import type { PermissionStatus } from "@services/permission";

export type CameraStatus = PermissionStatus | "checking" | "failed";

/** Opening the scanner already expresses the intent, so the system prompt follows at once. */
async function acquirePermission(camera: CameraService): Promise<CameraStatus> {
  try {
    const permission = await camera.getPermission();
    return permission === "requestable" ? await camera.requestPermission() : permission;
  } catch {
    return "failed";
  }
}

export function useCameraStatus() {
  const { appState, camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>("checking");

  useEffect(() => {
    void acquirePermission(camera).then(setStatus);
    // The user may be returning from the system settings.
    return appState.subscribeToForeground(() => {
      camera.getPermission().then(setStatus, () => setStatus("failed"));
    });
  }, [appState, camera]);

  return {
    status,
    retry: () => void acquirePermission(camera).then(setStatus),
    reportFailure: () => setStatus("failed"),
  };
}
