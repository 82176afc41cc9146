import type { Language, StorageLocation } from "@data/vocabulary";

import {
  hasPlaceholderName,
  type StockDraft,
  type StockItem,
  type StockSubject,
} from "./stockItem";
import { getFood } from "../catalog/food";
import { identifyName } from "../catalog/identifyName";
import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDate,
  type CalendarDate,
} from "../date/calendarDate";
import { computeUseWithinDate, estimateShelfLife } from "../expiry/shelfLife";

/** The earlier entries of one product, newest first. */
export type StockHistory = readonly StockItem[];

type ExpirySuggestion = Pick<StockDraft, "expiryDate" | "dateType" | "isDateEstimated">;

export function getAddedDate(item: Pick<StockItem, "addedAt">): CalendarDate {
  return toCalendarDate(new Date(item.addedAt));
}

/** An entry frozen or thawed later says nothing about where or how long a new pack keeps. */
function isRepresentative(entry: StockItem): boolean {
  return entry.frozenDate === null && entry.thawedDate === null;
}

function getDefaultLocation({ location, foodId, category }: StockSubject): StorageLocation {
  if (location) return location;
  if (category === "frozen") return "freezer";
  if (foodId !== null) return getFood(foodId).location;
  return category === "meat" || category === "dairy" ? "fridge" : "pantry";
}

function getDuration(entry: StockItem): number | null {
  return entry.expiryDate === null ? null : countDaysBetween(getAddedDate(entry), entry.expiryDate);
}

/** The duration that the user last set in this location, capped by the catalog for use-by food. */
export function suggestExpiry(
  item: Pick<StockDraft, "foodId" | "category" | "location">,
  history: StockHistory,
  startDate: CalendarDate,
): ExpirySuggestion {
  const estimate = estimateShelfLife(item);
  const entries = history.filter(
    (entry) =>
      entry.location === item.location && isRepresentative(entry) && !hasPlaceholderName(entry),
  );
  const lastDuration = entries
    .filter((entry) => !entry.isDateEstimated)
    .map(getDuration)
    .find((duration) => duration === null || duration > 0);
  const dateType = entries[0]?.dateType ?? estimate.dateType;
  const isCapped = item.foodId !== null && [estimate.dateType, dateType].includes("use_by");

  let dayCount = lastDuration === undefined ? estimate.dayCount : lastDuration;
  if (isCapped && estimate.dayCount !== null) {
    dayCount = Math.min(dayCount ?? Infinity, estimate.dayCount);
  }
  return {
    expiryDate: dayCount === null ? null : addCalendarDays(startDate, dayCount),
    dateType,
    isDateEstimated: true,
  };
}

/**
 * The subject for a typed name. `currentLocation` is where the user is looking: it places a name
 * that the catalog does not know, and the freezer is taken as a deliberate choice for any food.
 */
export function createTypedSubject(
  name: string,
  language: Language,
  currentLocation?: StorageLocation,
): StockSubject {
  const { foodId, category, location } = identifyName(name, language);
  const usesCurrentLocation = category === "other" || currentLocation === "freezer";
  return {
    barcode: null,
    name,
    brand: null,
    foodId,
    category,
    location: usesCurrentLocation ? (currentLocation ?? location) : location,
  };
}

/** One piece of `subject`. The user's last choices in `history` win over the catalog. */
export function createStockDraft(
  subject: StockSubject,
  history: StockHistory,
  today: CalendarDate,
): StockDraft {
  const foodChoice = history.find((entry) => entry.isFoodUserSet);
  const locationChoice = history.find(
    (entry) => entry.isLocationUserSet && isRepresentative(entry),
  );
  // A name that the catalog does not know can still be one that an earlier scan identified.
  const identifiedEntry = [subject, ...history].find((entry) => entry.foodId !== null);
  const { foodId, category } = foodChoice ?? identifiedEntry ?? subject;
  const location = locationChoice?.location ?? getDefaultLocation({ ...subject, foodId, category });
  return {
    barcode: subject.barcode,
    name: subject.name,
    brand: subject.brand,
    lot: null,
    foodId,
    isFoodUserSet: foodChoice !== undefined,
    category,
    quantity: "1",
    unit: "pcs",
    location,
    isLocationUserSet: locationChoice !== undefined,
    ...suggestExpiry({ foodId, category, location }, history, today),
    openedDate: null,
    frozenDate: null,
    thawedDate: null,
    useWithinDate: null,
  };
}

/** Whether `subject`, a lookup result, supplies the name or the food that `draft` lacks. */
export function canCompleteDraft(draft: StockDraft, subject: StockSubject): boolean {
  const lacksFood = draft.foodId === null && !draft.isFoodUserSet;
  const suppliesName = hasPlaceholderName(draft) && !hasPlaceholderName(subject);
  return suppliesName || (lacksFood && subject.foodId !== null);
}

/** Fills in a draft made before its product was known, and keeps every value that the user set. */
export function completeDraft<Draft extends StockDraft>(
  draft: Draft,
  subject: StockSubject,
  history: StockHistory,
  addedDate: CalendarDate,
): Draft {
  const suggestion = createStockDraft(subject, history, addedDate);
  const { foodId } = draft.isFoodUserSet ? draft : suggestion;
  const { category } = draft.category === "other" ? suggestion : draft;
  const { location } = draft.isLocationUserSet ? draft : suggestion;
  const storedFood = { foodId, category, location };
  return {
    ...draft,
    ...storedFood,
    ...(draft.isDateEstimated && suggestExpiry(storedFood, history, draft.frozenDate ?? addedDate)),
    name: hasPlaceholderName(draft) ? subject.name : draft.name,
    brand: draft.brand ?? subject.brand,
    useWithinDate: computeUseWithinDate({ ...draft, ...storedFood }),
  };
}
