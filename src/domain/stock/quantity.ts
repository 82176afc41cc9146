import Decimal from "decimal.js";

import type { Unit } from "@data/vocabulary";

import type { StockDraft } from "./stockItem";
import { MAX_QUANTITY } from "../input/fieldSchemas";

/** Exact, and never below zero. */
export function subtractQuantity(quantity: string, usedQuantity: string): string {
  return Decimal.max(0, new Decimal(quantity).minus(usedQuantity)).toFixed();
}

/** A row of several pieces, from which one can be used. */
export function isCounted({ quantity, unit }: Pick<StockDraft, "quantity" | "unit">): boolean {
  return unit === "pcs" && Number(quantity) > 1;
}

const STEP_BY_UNIT: Record<Unit, string> = { pcs: "1", g: "50", kg: "0.25", ml: "50", l: "0.25" };

/** The next multiple of the unit's step, up or down, or `null` past the quantity limits. */
export function stepQuantity(quantity: string, unit: Unit, direction: 1 | -1): string | null {
  const step = new Decimal(STEP_BY_UNIT[unit]);
  const rounding = direction === 1 ? Decimal.ROUND_FLOOR : Decimal.ROUND_CEIL;
  const result = new Decimal(quantity).toNearest(step, rounding).plus(step.times(direction));
  return result.gt(0) && result.lte(MAX_QUANTITY) ? result.toFixed() : null;
}

/** `quantity` divided by `divisor`, to the three decimal places that a quantity can have. */
export function divideQuantity(quantity: string, divisor: number): string {
  return new Decimal(quantity).dividedBy(divisor).toDecimalPlaces(3, Decimal.ROUND_UP).toFixed();
}
