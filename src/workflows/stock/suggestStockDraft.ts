import type { Executor } from "@db/Database";
import { getStockHistory } from "@db/repositories/stockHistoryRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import type { StockDraft, StockSubject } from "@domain/stock/stockItem";
import { createStockDraft } from "@domain/stock/suggestion";

/** One piece of `subject`, with its location, estimated date and date type filled in. */
export async function suggestStockDraft(
  executor: Executor,
  subject: StockSubject,
  today: CalendarDate,
): Promise<StockDraft> {
  return createStockDraft(subject, await getStockHistory(executor, subject), today);
}
