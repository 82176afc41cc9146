/** Longer than the gaps that blur and the camera's throttle leave between reads of one pack. */
const ABSENCE_THRESHOLD_MS = 1500;

/** A camera that was just mounted reports nothing for about this long. */
const CAMERA_STARTUP_MS = 1000;

/** Turns per-frame reads into one scan per pack: a barcode counts again once it has left the frame. */
export class ScanDeduplicator {
  private readonly lastSeenTimes = new Map<string, number>();
  private lastCountedBarcode: string | null = null;

  /** Records a read of `barcode` at `timeMs`, and returns whether it is a new scan. */
  registerRead(barcode: string, timeMs: number): boolean {
    const lastSeenTime = this.lastSeenTimes.get(barcode) ?? -Infinity;
    this.lastSeenTimes.set(barcode, timeMs);
    const isNewScan = Math.abs(timeMs - lastSeenTime) > ABSENCE_THRESHOLD_MS;
    if (isNewScan) this.lastCountedBarcode = barcode;
    return isNewScan;
  }

  /** No reads arrive during a pause, so the last pack is assumed to have stayed in the frame. */
  resume(timeMs: number): void {
    if (this.lastCountedBarcode === null) return;
    this.lastSeenTimes.set(this.lastCountedBarcode, timeMs + CAMERA_STARTUP_MS);
  }
}
