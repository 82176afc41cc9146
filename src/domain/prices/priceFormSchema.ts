import { z } from "zod";

import { nameFieldSchema, priceFieldSchema } from "../input/fieldSchemas";
import { PRICE_UNITS } from "../money/money";

export const priceFormSchema = z.object({
  name: nameFieldSchema,
  price: priceFieldSchema,
  priceUnit: z.enum(PRICE_UNITS),
  storeName: nameFieldSchema,
  date: z.iso.date(),
});
