import { ScanDeduplicator } from "./ScanDeduplicator";

const MILK = "3990001000123";
const RICE = "3990001000161";

function countScans(deduplicator: ScanDeduplicator, reads: [string, number][]) {
  return reads.filter(([barcode, timeMs]) => deduplicator.registerRead(barcode, timeMs)).length;
}

describe("ScanDeduplicator", () => {
  it("counts a pack held in view for ten seconds once", () => {
    const reads = Array.from({ length: 21 }, (_, index): [string, number] => [MILK, index * 500]);

    expect(countScans(new ScanDeduplicator(), reads)).toBe(1);
  });

  it("counts a pack again after it has left the frame", () => {
    const deduplicator = new ScanDeduplicator();
    deduplicator.registerRead(MILK, 0);

    expect(deduplicator.registerRead(MILK, 2000)).toBe(true);
  });

  it("counts each of two packs that alternate in the frame once", () => {
    const reads = [MILK, RICE, MILK, RICE].map((barcode, index): [string, number] => [
      barcode,
      index * 100,
    ]);

    expect(countScans(new ScanDeduplicator(), reads)).toBe(2);
  });

  it("does not recount a pack that is still in view after a pause", () => {
    const deduplicator = new ScanDeduplicator();
    deduplicator.registerRead(MILK, 0);
    deduplicator.resume(30_000);

    expect(deduplicator.registerRead(MILK, 32_000)).toBe(false);
  });

  it("counts another pack at once after a pause", () => {
    const deduplicator = new ScanDeduplicator();
    deduplicator.registerRead(MILK, 0);
    deduplicator.resume(30_000);

    expect(deduplicator.registerRead(RICE, 30_000)).toBe(true);
  });
});
