import { createTestServices } from "@test/helpers/createTestServices";
import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "@test/helpers/sampleData";
import type { RequestOutcome } from "@test/helpers/sampleData";

import { fetchProduct, fetchProductPhoto } from "./openFoodFactsClient";

const { signal } = new AbortController();
const PHOTO_URL = "https://images.openfoodfacts.org/images/products/1/front_en.1.200.jpg";

function createHttp(outcome?: RequestOutcome) {
  const { http } = createTestServices();
  if (outcome) http.intercept(outcome);
  return http;
}

describe("fetchProduct", () => {
  it("asks for every product type, the user's language and the safety fields", async () => {
    const http = createHttp();
    await fetchProduct(http, SAMPLE_BARCODES.eggs, "fr", signal);

    const url = new URL(http.requests[0]!.url);
    expect(url.pathname).toBe(`/api/v2/product/${SAMPLE_BARCODES.eggs}.json`);
    expect(Object.fromEntries(url.searchParams)).toEqual({
      product_type: "all",
      lc: "fr",
      fields: expect.stringMatching(/ingredients_text_fr.*traces_tags.*ingredients_analysis_tags/),
    });
  });

  it("returns the facts of a cosmetic", async () => {
    const result = await fetchProduct(createHttp(), SAMPLE_BARCODES.almondBodyLotion, "en", signal);

    expect(result).toMatchObject({ status: "found", facts: { productType: "beauty" } });
  });

  it("reads HTTP 404 for an unknown code as not found", async () => {
    expect(await fetchProduct(createHttp(), UNKNOWN_BARCODE, "en", signal)).toEqual({
      status: "not_found",
    });
  });

  it.each<[string, RequestOutcome, string]>([
    ["HTTP 200 with status 0", { status: 200, body: { status: 0 } }, "not_found"],
    ["HTTP 429", { status: 429, body: "<html></html>" }, "busy"],
    ["HTTP 503", { status: 503, body: "" }, "busy"],
    ["HTTP 500", { status: 500, body: { status: 0 } }, "invalid_response"],
    ["a captive portal's page", { status: 200, body: "<html></html>" }, "invalid_response"],
    ["a proxy's 404 page", { status: 404, body: "<html></html>" }, "invalid_response"],
    ["status 1 without a product", { status: 200, body: { status: 1 } }, "invalid_response"],
    ["a timeout", "timeout", "unreachable"],
    ["a network error", "networkError", "unreachable"],
  ])("classifies %s", async (_description, outcome, expectedStatus) => {
    const result = await fetchProduct(createHttp(outcome), SAMPLE_BARCODES.eggs, "en", signal);

    expect(result.status).toBe(expectedStatus);
  });
});

describe("fetchProductPhoto", () => {
  it("returns the bytes as a data URI of their own format", async () => {
    const http = createHttp({ status: 200, body: Uint8Array.of(0xff, 0xd8, 0xff) });

    expect(await fetchProductPhoto(http, PHOTO_URL, signal)).toBe("data:image/jpeg;base64,/9j/");
  });

  it("sends no request to a host other than the provider's", async () => {
    const http = createHttp();

    expect(await fetchProductPhoto(http, "https://photos.invalid/a.jpg", signal)).toBeNull();
    expect(http.requests).toEqual([]);
  });

  it("rejects a body that is not an image", async () => {
    const http = createHttp({ status: 200, body: "<html></html>" });

    expect(await fetchProductPhoto(http, PHOTO_URL, signal)).toBeNull();
  });

  it("rejects a photo over 300 kB", async () => {
    const body = new Uint8Array(300_001);
    body.set([0xff, 0xd8, 0xff]);

    expect(
      await fetchProductPhoto(createHttp({ status: 200, body }), PHOTO_URL, signal),
    ).toBeNull();
  });
});
