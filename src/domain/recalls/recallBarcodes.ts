import { hasValidCheckDigit, isInStoreBarcode, normalizeBarcode } from "../barcode/barcode";

/** One repeated digit, with or without a check digit, or a count from 1. */
const PLACEHOLDER_CODE = /^0*(?:(\d)\1{6,}\d?|1234567\d*)?$/;

/** An EAN-13, whole or spaced as printed under the bars, and the text that precedes it. */
const EAN_13_IN_TEXT = /(?:^|\D)(\d ?\d{6} ?\d{6})(?!\d)/g;
const LABEL_LENGTH = 16;
/** A producer number (GGN) or a lot number can pass the check digit too. */
const OTHER_NUMBER_LABEL = /\b(?:ggn|gln|coc|lots?)\b[\s:.n°]*$/;
const BARCODE_LABEL = /\b(?:ean|gtin|gencod|codes?[ -]barres?)/;

const IN_STORE_PREFIX_LENGTH = 7;

export function isPlaceholderCode(digits: string): boolean {
  return PLACEHOLDER_CODE.test(digits);
}

/** Removes the GS1 application identifier "01" that some notices copy with a 14-digit code. */
function normalizeListedCode(code: string): string {
  return normalizeBarcode(code.length === 16 && code.startsWith("01") ? code.slice(2) : code);
}

/** Returns the barcode that `code` identifies in any shop, or `null` if a scan cannot equal it. */
export function findExactBarcode(code: string): string | null {
  const barcode = normalizeListedCode(code);
  const isExact = barcode.length <= 13 && hasValidCheckDigit(barcode) && !isInStoreBarcode(barcode);
  return isExact && !isPlaceholderCode(barcode) ? barcode : null;
}

/**
 * Returns the leading digits of the barcodes that `code` may stand for: an in-store code, whole
 * and without its price part, or the first 12 digits of an EAN-13 that is listed as a case code,
 * without its check digit or with a wrong one.
 */
export function listBarcodePrefixes(code: string): string[] {
  const barcode = normalizeListedCode(code);
  const prefixes = code.length === 12 ? [code] : [];
  if (isInStoreBarcode(barcode)) prefixes.push(getBarcodePrefix(barcode), barcode);
  else if (barcode.length === 14) prefixes.push(barcode.slice(1, 13));
  else if (barcode.length === 13 && !hasValidCheckDigit(barcode)) {
    prefixes.push(barcode.slice(0, 12));
  }
  return prefixes;
}

/** The value to compare with `listBarcodePrefixes`, for a normalized barcode. */
export function getBarcodePrefix(barcode: string): string {
  return barcode.slice(0, isInStoreBarcode(barcode) ? IN_STORE_PREFIX_LENGTH : 12);
}

/** Finds valid EAN-13 values in free text. */
export function findBarcodesInText(text: string): string[] {
  return [...text.matchAll(EAN_13_IN_TEXT)].flatMap((match) => {
    const label = text.slice(Math.max(0, match.index - LABEL_LENGTH), match.index + 1);
    if (OTHER_NUMBER_LABEL.test(label)) return [];
    return findExactBarcode(match[1] ?? "") ?? [];
  });
}

/** Lot numbers resemble barcodes, so a lot cell counts only when it says that it holds one. */
export function findBarcodesInLotText(lotText: string): string[] {
  return BARCODE_LABEL.test(lotText) ? findBarcodesInText(lotText) : [];
}
