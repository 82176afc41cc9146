import type { FoodId } from "@data/catalog/foods";
import type { DateType, StorageLocation } from "@data/vocabulary";

import { hasPlaceholderName, type StockDraft } from "./stockItem";
import { suggestExpiry, type StockHistory } from "./suggestion";
import { getFood } from "../catalog/food";
import { identifyName } from "../catalog/identifyName";
import { addCalendarDays, type CalendarDate } from "../date/calendarDate";
import { computeUseWithinDate, estimateShelfLife } from "../expiry/shelfLife";

/** What the user has picked in the editor. An absent field keeps its saved or suggested value. */
export type StockChoices = {
  name?: string;
  foodId?: FoodId | null;
  location?: StorageLocation;
  /** `null` is the choice of no date. */
  expiryDate?: CalendarDate | null;
  /** Replaces the user's date with the freezer's, for as long as the freezer stays selected. */
  acceptsFreezerDate?: boolean;
  dateType?: DateType;
  isOpened?: boolean;
};

export type RevisionContext = {
  history: StockHistory;
  /** `null` for a draft that is not in stock yet: choosing its location freezes or thaws nothing. */
  addedDate: CalendarDate | null;
  today: CalendarDate;
};

function isPastUseWithin({ useWithinDate }: StockDraft, today: CalendarDate): boolean {
  return useWithinDate !== null && useWithinDate < today;
}

/** The later date that freezing `draft` today would give it, or `null` if there is none. */
export function getFreezerDate(draft: StockDraft, today: CalendarDate): CalendarDate | null {
  const isPastUseBy =
    draft.dateType === "use_by" && draft.expiryDate !== null && draft.expiryDate < today;
  const { dayCount } = estimateShelfLife({ ...draft, location: "freezer" });
  if (dayCount === null || isPastUseBy || isPastUseWithin(draft, today)) return null;
  const freezerDate = addCalendarDays(today, dayCount);
  return draft.expiryDate === null || freezerDate > draft.expiryDate ? freezerDate : null;
}

function applyFood(draft: StockDraft, foodId: FoodId | null): StockDraft {
  const keepsCategory = foodId === null || draft.category === "frozen";
  const category = keepsCategory ? draft.category : getFood(foodId).category;
  return { ...draft, foodId, category, isFoodUserSet: true };
}

function refreshEstimate(draft: StockDraft, context: RevisionContext): StockDraft {
  if (!draft.isDateEstimated || draft.thawedDate !== null) return draft;
  const startDate = draft.frozenDate ?? context.addedDate ?? context.today;
  return { ...draft, ...suggestExpiry(draft, context.history, startDate) };
}

/** Without a product to identify it, the item's food follows its name. */
function applyName(draft: StockDraft, name: string, context: RevisionContext): StockDraft {
  const hasProduct = draft.barcode !== null && !hasPlaceholderName(draft);
  if (name === draft.name || hasProduct || draft.isFoodUserSet) return { ...draft, name };
  const { foodId, category, location } = identifyName(name);
  if (foodId === null || foodId === draft.foodId) return { ...draft, name };
  const lacksLocation = hasPlaceholderName(draft) && !draft.isLocationUserSet;
  const identified = { ...draft, name, foodId, category, ...(lacksLocation && { location }) };
  return refreshEstimate(identified, context);
}

function applyFreezerDate(draft: StockDraft, today: CalendarDate): StockDraft {
  const expiryDate = getFreezerDate(draft, today);
  if (expiryDate === null) return draft;
  return { ...draft, expiryDate, dateType: "best_before", isDateEstimated: true };
}

function freezeDraft(draft: StockDraft, { addedDate, today }: RevisionContext): StockDraft {
  return {
    ...(draft.isDateEstimated ? applyFreezerDate(draft, today) : draft),
    location: "freezer",
    frozenDate: addedDate === today ? null : today,
    thawedDate: null,
  };
}

function applyLocation(draft: StockDraft, location: StorageLocation, context: RevisionContext) {
  const chosen = { ...draft, isLocationUserSet: true };
  if (location === draft.location) return chosen;
  const isInStock = context.addedDate !== null;
  if (isInStock && location === "freezer") return freezeDraft(chosen, context);
  if (isInStock && draft.location === "freezer") {
    return { ...chosen, location, thawedDate: context.today };
  }
  return refreshEstimate({ ...chosen, location }, context);
}

/**
 * Applies `choices` to `base`. Only an estimated date follows the food and the location; a date
 * that the user set changes only through `expiryDate` or `acceptsFreezerDate`.
 */
export function reviseDraft(
  base: StockDraft,
  { name, foodId, location, expiryDate, acceptsFreezerDate, dateType, isOpened }: StockChoices,
  context: RevisionContext,
): StockDraft {
  let draft = base;
  if (name !== undefined) draft = applyName(draft, name, context);
  if (foodId !== undefined) draft = refreshEstimate(applyFood(draft, foodId), context);
  if (location !== undefined) draft = applyLocation(draft, location, context);
  if (expiryDate !== undefined) draft = { ...draft, expiryDate, isDateEstimated: false };
  if (acceptsFreezerDate && draft.location === "freezer") {
    draft = applyFreezerDate(draft, context.today);
  }
  if (isOpened !== undefined) {
    draft = { ...draft, openedDate: isOpened ? (base.openedDate ?? context.today) : null };
  }
  // A move, even into the freezer, does not lift a use-within date that has passed.
  const changesUseWithin =
    draft.foodId !== base.foodId ||
    draft.openedDate !== base.openedDate ||
    (draft.location !== base.location && !isPastUseWithin(base, context.today));
  return {
    ...draft,
    dateType: dateType ?? draft.dateType,
    useWithinDate: changesUseWithin ? computeUseWithinDate(draft) : base.useWithinDate,
  };
}

/** Saving only these keeps what a lookup has written to the item since `base` was read. */
export function findChangedFields<Draft extends StockDraft>(
  base: Draft,
  draft: Draft,
): Partial<Draft> {
  const fields = Object.keys(draft) as (keyof Draft)[];
  return Object.fromEntries(
    fields.filter((field) => draft[field] !== base[field]).map((field) => [field, draft[field]]),
  ) as Partial<Draft>;
}
