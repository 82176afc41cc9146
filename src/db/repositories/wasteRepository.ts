import { z } from "zod";

import { LIST_CATEGORIES } from "@data/vocabulary";
import { foodIdSchema } from "@domain/stock/stockItem";
import type { DiscardedFood, MonthOutcomes, MonthRange } from "@domain/waste/wasteSummary";

import type { Executor } from "../Database";
import { selectRows } from "../statements";

/** "other" stays in, since it holds the typed names that the catalog does not know. */
const IS_FOOD = "category NOT IN ('hygiene', 'household')";

const OUTCOME_COLUMNS = `
  count(*) FILTER (WHERE status = 'consumed') AS consumedCount,
  count(*) FILTER (WHERE status = 'discarded') AS discardedCount`;

const outcomeRowSchema = z.object({ consumedCount: z.int(), discardedCount: z.int() });
const monthRowSchema = outcomeRowSchema.extend({ firstDate: z.iso.date() });
const foodRowSchema = outcomeRowSchema.extend({
  name: z.string(),
  foodId: foodIdSchema,
  category: z.enum(LIST_CATEGORIES),
});

/** One row for each of `months`, empty ones included. */
export function countOutcomesByMonth(
  executor: Executor,
  months: readonly MonthRange[],
): Promise<MonthOutcomes[]> {
  return selectRows(
    executor,
    monthRowSchema,
    `WITH months (first_date, start_instant, end_instant) AS (VALUES ${months.map(() => "(?, ?, ?)").join(", ")})
     SELECT first_date AS firstDate, ${OUTCOME_COLUMNS}
     FROM months LEFT JOIN stock_items
       ON ended_at >= start_instant AND ended_at < end_instant AND ${IS_FOOD}
     GROUP BY first_date ORDER BY first_date`,
    months.flatMap(({ firstDate, start, end }) => [firstDate, start, end]),
  );
}

/** Items ended at or after the instant `since`, grouped by catalog food, or else by name. */
export function listMostDiscardedFoods(
  executor: Executor,
  since: string,
  limit: number,
): Promise<DiscardedFood[]> {
  return selectRows(
    executor,
    foodRowSchema,
    `SELECT min(name) AS name, food_id AS foodId, category, ${OUTCOME_COLUMNS}
     FROM stock_items WHERE ended_at >= ? AND ${IS_FOOD}
     GROUP BY food_id, iif(food_id IS NULL, name_key, NULL)
     HAVING discardedCount > 0
     ORDER BY discardedCount DESC, consumedCount, name LIMIT ?`,
    [since, limit],
  );
}
