import { hasValidCheckDigit, normalizeBarcode } from "./barcode";
import { expandUpcE } from "./upcE";

const GTIN_PATTERN = /^\d{8,14}$/;
const TYPED_SEPARATORS = /[\s\p{Pd}]/gu;

export type TypedBarcode =
  { status: "valid" | "wrong_check_digit"; barcode: string } | { status: "empty" | "malformed" };

/** Returns the normalized barcode of a camera event, or `null` if `data` is absent or no GTIN. */
export function parseScannedBarcode(data: string | undefined, format: string): string | null {
  if (!data || !GTIN_PATTERN.test(data)) return null;
  const expandedBarcode = format === "upc_e" ? expandUpcE(data) : null;
  return expandedBarcode ?? normalizeBarcode(data);
}

/** Reads a typed code, which may hold spaces and dashes. */
export function parseTypedBarcode(text: string): TypedBarcode {
  const digits = text.replace(TYPED_SEPARATORS, "");
  if (digits === "") return { status: "empty" };
  if (!GTIN_PATTERN.test(digits)) return { status: "malformed" };

  const barcode = normalizeBarcode(digits);
  return { status: hasValidCheckDigit(barcode) ? "valid" : "wrong_check_digit", barcode };
}
