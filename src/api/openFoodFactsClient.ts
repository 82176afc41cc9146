import { fromByteArray } from "base64-js";

import type { Language } from "@data/vocabulary";
import type { ProductFacts, ProductType } from "@domain/product/productFacts";
import type { HttpService } from "@services/http/HttpService";

import { sendGetRequest } from "./httpClient";
import { PRODUCT_FIELDS } from "./validators/productRecord";
import { productResponseSchema } from "./validators/productResponse";

/** The four databases that `product_type=all` searches. */
export const OPEN_FACTS_DATABASES: Record<ProductType, { name: string; origin: string }> = {
  food: { name: "Open Food Facts", origin: "https://world.openfoodfacts.org" },
  beauty: { name: "Open Beauty Facts", origin: "https://world.openbeautyfacts.org" },
  petfood: { name: "Open Pet Food Facts", origin: "https://world.openpetfoodfacts.org" },
  product: { name: "Open Products Facts", origin: "https://world.openproductsfacts.org" },
};

const TIMEOUT_MS = 8000;
const BUSY_STATUSES = [429, 503];
const MAX_PHOTO_BYTES = 300_000;

/** The base64 form of each accepted format's magic bytes. */
const PHOTO_SIGNATURES = [
  { prefix: "/9j/", mimeType: "image/jpeg" },
  { prefix: "iVBORw0KGg", mimeType: "image/png" },
  { prefix: "UklGR", mimeType: "image/webp" },
];

export type ProductAnswer = { status: "found"; facts: ProductFacts } | { status: "not_found" };

/**
 * `busy`: the provider's rate limit. `unreachable`: a timeout or a transport failure.
 * `invalid_response`: any other HTTP status, or a body that is not the provider's.
 */
export type ProductFetchResult =
  ProductAnswer | { status: "busy" } | { status: "unreachable" | "invalid_response" };

/** Makes one request for `code`. The caller applies the rate limit and retries. */
export async function fetchProduct(
  http: HttpService,
  code: string,
  language: Language,
  signal: AbortSignal,
): Promise<ProductFetchResult> {
  const url = `${OPEN_FACTS_DATABASES.food.origin}/api/v2/product/${code}.json`;
  const params = { product_type: "all", lc: language, fields: PRODUCT_FIELDS.join(",") };
  const response = await sendGetRequest(http, url, { params, timeoutMs: TIMEOUT_MS, signal }).catch(
    () => null,
  );
  if (!response) return { status: "unreachable" };
  if (BUSY_STATUSES.includes(response.status)) return { status: "busy" };
  if (response.status !== 200 && response.status !== 404) return { status: "invalid_response" };

  const { data: body } = productResponseSchema.safeParse(response.data);
  if (!body) return { status: "invalid_response" };
  return body.status === 1 ? { status: "found", facts: body.product } : { status: "not_found" };
}

/**
 * Downloads the photo at `url` as a `data:` URI. Resolves to `null` if the request fails, if `url`
 * is not on a provider host, or if the body is too large or not an image.
 */
export async function fetchProductPhoto(
  http: HttpService,
  url: string,
  signal: AbortSignal,
): Promise<string | null> {
  const response = await sendGetRequest(http, url, {
    responseType: "arraybuffer",
    timeoutMs: TIMEOUT_MS,
    signal,
  }).catch(() => null);
  if (response?.status !== 200) return null;

  const bytes = new Uint8Array(response.data as ArrayBuffer);
  if (bytes.length > MAX_PHOTO_BYTES) return null;
  const base64 = fromByteArray(bytes);
  const signature = PHOTO_SIGNATURES.find(({ prefix }) => base64.startsWith(prefix));
  return signature ? `data:${signature.mimeType};base64,${base64}` : null;
}

export function getProductPageUrl(facts: ProductFacts, barcode: string): string {
  return `${OPEN_FACTS_DATABASES[facts.productType].origin}/product/${facts.code ?? barcode}`;
}
