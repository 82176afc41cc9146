import type { TFunction } from "i18next";

import type { CalendarDate } from "@domain/date/calendarDate";
import type { RecallLot } from "@domain/recalls/recall";
import { getMatchSection, type StockMatch } from "@domain/recalls/recallMatch";
import { formatLotText } from "@domain/recalls/recallText";

import { capitalizeText, type Formatters } from "./formatters";

const MAX_NAME_COUNT = 3;
const ALL_LOTS = /^tous (?:les )?lots\.?$/;

/**
 * The text of Home's card and of the notification, for `matches` that need an answer. The title
 * states the most urgent kind, and the body names the items of that kind first.
 */
export function describeMatches(t: TFunction, matches: readonly StockMatch[]) {
  const listNames = (section: string) =>
    matches.filter((match) => getMatchSection(match) === section).map(({ item }) => item.name);
  const sections = ["barcode", "possible", "consumed"] as const;
  const section = sections.find((candidate) => listNames(candidate).length > 0) ?? "barcode";
  const allNames = [...new Set(sections.flatMap(listNames))];
  const shownNames = allNames.slice(0, MAX_NAME_COUNT).join(", ");
  const hiddenCount = allNames.length - MAX_NAME_COUNT;
  const names =
    hiddenCount > 0
      ? t("recalls.alert.moreNames", { names: shownNames, count: hiddenCount })
      : shownNames;
  return {
    title: t(`recalls.alert.${section}`, { count: new Set(listNames(section)).size }),
    body: t(section === "consumed" ? "recalls.alert.readAdvice" : "recalls.alert.checkLot", {
      names,
    }),
  };
}

/** Recall dates span years, so the year always shows. */
export function formatRecallDate(formatters: Formatters, date: CalendarDate): string {
  return formatters.formatDatePattern(date, "d\u00a0MMM\u00a0yyyy");
}

/** "Lot 24A17", or the notice's own sentence. */
export function describeLotText(t: TFunction, lotText: string): string {
  if (ALL_LOTS.test(lotText)) return t("recalls.lot.all");
  const text = formatLotText(lotText);
  return /^\S*\d\S*$/.test(lotText) && !lotText.startsWith("lot")
    ? t("recalls.match.lot", { lot: text })
    : text;
}

/** "Use by 3 Mar 2027 to 9 Mar 2027", or `null` for an undated lot. */
export function describeLotDates(
  t: TFunction,
  formatters: Formatters,
  { dateType, startDate, endDate }: RecallLot,
): string | null {
  if (startDate === null) return null;
  const start = formatRecallDate(formatters, startDate);
  const dates = endDate
    ? t("recalls.lot.range", { start, end: formatRecallDate(formatters, endDate) })
    : start;
  return dateType ? t(`recalls.lot.${dateType}`, { dates }) : capitalizeText(dates);
}
