import { addCalendarDays, toLocalInstant } from "@domain/date/calendarDate";
import type { StockDraft, StockItem } from "@domain/stock/stockItem";
import type { Session } from "@workflows/session";
import { addStockItems } from "@workflows/stock/addStockItems";

import type { TestServices } from "./createTestServices";

/** The day on which the test clock starts. */
export const TODAY = "2027-01-11";

export function getDateIn(dayCount: number): string {
  return addCalendarDays(TODAY, dayCount);
}

/** One sealed, undated yogurt in the fridge, unless `overrides` says otherwise. */
export function buildStockDraft(overrides: Partial<StockDraft> = {}): StockDraft {
  return {
    barcode: null,
    name: "Yogurt",
    brand: null,
    lot: null,
    foodId: "yogurt",
    isFoodUserSet: false,
    category: "dairy",
    quantity: "1",
    unit: "pcs",
    location: "fridge",
    isLocationUserSet: false,
    expiryDate: null,
    dateType: "use_by",
    isDateEstimated: false,
    openedDate: null,
    frozenDate: null,
    thawedDate: null,
    useWithinDate: null,
    ...overrides,
  };
}

export function buildStockItem(overrides: Partial<StockItem> = {}): StockItem {
  const addedAt = toLocalInstant(TODAY, 10).toISOString();
  return {
    ...buildStockDraft(),
    id: "item",
    status: "active",
    addedAt,
    endedAt: null,
    ...overrides,
  };
}

export async function addTestStockItem(
  { database, services }: Session,
  overrides: Partial<StockDraft> = {},
): Promise<StockItem> {
  const [item] = await addStockItems(database, services, [buildStockDraft(overrides)]);
  if (!item) throw new Error("addStockItems returned no item for one draft");
  return item;
}

/** The pending expiry reminders, without the recall notifications. */
export function listReminders({ notifications }: TestServices) {
  return notifications.getPending().filter(({ channel }) => channel === "reminders");
}
