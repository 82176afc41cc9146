import { addCalendarDays, toCalendarDate } from "@domain/date/calendarDate";
import type { StockDraft } from "@domain/stock/stockItem";
import { createStockDraft, createTypedSubject } from "@domain/stock/suggestion";
import type { Session } from "@workflows/session";
import { addStockItems } from "@workflows/stock/addStockItems";

/** One overdue item for each kind of advice that the review gives. */
export async function seedOverdueItems({ database, services }: Session): Promise<void> {
  const today = toCalendarDate(services.clock.getNow());
  const getDateAgo = (dayCount: number) => addCalendarDays(today, -dayCount);
  const createDraft = (name: string, overrides: Partial<StockDraft>): StockDraft => ({
    ...createStockDraft(createTypedSubject(name, "en"), [], today),
    ...overrides,
  });

  await addStockItems(database, services, [
    createDraft("Dark chocolate", {
      quantity: "2",
      expiryDate: getDateAgo(12),
      isDateEstimated: false,
    }),
    createDraft("Carrots", { quantity: "600", unit: "g", expiryDate: getDateAgo(4) }),
    createDraft("Smoked lardons", {
      quantity: "200",
      unit: "g",
      expiryDate: getDateAgo(3),
      isDateEstimated: false,
    }),
    createDraft("Slow-cooked tomato sauce with basil, roasted garlic and extra virgin olive oil", {
      location: "fridge",
      openedDate: getDateAgo(6),
      useWithinDate: getDateAgo(2),
    }),
    createDraft("Chicken thighs", { quantity: "4", expiryDate: getDateAgo(1) }),
  ]);
}
