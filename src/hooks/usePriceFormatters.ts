import { useTranslation } from "react-i18next";

import { calculatePricePerMeasure, getPriceUnit, type UnitPrice } from "@domain/money/money";
import type { PackSize } from "@domain/product/productFacts";
import type { ListEntry } from "@domain/shopping/listEntry";

import { useFormatters } from "./useFormatters";

export function usePriceFormatters() {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatDecimalInput } = useFormatters();

  /** "€1.95", or "€3.55 per kg". */
  const formatUnitPrice = ({ priceCents, priceUnit }: UnitPrice) =>
    t(`prices.amount.${priceUnit}`, { price: formatMoney(priceCents) });

  return {
    formatUnitPrice,

    /** "€3.55 per kg" for the price of a pack whose size is known, else `null`. */
    formatPricePerMeasure(price: UnitPrice, packSize: PackSize | null | undefined): string | null {
      const pricePerMeasure = calculatePricePerMeasure(price, packSize ?? null);
      // No-break spaces keep it on one line when a subtitle wraps.
      return pricePerMeasure && formatUnitPrice(pricePerMeasure).replaceAll(" ", "\u00a0");
    },

    /** "3 × €1.99", "500 g × €2.49 per kg", or without a price the quantity alone. */
    formatEntryAmount({ quantity, unit, price }: ListEntry): string {
      const amount = formatQuantity(quantity, unit);
      if (!price) return amount;
      const unitPrice = { priceCents: price.unitPriceCents, priceUnit: getPriceUnit(unit) };
      return `${amount} × ${formatUnitPrice(unitPrice)}`;
    },

    /** What a price field asks for: "Price each × 3", or "Price per kg × 500 g". */
    formatPricePrompt({ quantity, unit }: ListEntry): string {
      const label = t(`prices.field.${getPriceUnit(unit)}`);
      const isSinglePiece = unit === "pcs" && quantity === "1";
      return isSinglePiece ? label : `${label} × ${formatQuantity(quantity, unit)}`;
    },

    /** The text that a price field starts with: "1,99", or blank. */
    formatPriceInput: (cents: number | null | undefined) =>
      cents ? formatDecimalInput((cents / 100).toFixed(2)) : "",
  };
}
