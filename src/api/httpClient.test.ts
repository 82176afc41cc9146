import { sendGetRequest } from "./httpClient";

const PRODUCT_URL = "https://world.openfoodfacts.org/api/v2/product/1.json";

function sendRequest(url, adapter, timeoutMs = 1000) {
  const http = { adapter, userAgent: "Cellier/1.0.0" };
  return sendGetRequest(http, url, { timeoutMs, signal: new AbortController().signal });
}

const createAdapter = (status) =>
  jest.fn(async (config) => ({ status, data: "", headers: {}, config }));

it.each([
  "https://tracker.example/photo.jpg",
  "http://images.openfoodfacts.org/photo.jpg",
  "https://images.openfoodfacts.org.tracker.example/photo.jpg",
  "https://images.openfoodfacts.org@tracker.example/photo.jpg",
  "https://tracker.example/https://images.openfoodfacts.org/photo.jpg",
  "//tracker.example/photo.jpg",
])("sends nothing to %s", async (url) => {
  const adapter = createAdapter(200);

  await expect(sendRequest(url, adapter)).rejects.toThrow("provider host");
  expect(adapter).not.toHaveBeenCalled();
});

it("resolves for an error status", async () => {
  expect((await sendRequest(PRODUCT_URL, createAdapter(404))).status).toBe(404);
});

it("identifies the app and opts out of the HTTP cache", async () => {
  const { config } = await sendRequest(PRODUCT_URL, createAdapter(200));

  expect(config.headers).toMatchObject({
    "User-Agent": "Cellier/1.0.0",
    "Cache-Control": "no-store",
  });
});

it("aborts a request that passes its deadline", async () => {
  const stalledAdapter = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error())));

  await expect(sendRequest(PRODUCT_URL, stalledAdapter, 1)).rejects.toThrow("canceled");
});
