import Decimal from "decimal.js";

import type { Unit } from "@data/vocabulary";

import type { PackSize } from "../product/productFacts";

export const MIN_PRICE_CENTS = 1;
export const MAX_PRICE_CENTS = 999_999;

/** What a price is for: one piece, one kilogram or one litre. */
export const PRICE_UNITS = ["pcs", "kg", "l"] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export type Amount = { quantity: string; unit: Unit };
export type UnitPrice = { priceCents: number; priceUnit: PriceUnit };
export type PricedAmount = Amount & { unitPriceCents: number };

const UNIT_CONVERSIONS: Record<Unit, { priceUnit: PriceUnit; factor: string }> = {
  pcs: { priceUnit: "pcs", factor: "1" },
  g: { priceUnit: "kg", factor: "0.001" },
  kg: { priceUnit: "kg", factor: "1" },
  ml: { priceUnit: "l", factor: "0.001" },
  l: { priceUnit: "l", factor: "1" },
};

export function getPriceUnit(unit: Unit): PriceUnit {
  return UNIT_CONVERSIONS[unit].priceUnit;
}

/** Returns the quantity in its price unit: 250 g is 0.25. */
export function convertToPriceUnit({ quantity, unit }: Amount): Decimal {
  return new Decimal(quantity).times(UNIT_CONVERSIONS[unit].factor);
}

function roundToCents(exactCents: Decimal): number {
  return exactCents.toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber();
}

/** Sums quantity × unit price exactly and rounds once, half-up, on the sum. */
export function calculateTotalCents(lines: readonly PricedAmount[]): number {
  const exactCents = lines.reduce(
    (sum, line) => sum.plus(convertToPriceUnit(line).times(line.unitPriceCents)),
    new Decimal(0),
  );
  return roundToCents(exactCents);
}

/** Returns the price per kilogram or litre of a pack, or `null` if there is none to derive. */
export function calculatePricePerMeasure(
  price: UnitPrice,
  packSize: PackSize | null,
): UnitPrice | null {
  if (price.priceUnit !== "pcs" || !packSize || packSize.amount <= 0) return null;
  const measure = convertToPriceUnit({ quantity: String(packSize.amount), unit: packSize.unit });
  return {
    priceCents: roundToCents(new Decimal(price.priceCents).dividedBy(measure)),
    priceUnit: getPriceUnit(packSize.unit),
  };
}
