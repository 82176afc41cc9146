import type { TFunction } from "i18next";

import type { CalendarDate } from "@domain/date/calendarDate";
import type { RecallLot } from "@domain/recalls/recall";
import { getMatchSection, type StockMatch } from "@domain/recalls/recallMatch";
import { formatLotText } from "@domain/recalls/recallText";

import { capitalizeText, type Formatters } from "./formatters";

const ALERT_SECTIONS = ["barcode", "possible", "consumed"] as const;
const MAX_NAME_COUNT = 2;
const ALL_LOTS = /^tous (?:les )?lots\.?$/;

/** "Brie, Comté and 3 more". */
export function describeNames(t: TFunction, names: readonly string[]): string {
  const shownNames = names.slice(0, MAX_NAME_COUNT).join(", ");
  const hiddenCount = names.length - MAX_NAME_COUNT;
  return hiddenCount > 0
    ? t("recalls.alert.moreNames", { names: shownNames, count: hiddenCount })
    : shownNames;
}

function listItemNames(matches: readonly StockMatch[]): string[] {
  return [...new Set(matches.map(({ item }) => item.name))];
}

/**
 * The text of Home's card and of the notification, for `matches` that need an answer. It names the
 * items of the most urgent kind, and counts the others apart.
 */
export function describeMatches(t: TFunction, matches: readonly StockMatch[]) {
  const sections = matches.map(getMatchSection);
  const section = ALERT_SECTIONS.find((candidate) => sections.includes(candidate)) ?? "barcode";
  const names = listItemNames(matches.filter((match) => getMatchSection(match) === section));
  const otherCount = listItemNames(matches).length - names.length;
  const bodyKey = section === "consumed" ? "recalls.alert.readAdvice" : "recalls.alert.checkLot";
  const body = t(bodyKey, { names: describeNames(t, names) });
  return {
    title: t(`recalls.alert.${section}`, { count: names.length }),
    body: otherCount > 0 ? `${body}\n${t("recalls.alert.others", { count: otherCount })}` : body,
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
  const isLotNumber = lotText.split(" ").every((word) => /\d/.test(word));
  return isLotNumber && !lotText.startsWith("lot") ? t("recalls.match.lot", { lot: text }) : text;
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
