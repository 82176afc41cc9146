import Decimal from "decimal.js";
import { z } from "zod";

import type { Language } from "@data/vocabulary";

import { parseQuickAddText, type QuickAddText } from "./parseQuickAddText";
import { MAX_NAME_LENGTH, MAX_QUANTITY, MIN_QUANTITY } from "../input/fieldSchemas";

function isQuantityInRange(quantity: string): boolean {
  return new Decimal(quantity).gte(MIN_QUANTITY) && new Decimal(quantity).lte(MAX_QUANTITY);
}

/** Outputs the name and amount of a typed line. Each issue's message is a `ValidationCode`. */
export function createQuickAddFieldSchema(language: Language) {
  return z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, "textTooLong")
    .transform((text) => parseQuickAddText(text, language))
    .pipe(
      z
        .custom<QuickAddText>()
        .refine(({ name }) => name !== "", "nameRequired")
        .refine(({ amount }) => !amount || isQuantityInRange(amount.quantity), "quantityRange"),
    );
}
