import { z } from "zod";

import { DATE_TYPES } from "@data/vocabulary";
import type { IngredientItem } from "@domain/recipes/ingredientStock";
import { foodIdSchema } from "@domain/stock/stockItem";

import type { Executor } from "../Database";
import { booleanColumnSchema } from "../schemas/columns";
import { selectRows } from "../statements";

const ingredientItemSchema = z.object({
  id: z.string(),
  barcode: z.string().nullable(),
  name: z.string(),
  foodId: foodIdSchema,
  dateType: z.enum(DATE_TYPES),
  isDateEstimated: booleanColumnSchema,
  expiryDate: z.string().nullable(),
  useWithinDate: z.string().nullable(),
});

/** Active items that map to a food, by due date. Reads only the columns that ranking needs. */
export function listIngredientItems(executor: Executor): Promise<IngredientItem[]> {
  return selectRows(
    executor,
    ingredientItemSchema,
    `SELECT id, barcode, name, food_id AS foodId, date_type AS dateType,
       is_date_estimated AS isDateEstimated, expiry_date AS expiryDate,
       use_within_date AS useWithinDate
     FROM stock_items WHERE status = 'active' AND food_id IS NOT NULL
     ORDER BY due_date NULLS LAST`,
  );
}
