import type { ComponentType } from "react";

import type { PermissionStatus } from "../permission";

/** `format` is the scanner's symbology name: `ean13`, `ean8`, `upc_a` or `upc_e`. */
export type ScanEvent = { data: string; format: string };

export type CameraPreviewProps = {
  isTorchOn: boolean;
  /** Fires on almost every frame while a barcode is in view. */
  onScan: (event: ScanEvent) => void;
  onError: () => void;
};

export interface CameraService {
  /** Fills its parent. Mount one at a time, and only while its screen is focused. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
