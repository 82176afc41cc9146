import { toProviderCode } from "./providerCode";
import { compressToUpcE, expandUpcE } from "./upcE";

/**
 * Returns the key shared by the product cache, stock, prices and recalls: the provider's form, with
 * a valid UPC-E expanded. Typed digits and recall notices cannot tell a UPC-E from an EAN-8, so
 * eight digits that are valid as both always get the key of the UPC-E.
 */
export function normalizeBarcode(code: string): string {
  const providerCode = toProviderCode(code);
  const upcA = expandUpcE(providerCode);
  const isUpcE = upcA !== null && hasValidCheckDigit(upcA) && compressToUpcE(upcA) === providerCode;
  return isUpcE ? upcA : providerCode;
}

/** Returns the digits under the bars: the 8 of a `barcode` that has a short form, else all. */
export function getPrintedBarcode(barcode: string): string {
  return compressToUpcE(barcode) ?? barcode;
}

/** Computes the GS1 check digit of `payload`, which is a code without its last digit. */
export function computeCheckDigit(payload: string): string {
  const weightedSum = [...payload]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (weightedSum % 10)) % 10);
}

export function hasValidCheckDigit(digits: string): boolean {
  return computeCheckDigit(digits.slice(0, -1)) === digits.at(-1);
}

/** Shops assign these codes themselves, so one code can be two products in two shops. */
export function isInStoreBarcode(barcode: string): boolean {
  return barcode.length === 13 && /^0?2/.test(barcode);
}
