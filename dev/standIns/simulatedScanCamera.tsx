import type { CameraPreviewProps, ScanEvent } from "@services/camera/CameraService";
import { useEffect, type ComponentType } from "react";

import { createEmitter } from "./emitter";
import { createScanEvent } from "./scanEvent";

/** Lets the dev menu report a barcode through whichever camera preview is mounted. */
export function createSimulatedScanCamera(PlatformPreview: ComponentType<CameraPreviewProps>) {
  const scans = createEmitter<[ScanEvent]>();
  const errors = createEmitter();
  let queuedScan: ScanEvent | null = null;

  function subscribeToScans(listener: (event: ScanEvent) => void) {
    if (queuedScan) listener(queuedScan);
    queuedScan = null;
    return scans.subscribe(listener);
  }

  function Preview(props: CameraPreviewProps) {
    const { onScan, onError } = props;
    useEffect(() => subscribeToScans(onScan), [onScan]);
    useEffect(() => errors.subscribe(onError), [onError]);
    return <PlatformPreview {...props} />;
  }

  return {
    Preview,
    isPreviewMounted: scans.hasListeners,
    /** Without a mounted preview, the next one to mount reports the barcode. */
    simulateScan(barcode: string) {
      if (scans.hasListeners()) scans.emit(createScanEvent(barcode));
      else queuedScan = createScanEvent(barcode);
    },
    simulateError: errors.emit,
  };
}
