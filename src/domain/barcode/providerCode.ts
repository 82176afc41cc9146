/** Open Food Facts' form of `code`: digits only, leading zeros removed, padded to 8 or 13 digits. */
export function toProviderCode(code: string): string {
  const digits = code.replace(/\D/g, "").replace(/^0+/, "");
  return digits.padStart(digits.length <= 8 ? 8 : 13, "0");
}
