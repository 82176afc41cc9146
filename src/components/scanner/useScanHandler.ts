import { useEffect, useState } from "react";

import { triggerHaptic } from "@components/feedback/haptics";
import { useServices } from "@contexts/ServicesContext";
import { parseScannedBarcode } from "@domain/barcode/barcodeInput";
import { ScanDeduplicator } from "@domain/barcode/ScanDeduplicator";
import type { ScanEvent } from "@services/camera/CameraService";

/** Returns the camera's per-frame callback, which calls `onBarcode` once per pack. */
export function useScanHandler(isScanning: boolean, onBarcode: (barcode: string) => void) {
  const { clock } = useServices();
  // Mutable, since several frames can arrive before the next render.
  const [deduplicator] = useState(() => new ScanDeduplicator());

  useEffect(() => {
    if (isScanning) deduplicator.resume(clock.getNow().getTime());
  }, [clock, deduplicator, isScanning]);

  return ({ data, format }: ScanEvent) => {
    const barcode = isScanning ? parseScannedBarcode(data, format) : null;
    if (barcode === null || !deduplicator.registerRead(barcode, clock.getNow().getTime())) return;
    triggerHaptic("success");
    onBarcode(barcode);
  };
}
