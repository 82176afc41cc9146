import { findProduct, listPendingBarcodes } from "@db/repositories/productRepository";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import {
  generateBarcode,
  SAMPLE_BARCODES,
  SAMPLE_RECORDS,
  UNKNOWN_BARCODE,
} from "@test/helpers/sampleData";

import { getLookupQueue } from "./LookupQueue";
import { requestProductLookup } from "./requestProductLookup";
import { closeSession } from "../session";

const MINUTE_MS = 60_000;
const { eggs, upcELemonade } = SAMPLE_BARCODES;

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
  session.services.clock.pauseSleeps();
});

async function lookUp(...barcodes: string[]) {
  for (const barcode of barcodes) await requestProductLookup(session, barcode);
  await session.services.clock.advance(0);
}

const getStatus = async (barcode: string) =>
  (await findProduct(session.database, barcode))?.lookupStatus;
const getActivity = (barcode: string) => getLookupQueue(session).getActivity(barcode);
const getReads = () => session.services.providers.openFoodFacts.reads;
const generateBarcodes = (count: number) =>
  Array.from({ length: count }, (_, index) => generateBarcode(index));

describe("the rate limit", () => {
  it("resolves 40 barcodes scanned in a minute with under 15 requests in any minute", async () => {
    const { clock, providers } = session.services;
    const barcodes = generateBarcodes(40);
    providers.openFoodFacts.addProducts(barcodes.map((code) => ({ code, product_name: code })));

    for (const barcode of barcodes) {
      const stopPrioritizing = getLookupQueue(session).prioritize(barcode);
      await lookUp(barcode);
      await clock.advance(1500);
      stopPrioritizing();
    }
    await clock.advance(3 * MINUTE_MS);

    const times = getReads().map(({ timeMs }) => timeMs);
    const countsPerMinute = times.map(
      (start) => times.filter((time) => time >= start && time <= start + MINUTE_MS).length,
    );
    expect(await listPendingBarcodes(session.database)).toEqual([]);
    expect(times).toHaveLength(40);
    expect(Math.max(...countsPerMinute)).toBe(14);
  });

  it("serves the product on screen at once while a batch waits", async () => {
    await lookUp(...generateBarcodes(20));

    getLookupQueue(session).prioritize(eggs);
    await lookUp(eggs);

    expect(await getStatus(eggs)).toBe("found");
    expect(await listPendingBarcodes(session.database)).toHaveLength(8);
  });

  it("moves a waiting product to the front when it is opened", async () => {
    await lookUp(...generateBarcodes(20), eggs);
    expect(getActivity(eggs)).toBe("queued");

    getLookupQueue(session).prioritize(eggs);
    await session.services.clock.advance(0);

    expect(await getStatus(eggs)).toBe("found");
  });

  it("is not prolonged by setting the clock back", async () => {
    await lookUp(...generateBarcodes(12));

    await session.services.clock.setNow(new Date(2026, 0, 1));
    await lookUp(eggs);

    expect(await getStatus(eggs)).toBe("found");
  });

  it("sends one request for a barcode asked for twice", async () => {
    session.services.http.holdRequests();
    await lookUp(eggs, eggs);

    expect(session.services.http.requests).toHaveLength(1);
  });

  it("sends no waiting request after the session closes", async () => {
    await lookUp(...generateBarcodes(20));

    await closeSession(session.services);
    await session.services.clock.advance(5 * MINUTE_MS);

    expect(getReads()).toHaveLength(12);
  });
});

describe("a busy provider", () => {
  it.each([429, 503] as const)("leaves the product pending after HTTP %d", async (status) => {
    session.services.providers.openFoodFacts.simulateBusy(status);
    await lookUp(eggs);

    expect(getActivity(eggs)).toBe("busy");
    expect(await getStatus(eggs)).toBe("pending");
  });

  it("is asked again at doubling intervals until it answers", async () => {
    session.services.providers.openFoodFacts.simulateBusy(429, 3);
    await lookUp(eggs);
    await session.services.clock.advance(5 * MINUTE_MS);

    const startTime = getReads()[0]!.timeMs;
    expect(getReads().map(({ timeMs }) => (timeMs - startTime) / 1000)).toEqual([0, 15, 45, 105]);
    expect(await getStatus(eggs)).toBe("found");
  });

  it("is not asked for other products during the pause", async () => {
    session.services.providers.openFoodFacts.simulateBusy(429, 1);
    await lookUp(eggs);
    await lookUp(UNKNOWN_BARCODE);

    expect(getReads()).toHaveLength(1);
  });
});

describe("a failed request", () => {
  it("is retried once", async () => {
    session.services.http.intercept("timeout", { count: 1 });
    await lookUp(eggs);

    expect(await getStatus(eggs)).toBe("found");
  });

  it("is reported as unreachable after the second timeout", async () => {
    session.services.http.intercept("timeout");
    await lookUp(eggs);

    expect(session.services.http.requests).toHaveLength(2);
    expect(getActivity(eggs)).toBe("unreachable");
  });

  it("never marks the product as unknown", async () => {
    session.services.http.intercept({ status: 500, body: "" });
    await lookUp(eggs);

    expect(getActivity(eggs)).toBe("failed");
    expect(await getStatus(eggs)).toBe("pending");
  });

  it("is reported when its answer cannot be stored", async () => {
    session.services.sqlite.failStatements({ pattern: /INSERT INTO product_analyses/ });
    await lookUp(eggs);

    expect(getActivity(eggs)).toBe("failed");
    expect(await getStatus(eggs)).toBe("pending");
  });
});

describe("an unknown code", () => {
  it("is not retried", async () => {
    await lookUp(UNKNOWN_BARCODE);

    expect(await getStatus(UNKNOWN_BARCODE)).toBe("not_found");
    expect(getReads()).toHaveLength(1);
  });
});

describe("a UPC-E", () => {
  it("is found under its 8 digits", async () => {
    await lookUp(upcELemonade);

    expect(await getStatus(upcELemonade)).toBe("found");
  });

  it("is found under its expansion", async () => {
    const { openFoodFacts } = session.services.providers;
    openFoodFacts.removeProduct(SAMPLE_RECORDS.upcELemonade.code);
    openFoodFacts.addProducts([{ ...SAMPLE_RECORDS.upcELemonade, code: upcELemonade }]);
    await lookUp(upcELemonade);

    expect(await getStatus(upcELemonade)).toBe("found");
  });
});
