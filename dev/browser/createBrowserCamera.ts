import type { CameraService } from "@services/camera/CameraService";
import { expoCamera } from "@services/camera/expoCamera";
import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import { Asset } from "expo-asset";
import { CameraView } from "expo-camera";
import zxingWasm from "zxing-wasm/reader/zxing_reader.wasm";

import { SampleBarcodePreview } from "./SampleBarcodePreview";
import { createPermissionStandIn } from "../standIns/permissionStandIn";

/** Returns the production camera if the computer has one, and tappable sample barcodes if not. */
export async function createBrowserCamera(): Promise<CameraService> {
  if (!(await CameraView.isAvailableAsync())) {
    return { ...createPermissionStandIn("granted"), Preview: SampleBarcodePreview };
  }
  // Without a global detector, expo-camera downloads its decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingWasm).uri } });
  Object.assign(globalThis, { BarcodeDetector });
  return expoCamera;
}
