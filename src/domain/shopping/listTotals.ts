import type { ItemPrice } from "./itemPrice";
import { calculateTotalCents, type Amount } from "../money/money";

export type ListTotal = { totalCents: number; unpricedCount: number };

export function calculateListTotal(
  items: readonly (Amount & { price: ItemPrice | null })[],
): ListTotal {
  const lines = items.flatMap(({ quantity, unit, price }) =>
    price ? [{ quantity, unit, unitPriceCents: price.unitPriceCents }] : [],
  );
  return { totalCents: calculateTotalCents(lines), unpricedCount: items.length - lines.length };
}

/** What one item costs, or `null` without a price. Totals are not sums of these rounded values. */
export function calculateLineCents(item: Amount & { price: ItemPrice | null }): number | null {
  return item.price && calculateListTotal([item]).totalCents;
}
