import type { PriceRecord } from "./priceRecord";
import type { PriceUnit } from "../money/money";

/** Lowest price first; of equal prices, the most recent date first. */
function compareCurrentPrices(first: PriceRecord, second: PriceRecord): number {
  if (first.priceCents !== second.priceCents) return first.priceCents - second.priceCents;
  if (first.date === second.date) return 0;
  return first.date > second.date ? -1 : 1;
}

/** Returns the price units that `records` use, in order of first appearance. */
export function listPriceUnits(records: readonly PriceRecord[]): PriceUnit[] {
  return [...new Set(records.map((record) => record.priceUnit))];
}

/**
 * Returns each store's latest record, lowest first. `records` is latest first. A price per piece
 * does not compare with one per kilogram, so only `priceUnit` counts: by default the latest used.
 */
export function rankCurrentPrices(
  records: readonly PriceRecord[],
  priceUnit: PriceUnit | undefined = records[0]?.priceUnit,
): PriceRecord[] {
  const latestByStore = new Map<string, PriceRecord>();
  for (const record of records) {
    if (record.priceUnit === priceUnit && !latestByStore.has(record.storeId)) {
      latestByStore.set(record.storeId, record);
    }
  }
  return [...latestByStore.values()].sort(compareCurrentPrices);
}
