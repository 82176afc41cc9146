import type Decimal from "decimal.js";
import { z } from "zod";

import type { Language } from "@data/vocabulary";

import { parseDecimalInput } from "./decimalInput";

/** Form field rules. Each issue's message is a key under `validation` in the translations. */
export const VALIDATION_CODES = [
  "nameRequired",
  "textTooLong",
  "quantityRequired",
  "quantityRange",
  "quantityPrecision",
  "quantityAmbiguous",
  "priceRequired",
  "priceRange",
  "pricePrecision",
  "priceAmbiguous",
  "numberMalformed",
] as const;
export type ValidationCode = (typeof VALIDATION_CODES)[number];

export const MAX_NAME_LENGTH = 200;
export const MIN_QUANTITY = "0.001";
export const MAX_QUANTITY = "9999";

const CURRENCY_AFFIX = /^\s*(\p{Sc}|eur|gbp|usd|chf)|(\p{Sc}|euros?|eur|gbp|usd|chf)\s*$/giu;
/** "2€50" in France, "2’50" in Spain. */
const INFIX_PRICE = /^\s*(\d+)\s*[€'’]\s*(\d{2})(?!\d)/;

type NumberRule = {
  field: "quantity" | "price";
  minimum: string;
  maximum: string;
  decimalPlaces: number;
  decimalSeparator?: "." | ",";
};

function validateNumber(text: string, rule: NumberRule, context: z.RefinementCtx): Decimal {
  const reject = (code: ValidationCode) => {
    context.addIssue({ code: "custom", message: code });
    return z.NEVER;
  };
  const input = parseDecimalInput(text, rule.decimalSeparator);
  if (input.status === "empty") return reject(`${rule.field}Required`);
  if (input.status === "ambiguous") return reject(`${rule.field}Ambiguous`);
  if (input.status !== "valid") return reject("numberMalformed");
  const { value } = input;
  if (value.lt(rule.minimum) || value.gt(rule.maximum)) return reject(`${rule.field}Range`);
  if (value.decimalPlaces() > rule.decimalPlaces) return reject(`${rule.field}Precision`);
  return value;
}

export function getDecimalSeparator(language: Language): "." | "," {
  return language === "en" ? "." : ",";
}

const shortTextSchema = z.string().trim().max(MAX_NAME_LENGTH, "textTooLong");

export const nameFieldSchema = shortTextSchema.min(1, "nameRequired");

/** Outputs `null` for a blank field. */
export const optionalTextFieldSchema = shortTextSchema.transform((text) => text || null);

/** Outputs an exact decimal string with a point, such as "1.25". */
export function createQuantityFieldSchema(language: Language) {
  const rule: NumberRule = {
    field: "quantity",
    minimum: MIN_QUANTITY,
    maximum: MAX_QUANTITY,
    decimalPlaces: 3,
    decimalSeparator: getDecimalSeparator(language),
  };
  return z
    .string()
    .transform((text, context) => validateNumber(text, rule, context))
    .transform((quantity) => quantity.toFixed());
}

const PRICE_RULE: NumberRule = {
  field: "price",
  minimum: "0.01",
  maximum: "9999.99",
  decimalPlaces: 2,
};

/** Outputs integer cents. Accepts a currency symbol or code on either side. */
export const priceFieldSchema = z
  .string()
  .transform((text) => text.replace(INFIX_PRICE, "$1.$2"))
  .transform((text, context) => {
    const amount = /\d/.test(text) ? text.replace(CURRENCY_AFFIX, "") : text;
    return validateNumber(amount, PRICE_RULE, context);
  })
  .transform((price) => price.times(100).toNumber());

/** Outputs `null` for a blank field. */
export const optionalPriceFieldSchema = z
  .string()
  .transform((text) => (text.trim() === "" ? null : text))
  .pipe(priceFieldSchema.nullable());
