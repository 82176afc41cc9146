import { toProviderCode } from "./providerCode";

const UPC_E_PATTERN = /^[01]\d{7}$/;

/** The last of the six `payload` digits selects where the suppressed zeros belong. */
function restoreZeros(payload: string): string {
  const selector = payload.charAt(5);
  if (selector <= "2") return `${payload.slice(0, 2)}${selector}0000${payload.slice(2, 5)}`;
  if (selector === "3") return `${payload.slice(0, 3)}00000${payload.slice(3, 5)}`;
  if (selector === "4") return `${payload.slice(0, 4)}00000${payload.slice(4, 5)}`;
  return `${payload.slice(0, 5)}0000${selector}`;
}

/** Returns the normalized UPC-A that `digits` abbreviates, or `null` if it is not UPC-E shaped. */
export function expandUpcE(digits: string): string | null {
  if (!UPC_E_PATTERN.test(digits)) return null;
  return toProviderCode(digits.charAt(0) + restoreZeros(digits.slice(1, 7)) + digits.charAt(7));
}

/** Returns the 8-digit UPC-E of a normalized `barcode`, or `null` if it has none. */
export function compressToUpcE(barcode: string): string | null {
  if (barcode.length !== 13) return null;
  const manufacturer = barcode.slice(2, 7);
  const item = barcode.slice(7, 12);
  // GS1's four zero-suppression rules, in order of precedence.
  const payloads = [
    manufacturer.slice(0, 2) + item.slice(2) + manufacturer.charAt(2),
    `${manufacturer.slice(0, 3)}${item.slice(3)}3`,
    `${manufacturer.slice(0, 4)}${item.slice(4)}4`,
    manufacturer + item.slice(4),
  ];
  const candidates = payloads.map((payload) => barcode.charAt(1) + payload + barcode.charAt(12));
  return candidates.find((candidate) => expandUpcE(candidate) === barcode) ?? null;
}

/** Providers do not expand UPC-E, so they can hold `barcode` under either of these codes. */
export function listProviderCodes(barcode: string): string[] {
  const upcE = compressToUpcE(barcode);
  return upcE ? [upcE, barcode] : [barcode];
}
