import { Camera, CameraView, type BarcodeSettings } from "expo-camera";
import { StyleSheet } from "react-native";

import type { CameraPreviewProps, CameraService } from "./CameraService";
import { toPermissionStatus } from "../permission";

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };

// `autofocus` stays unset: the default focuses continuously, and "on" focuses only once.
function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data, type }) => onScan({ data, format: type })}
      onMountError={() => onError()}
    />
  );
}

export const expoCamera: CameraService = {
  Preview: CameraPreview,
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};
