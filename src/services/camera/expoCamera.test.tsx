import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";

import { expoCamera } from "./expoCamera";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: "CameraView",
}));

function renderPreview({ isTorchOn = false } = {}) {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<expoCamera.Preview isTorchOn={isTorchOn} {...handlers} />);
  return handlers;
}

it("scans the four retail symbologies", () => {
  renderPreview();

  expect(screen.root).toHaveProp("barcodeScannerSettings", {
    barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"],
  });
});

it("keeps continuous autofocus", () => {
  renderPreview();

  expect(screen.root).not.toHaveProp("autofocus");
});

it("turns the torch on", () => {
  renderPreview({ isTorchOn: true });

  expect(screen.root).toHaveProp("enableTorch", true);
});

it("reports the digits with their symbology", () => {
  const { onScan } = renderPreview();

  fireEvent(screen.root, "barcodeScanned", { data: "04252614", type: "upc_e", cornerPoints: [] });

  expect(onScan).toHaveBeenCalledWith({ data: "04252614", format: "upc_e" });
});

it("reports a camera that fails to start", () => {
  const { onError } = renderPreview();

  fireEvent(screen.root, "mountError", { message: "Camera is in use" });

  expect(onError).toHaveBeenCalledTimes(1);
});

it.each([
  { granted: true, canAskAgain: true, expectedStatus: "granted" },
  { granted: false, canAskAgain: true, expectedStatus: "requestable" },
  { granted: false, canAskAgain: false, expectedStatus: "blocked" },
])("reads the permission as $expectedStatus", async ({ expectedStatus, ...response }) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as never);

  expect(await expoCamera.getPermission()).toBe(expectedStatus);
});

it("returns the user's answer to the prompt", async () => {
  const response = { granted: false, canAskAgain: false };
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response as never);

  expect(await expoCamera.requestPermission()).toBe("blocked");
});
