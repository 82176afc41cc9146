import type { Executor } from "@db/Database";
import { countOutcomesByMonth, listMostDiscardedFoods } from "@db/repositories/wasteRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import {
  getSummaryStart,
  listSummaryMonths,
  sumOutcomes,
  type OutcomeCounts,
  type WasteSummary,
} from "@domain/waste/wasteSummary";

const MOST_DISCARDED_COUNT = 5;

export async function readWasteTotals(
  executor: Executor,
  today: CalendarDate,
): Promise<OutcomeCounts> {
  return sumOutcomes(await countOutcomesByMonth(executor, listSummaryMonths(today)));
}

export async function readWasteSummary(
  executor: Executor,
  today: CalendarDate,
): Promise<WasteSummary> {
  const since = getSummaryStart(today).toISOString();
  return {
    months: await countOutcomesByMonth(executor, listSummaryMonths(today)),
    mostDiscarded: await listMostDiscardedFoods(executor, since, MOST_DISCARDED_COUNT),
  };
}
