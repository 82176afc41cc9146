import { format } from "date-fns/format";
import type { Locale } from "date-fns/locale";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";

import type { Language, Unit } from "@data/vocabulary";
import { countDaysBetween, toLocalInstant, type CalendarDate } from "@domain/date/calendarDate";
import { getDecimalSeparator } from "@domain/input/fieldSchemas";

import { i18n } from "./i18n";

const LOCALES: Record<Language, { tag: string; dateLocale: Locale; fullDayPattern: string }> = {
  en: { tag: "en-GB", dateLocale: enGB, fullDayPattern: "EEEE d MMMM" },
  fr: { tag: "fr-FR", dateLocale: fr, fullDayPattern: "EEEE d MMMM" },
  es: { tag: "es-ES", dateLocale: es, fullDayPattern: "EEEE, d 'de' MMMM" },
};

const MAX_RELATIVE_DAY_COUNT = 7;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createFormatters(language: Language, currency: string) {
  const t = i18n.getFixedT(language);
  const { tag, dateLocale, fullDayPattern } = LOCALES[language];
  const numberFormat = new Intl.NumberFormat(tag, { maximumFractionDigits: 3 });
  const percentFormat = new Intl.NumberFormat(tag, { style: "percent" });
  const moneyFormat = new Intl.NumberFormat(tag, {
    style: "currency",
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  /** `pattern` is a date-fns pattern. */
  const formatDatePattern = (date: CalendarDate, pattern: string) =>
    format(toLocalInstant(date), pattern, { locale: dateLocale });

  /** "3 Mar", with the year when it is not the year of `today`. */
  const formatDate = (date: CalendarDate, today: CalendarDate) =>
    formatDatePattern(date, date.slice(0, 4) === today.slice(0, 4) ? "d MMM" : "d MMM yyyy");

  const formatNumber = (value: number | string) => numberFormat.format(Number(value));

  return {
    formatDatePattern,
    formatDate,
    formatNumber,

    /** "Mon 25 Jan". */
    formatWeekdayDate: (date: CalendarDate, today: CalendarDate) =>
      capitalizeText(`${formatDatePattern(date, "EEE")} ${formatDate(date, today)}`),

    /** "Monday 11 January". */
    formatFullDay: (date: CalendarDate) => capitalizeText(formatDatePattern(date, fullDayPattern)),

    /** "Today", "Tomorrow", "In 2 days" or "2 days ago" within a week, else as `formatDate`. */
    formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
      const dayCount = countDaysBetween(today, date);
      if (Math.abs(dayCount) > MAX_RELATIVE_DAY_COUNT) return formatDate(date, today);
      if (dayCount === 0) return t("common.days.today");
      if (dayCount === 1) return t("common.days.tomorrow");
      if (dayCount === -1) return t("common.days.yesterday");
      return t(dayCount > 0 ? "common.days.future" : "common.days.past", {
        count: Math.abs(dayCount),
      });
    },

    formatTime: (instant: Date) => format(instant, "HH:mm"),

    /** "1.5 kg"; a count of pieces has no unit. */
    formatQuantity: (quantity: number | string, unit: Unit) =>
      unit === "pcs"
        ? formatNumber(quantity)
        : `${formatNumber(quantity)} ${t(`common.units.${unit}`)}`,

    formatMoney: (cents: number) => moneyFormat.format(cents / 100),

    formatPercent: (ratio: number) => percentFormat.format(ratio),

    /** The text that a number field starts with: no grouping, the language's decimal separator. */
    formatDecimalInput: (decimal: string) => decimal.replace(".", getDecimalSeparator(language)),

    /** "eggs, milk and flour". Hermes has no list formatter. */
    formatList(items: readonly string[]): string {
      const lastItem = items.at(-1) ?? "";
      if (items.length < 2) return lastItem;
      return t("common.listEnd", { items: items.slice(0, -1).join(", "), lastItem });
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

// Creating an Intl formatter is slow on Hermes, so each set is created once.
const formattersByLocale = new Map<string, Formatters>();

export function getFormatters(language: Language, currency: string): Formatters {
  const key = `${language} ${currency}`;
  const formatters = formattersByLocale.get(key) ?? createFormatters(language, currency);
  formattersByLocale.set(key, formatters);
  return formatters;
}
