import { unparse } from "papaparse";

import type { Language } from "@data/vocabulary";

import { getDecimalSeparator } from "../input/fieldSchemas";

export const BYTE_ORDER_MARK = "\uFEFF";

const FORMULA_START = /^[=+\-@\t\r]/;
const NUMBER_OR_DATE = /^\d[\d\s.,:/-]*(e[+-]?\d+)?$/i;

/** Lines end in CRLF. French and Spanish spreadsheets expect semicolons between the cells. */
export function formatCsvRows(rows: string[][], language: Language): string {
  if (rows.length === 0) return "";
  const delimiter = language === "en" ? "," : ";";
  // Text with either delimiter is quoted, since an import dialog may split on both.
  const needsQuotes = (cell: string) => /[,;\t]/.test(cell) && !NUMBER_OR_DATE.test(cell);
  return `${unparse(rows, { delimiter, quotes: needsQuotes })}\r\n`;
}

/** Adds an apostrophe to user text that a spreadsheet would read as a formula, number or date. */
export function formatTextCell(text: string | null): string {
  if (text === null) return "";
  return FORMULA_START.test(text) || NUMBER_OR_DATE.test(text) ? `'${text}` : text;
}

/** "3-017620-422003": as plain digits, a spreadsheet drops leading zeros and shows 3.02E+12. */
export function formatBarcodeCell(barcode: string | null): string {
  return barcode?.replace(/^(\d)(\d{6})/, "$1-$2-") ?? "";
}

export function formatDecimalCell(decimal: string, language: Language): string {
  return decimal.replace(".", getDecimalSeparator(language));
}

export function formatCentsCell(cents: number | null, language: Language): string {
  return cents === null ? "" : formatDecimalCell((cents / 100).toFixed(2), language);
}
