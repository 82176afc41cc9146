/**
 * Returns the key shared by the product cache, stock, prices and recalls. It is Open Food Facts'
 * form: digits only, leading zeros removed, then padded to 8 digits or, if longer, to 13.
 */
export function normalizeBarcode(code: string): string {
  const digits = code.replace(/\D/g, "").replace(/^0+/, "");
  return digits.padStart(digits.length <= 8 ? 8 : 13, "0");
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
