import Decimal from "decimal.js";

import { MAX_QUANTITY } from "../input/fieldSchemas";
import { convertToPriceUnit, getPriceUnit, type Amount } from "../money/money";

/**
 * Adds two amounts that have the same price unit. Equal units are kept while the sum is within
 * the quantity limit; otherwise the result is in kilograms or litres, capped at that limit.
 */
export function addAmounts(first: Amount, second: Amount): Amount {
  const sameUnitSum = new Decimal(first.quantity).plus(second.quantity);
  if (first.unit === second.unit && sameUnitSum.lte(MAX_QUANTITY)) {
    return { quantity: sameUnitSum.toFixed(), unit: first.unit };
  }
  const sum = convertToPriceUnit(first).plus(convertToPriceUnit(second)).toDecimalPlaces(3);
  return { quantity: Decimal.min(sum, MAX_QUANTITY).toFixed(), unit: getPriceUnit(first.unit) };
}
