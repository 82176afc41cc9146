import { z } from "zod";

import { LIST_CATEGORIES, UNITS, type Language } from "@data/vocabulary";

import {
  createQuantityFieldSchema,
  nameFieldSchema,
  optionalPriceFieldSchema,
} from "../input/fieldSchemas";

export function createListItemFormSchema(language: Language) {
  return z.object({
    name: nameFieldSchema,
    quantity: createQuantityFieldSchema(language),
    unit: z.enum(UNITS),
    price: optionalPriceFieldSchema,
    category: z.enum(LIST_CATEGORIES),
  });
}
