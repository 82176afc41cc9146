import { normalizeText } from "../text/normalize";

export type ProductReference = { barcode: string | null; name: string };

/** Identifies a product in lists and prices: its barcode, or without one its normalized name. */
export function getProductKey({ barcode, name }: ProductReference): string {
  return barcode ?? `name:${normalizeText(name)}`;
}
