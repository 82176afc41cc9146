import type { ScanEvent } from "@services/camera/CameraService";

const FORMAT_BY_LENGTH: Record<number, string> = { 8: "ean8", 12: "upc_a" };

export function createScanEvent(data: string, format?: string): ScanEvent {
  return { data, format: format ?? FORMAT_BY_LENGTH[data.length] ?? "ean13" };
}
