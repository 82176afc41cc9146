import { toProviderCode } from "@domain/barcode/providerCode";
import type { Clock } from "@services/clock/Clock";
import { toByteArray } from "base64-js";

import type { ProviderStandIn, StandInResponse } from "./ProviderStandIn";
import { SAMPLE_PHOTO_BASE64 } from "./sampleProductRecords/photo";
import { SAMPLE_RECORDS, type ProductRecord } from "./sampleProducts";

const PRODUCT_PATH = /^\/api\/v2\/product\/(\d+)\.json$/;
const MINUTE_MS = 60_000;
const READS_PER_MINUTE = 15;

export type OpenFoodFactsStandIn = ProviderStandIn & {
  /** Adds records, or replaces those with the same code. */
  addProducts(records: ProductRecord[]): void;
  removeProduct(code: string): void;
  /** Refuses the next `count` product reads with `status`. */
  simulateBusy(status: 429 | 503, count?: number): void;
  /** The code and time of every product read so far, including the refused ones. */
  reads: { code: string; timeMs: number }[];
};

function createBusyResponse(status: number): StandInResponse {
  return { status, body: `<html><body><h1>${status}</h1><hr>nginx</body></html>` };
}

function createMissResponse(code: string, reason: string, status = 404): StandInResponse {
  return { status, body: { code, status: 0, status_verbose: reason } };
}

/** Serves the sample products, and enforces the provider's limit of 15 reads a minute. */
export function createOpenFoodFactsStandIn(clock: Clock): OpenFoodFactsStandIn {
  const recordsByCode = new Map<string, ProductRecord>();
  const reads: OpenFoodFactsStandIn["reads"] = [];
  let refusal = { status: 429, remainingCount: 0 };

  function addProducts(records: ProductRecord[]) {
    for (const record of records) recordsByCode.set(toProviderCode(record.code), record);
  }

  function getProductResponse(code: string, parameters: URLSearchParams): StandInResponse {
    if (Number(code) < 1000) return createMissResponse(code, "no code or invalid code", 200);
    const record = recordsByCode.get(code);
    if (!record) return createMissResponse(code, "product not found");

    const productType = record.product_type ?? "food";
    if (productType !== "food" && parameters.get("product_type") !== "all") {
      const reason = `product found with a different product type: ${productType}`;
      return createMissResponse(code, reason);
    }
    const fields = parameters.get("fields")?.split(",") ?? Object.keys(record);
    const product = Object.fromEntries(fields.map((field) => [field, record[field]]));
    return { status: 200, body: { code, status: 1, status_verbose: "product found", product } };
  }

  function handleProductRead(code: string, parameters: URLSearchParams): StandInResponse {
    const now = clock.getNow().getTime();
    reads.push({ code, timeMs: now });
    if (refusal.remainingCount > 0) {
      refusal.remainingCount -= 1;
      return createBusyResponse(refusal.status);
    }
    const recentReads = reads.filter(({ timeMs }) => timeMs <= now && now - timeMs < MINUTE_MS);
    if (recentReads.length > READS_PER_MINUTE) return createBusyResponse(429);
    return getProductResponse(code, parameters);
  }

  addProducts(Object.values(SAMPLE_RECORDS));
  return {
    reads,
    addProducts,
    removeProduct: (code) => void recordsByCode.delete(toProviderCode(code)),
    simulateBusy(status, count = Infinity) {
      refusal = { status, remainingCount: count };
    },
    handleRequest({ host, pathname, searchParams }) {
      if (host === "images.openfoodfacts.org") {
        return { status: 200, body: toByteArray(SAMPLE_PHOTO_BASE64) };
      }
      if (host !== "world.openfoodfacts.org") return null;
      const code = PRODUCT_PATH.exec(pathname)?.[1];
      if (!code) return { status: 404, body: "<html><body>Not found</body></html>" };
      return handleProductRead(toProviderCode(code), searchParams);
    },
  };
}
