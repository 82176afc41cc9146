import type { DateType, ListCategory, StorageLocation } from "@data/vocabulary";

import { getFood, getShelfLifeDays } from "../catalog/food";
import { addCalendarDays, type CalendarDate } from "../date/calendarDate";
import type { StockDraft } from "../stock/stockItem";

/** `dayCount` is `null` where no date applies or no estimate is safe. */
export type ShelfLifeEstimate = { dayCount: number | null; dateType: DateType };

type StoredFood = Pick<StockDraft, "foodId" | "category" | "location">;

/** The short end of each category's range, in days, for food that the catalog does not know. */
const CATEGORY_DAYS: Record<ListCategory, Partial<Record<StorageLocation, number>>> = {
  produce: { fridge: 5, freezer: 180, pantry: 5 },
  meat: { fridge: 2, freezer: 90 },
  dairy: { fridge: 7, freezer: 60 },
  bakery: { fridge: 3, freezer: 90, pantry: 3 },
  frozen: { fridge: 1, freezer: 180 },
  grocery: { fridge: 3, freezer: 90, pantry: 180 },
  drinks: { fridge: 7, pantry: 180 },
  hygiene: {},
  household: {},
  other: {},
};

const USE_BY_CATEGORIES: readonly ListCategory[] = ["meat", "dairy", "frozen", "grocery"];
const UNKNOWN_CHILLED_FOOD_OPENED_DAYS = 3;
const THAWED_DAYS: Record<DateType, number> = { use_by: 1, best_before: 3 };

export function estimateShelfLife({ foodId, category, location }: StoredFood): ShelfLifeEstimate {
  if (foodId === null) {
    const isUseBy = location === "fridge" && USE_BY_CATEGORIES.includes(category);
    return {
      dayCount: CATEGORY_DAYS[category][location] ?? null,
      dateType: isUseBy ? "use_by" : "best_before",
    };
  }
  const food = getFood(foodId);
  return {
    dayCount: getShelfLifeDays(food, location),
    dateType: location === "freezer" ? "best_before" : food.dateType,
  };
}

function getOpenedDays(item: StoredFood): number | null {
  if (item.foodId !== null) return getFood(item.foodId).shelfLife.openedDays;
  return item.location === "fridge" ? UNKNOWN_CHILLED_FOOD_OPENED_DAYS : null;
}

function getThawedDays(item: StoredFood): number {
  const isUnknownOrSoldFrozen = item.foodId === null || item.category === "frozen";
  return THAWED_DAYS[isUnknownOrSoldFrozen ? "use_by" : estimateShelfLife(item).dateType];
}

/** The earliest limit that opening and thawing set. Neither runs while the item is frozen. */
export function computeUseWithinDate(
  item: StoredFood & Pick<StockDraft, "openedDate" | "thawedDate">,
): CalendarDate | null {
  const { location, openedDate, thawedDate } = item;
  if (location === "freezer") return null;

  const limits: CalendarDate[] = [];
  const openedDays = getOpenedDays(item);
  if (openedDate !== null && openedDays !== null) {
    const startDate = thawedDate !== null && thawedDate > openedDate ? thawedDate : openedDate;
    limits.push(addCalendarDays(startDate, openedDays));
  }
  if (thawedDate !== null) limits.push(addCalendarDays(thawedDate, getThawedDays(item)));
  return limits.sort()[0] ?? null;
}
