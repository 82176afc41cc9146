import { getOrCreateProduct } from "@db/repositories/productRepository";
import { updateRows } from "@db/statements";
import {
  createTestSession,
  openTestSession,
  type TestSession,
} from "@test/helpers/createTestSession";
import { SAMPLE_BARCODES, seedProducts } from "@test/helpers/sampleData";

import { requestProductLookup } from "./requestProductLookup";
import { startProductSync } from "./startProductSync";
import { closeSession } from "../session";

const { eggs } = SAMPLE_BARCODES;

async function getEggs(session: TestSession) {
  await session.services.clock.advance(0);
  return getOrCreateProduct(session.database, eggs);
}

async function createSessionWithFailedLookup() {
  const session = await createTestSession();
  startProductSync(session);
  session.services.http.intercept("timeout", { count: 2 });
  await requestProductLookup(session, eggs);
  expect((await getEggs(session)).lookupStatus).toBe("pending");
  return session;
}

describe("startProductSync", () => {
  it("looks up a barcode saved offline when the network returns", async () => {
    const session = await createTestSession({ isOnline: false });
    startProductSync(session);
    await requestProductLookup(session, eggs);
    expect((await getEggs(session)).lookupStatus).toBe("pending");

    session.services.network.setOnline(true);

    expect((await getEggs(session)).lookupStatus).toBe("found");
  });

  it("looks up a barcode saved offline after a restart", async () => {
    const firstSession = await createTestSession({ isOnline: false });
    await requestProductLookup(firstSession, eggs);
    await closeSession(firstSession.services);
    firstSession.services.network.setOnline(true);

    const session = await openTestSession(firstSession.services);
    startProductSync(session);

    expect((await getEggs(session)).lookupStatus).toBe("found");
  });

  it("retries a failed lookup on foreground", async () => {
    const session = await createSessionWithFailedLookup();

    session.services.appState.simulateForeground();

    expect((await getEggs(session)).lookupStatus).toBe("found");
  });

  it("retries a failed lookup after 5 minutes", async () => {
    const session = await createSessionWithFailedLookup();

    await session.services.clock.advance(5 * 60_000);

    expect((await getEggs(session)).lookupStatus).toBe("found");
  });

  it("redoes the analyses of another analyzer version", async () => {
    const session = await createTestSession({ isOnline: false });
    await seedProducts(session, ["eggs"]);
    const { analysis } = await getEggs(session);
    await session.database.run("UPDATE product_analyses SET analyzer_version = 0");

    startProductSync(session);

    expect((await getEggs(session)).analysis).toEqual(analysis);
  });

  it("analyses the products of a restored backup", async () => {
    const session = await createTestSession({ isOnline: false });
    await seedProducts(session, ["eggs"]);
    startProductSync(session);
    const { analysis } = await getEggs(session);

    await session.database.runInTransaction(async (transaction) => {
      await transaction.run("DELETE FROM product_analyses");
      await updateRows(transaction, "products", { barcode: eggs }, { lookup_status: "found" });
      await updateRows(transaction, "profile", { id: 1 }, { warn_days: 3 });
    });

    expect((await getEggs(session)).analysis).toEqual(analysis);
  });
});
