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
