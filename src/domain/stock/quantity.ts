import Decimal from "decimal.js";

import type { StockDraft } from "./stockItem";

/** Exact, and never below zero. */
export function subtractQuantity(quantity: string, usedQuantity: string): string {
  return Decimal.max(0, new Decimal(quantity).minus(usedQuantity)).toFixed();
}

/** A row of several pieces, from which one can be used. */
export function isCounted({ quantity, unit }: Pick<StockDraft, "quantity" | "unit">): boolean {
  return unit === "pcs" && Number(quantity) > 1;
}

/** `quantity` divided by `divisor`, to the three decimal places that a quantity can have. */
export function divideQuantity(quantity: string, divisor: number): string {
  return new Decimal(quantity).dividedBy(divisor).toDecimalPlaces(3, Decimal.ROUND_UP).toFixed();
}

/** The number of packs in `items`. A weighed or measured row counts as one. */
export function countPacks(items: readonly Pick<StockDraft, "quantity" | "unit">[]): number {
  return items.reduce(
    (total, item) => total + (isCounted(item) ? Math.ceil(Number(item.quantity)) : 1),
    0,
  );
}
