import type { Unit } from "@data/vocabulary";

import type { Ingredient } from "./recipe";
import { getFood } from "../catalog/food";

/** Less than this, such as a few grams of herbs, is bought as one bunch or piece. */
const MIN_WEIGHED_GRAMS = 50;

/** The amount to buy of produce, meat and fish. Returns `null` for food that is sold by the pack. */
export function getPurchaseAmount({
  foodId,
  amount,
}: Ingredient): { quantity: string; unit: Unit } | null {
  const { category } = getFood(foodId);
  if (!amount || (category !== "produce" && category !== "meat")) return null;
  const quantity = String(Math.ceil(amount.quantity));
  if (amount.unit === "pcs") return { quantity, unit: "pcs" };
  return amount.unit === "g" && amount.quantity >= MIN_WEIGHED_GRAMS
    ? { quantity, unit: "g" }
    : null;
}
