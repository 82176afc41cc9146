import type { StorageLocation } from "@data/vocabulary";

import type { FeedRecall, RecallLot } from "./recall";
import { addCalendarDays, toLocalInstant, type CalendarDate } from "../date/calendarDate";
import { splitWords } from "../text/normalize";

export const MATCH_KINDS = ["barcode", "possible"] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

/**
 * `acknowledged` closes the match of an item already consumed. "Thrown away or returned" is not
 * stored as an answer: it discards the item, and a discarded item has no match.
 */
export const MATCH_ANSWERS = ["not_my_lot", "acknowledged"] as const;
export type MatchAnswer = (typeof MATCH_ANSWERS)[number];

const RECENT_CONSUMPTION_DAY_COUNT = 60;

/** A product or stock item to check. `barcode` is normalized. */
export type RecallSubject = {
  barcode: string | null;
  name: string | null;
  brand: string | null;
  /** Notices are in French, so an item named in another language is also checked by this name. */
  frenchName?: string | null;
};

/** A recall that concerns a product, whether or not it is in stock. */
export type ProductRecall = { recall: FeedRecall; kind: MatchKind; isEarlier: boolean };

export type MatchedItem = {
  id: string;
  name: string;
  barcode: string | null;
  lot: string | null;
  location: StorageLocation;
  expiryDate: CalendarDate | null;
  isDateEstimated: boolean;
  /** `null` while the item is in stock. */
  consumedDate: CalendarDate | null;
};

/** A recall that concerns an item in stock or recently consumed. */
export type StockMatch = ProductRecall & {
  item: MatchedItem;
  /** The lots that the notice lists for this item. */
  lots: RecallLot[];
  answer: MatchAnswer | null;
};

export type StockCoverage = { itemCount: number; uncheckedNames: string[] };

/** The sections of "Check my stock", most urgent first. */
const MATCH_SECTIONS = ["barcode", "possible", "consumed", "earlier", "answered"] as const;
export type MatchSection = (typeof MATCH_SECTIONS)[number];

export function getMatchSection({ answer, isEarlier, item, kind }: StockMatch): MatchSection {
  if (answer !== null) return "answered";
  if (isEarlier) return "earlier";
  return item.consumedDate === null ? kind : "consumed";
}

/** Whether the match notifies, and counts on Home and on the tab's badge. */
export function needsAnswer(match: StockMatch): boolean {
  return match.answer === null && !match.isEarlier;
}

export function sortStockMatches(matches: readonly StockMatch[]): StockMatch[] {
  return MATCH_SECTIONS.flatMap((section) =>
    matches.filter((match) => getMatchSection(match) === section).sort(compareByUrgency),
  );
}

/** Open before earlier, then barcode before possible, then the newest. */
export function compareByUrgency(first: ProductRecall, second: ProductRecall): number {
  return (
    Number(first.isEarlier) - Number(second.isEarlier) ||
    MATCH_KINDS.indexOf(first.kind) - MATCH_KINDS.indexOf(second.kind) ||
    Date.parse(second.recall.publishedAt) - Date.parse(first.recall.publishedAt)
  );
}

/** An item consumed at or after this instant still matches. */
export function getRecentConsumptionStart(today: CalendarDate): Date {
  return toLocalInstant(addCalendarDays(today, -RECENT_CONSUMPTION_DAY_COUNT), 0);
}

type Pack = { addedDate: CalendarDate; isInFreezer: boolean; expiryDate: CalendarDate | null };

function isDateInLot(date: CalendarDate, { startDate, endDate }: RecallLot): boolean {
  const firstDate = startDate ?? endDate;
  const lastDate = endDate ?? startDate;
  return firstDate !== null && lastDate !== null && firstDate <= date && date <= lastDate;
}

/** Whether every recalled pack had expired before `pack` was added. An undated lot never has. */
export function isEarlierRecall(lots: readonly RecallLot[], pack: Pack): boolean {
  if (pack.isInFreezer || lots.length === 0) return false;
  return lots.every((lot) => {
    const dates = [lot.startDate, lot.endDate].filter((date) => date !== null);
    const hasExpired = dates.length > 0 && dates.every((date) => date < pack.addedDate);
    return hasExpired && !(pack.expiryDate !== null && isDateInLot(pack.expiryDate, lot));
  });
}

/** Identifies what a match covers, so that a correction that widens it can be detected. */
export function listCoverageKeys({ kind, lots }: Pick<StockMatch, "kind" | "lots">): string[] {
  // A dated lot has a key without its dates too, so that dropping a date adds nothing.
  const lotKeys = lots.flatMap(({ lotText, startDate, endDate }) => {
    const lotKey = splitWords(lotText ?? "").join("");
    return startDate === null ? [lotKey] : [lotKey, [lotKey, startDate, endDate].join("/")];
  });
  return kind === "barcode" ? ["barcode", ...lotKeys] : lotKeys;
}

export function hasWiderCoverage(
  match: Pick<StockMatch, "kind" | "lots">,
  previousKeys: readonly string[],
): boolean {
  return listCoverageKeys(match).some((key) => !previousKeys.includes(key));
}

/** Whether consecutive words of `lotText` spell `compactLot`: "26 341" holds "26341". */
function containsLot(lotText: string, compactLot: string): boolean {
  const words = splitWords(lotText);
  return words.some((_word, start) => {
    let spelling = "";
    for (const word of words.slice(start)) {
      spelling += word;
      if (spelling.length >= compactLot.length) break;
    }
    return spelling === compactLot;
  });
}

/**
 * Whether the notice lists the item's own lot or date. `null` proves nothing: lot text is free
 * text, such as "all lots starting with 11".
 */
export function findListedDetail({ item, lots }: StockMatch): "lot" | "date" | null {
  const ownLot = splitWords(item.lot ?? "").join("");
  if (ownLot !== "" && lots.some(({ lotText }) => containsLot(lotText ?? "", ownLot))) return "lot";
  const ownDate = item.isDateEstimated ? null : item.expiryDate;
  return ownDate !== null && lots.some((lot) => isDateInLot(ownDate, lot)) ? "date" : null;
}
