import { findProduct } from "@db/repositories/productRepository";
import { listActiveStockItems } from "@db/repositories/stockRepository";
import type { StockDraft } from "@domain/stock/stockItem";
import {
  createTestSession,
  openTestSession,
  type TestSession,
} from "@test/helpers/createTestSession";
import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "@test/helpers/sampleData";

import { addScanBatchToStock } from "./addScanBatchToStock";
import { addScanToBatch } from "./addScanToBatch";
import { editScanBatchEntry } from "./editScanBatchEntry";
import { getScanBatch } from "./getScanBatch";
import { startProductSync } from "../products/startProductSync";
import { closeSession } from "../session";
import { addStockItems } from "../stock/addStockItems";
import { suggestStockDraft } from "../stock/suggestStockDraft";

const TODAY = "2027-01-11";
const { greekYogurt, wheatBread } = SAMPLE_BARCODES;

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
  startProductSync(session);
});

async function scan(...barcodes: string[]) {
  for (const barcode of barcodes) await addScanToBatch(session, barcode);
  await session.services.clock.advance(0);
}

async function reconnect() {
  session.services.network.setOnline(true);
  await session.services.clock.advance(0);
}

const getRows = () => getScanBatch(session.database, TODAY);
const getDrafts = async () => (await getRows()).map(({ draft }) => draft);
const getStock = () => listActiveStockItems(session.database);

async function editFirstRow(changes: Partial<StockDraft>) {
  const [row] = await getRows();
  await editScanBatchEntry(session, row!.entry, { ...row!.draft, ...changes });
}

describe("scanning into the batch", () => {
  it("suggests a location and a date", async () => {
    await scan(greekYogurt);

    expect(await getDrafts()).toMatchObject([
      { name: "Greek yogurt", location: "fridge", expiryDate: expect.any(String) },
    ]);
  });

  it("raises the count of a repeated product and moves it to the top", async () => {
    await scan(greekYogurt, wheatBread, greekYogurt);

    expect(await getDrafts()).toMatchObject([
      { barcode: greekYogurt, quantity: "2" },
      { barcode: wheatBread, quantity: "1" },
    ]);
  });

  it("starts a new row when the earlier one was changed to a weight", async () => {
    await scan(greekYogurt);
    await editFirstRow({ quantity: "500", unit: "g" });
    await scan(greekYogurt);

    expect(await getDrafts()).toMatchObject([{ quantity: "1" }, { quantity: "500" }]);
  });

  it("survives a restart", async () => {
    await scan(greekYogurt, wheatBread);
    const drafts = await getDrafts();

    await closeSession(session.services);
    session = await openTestSession(session.services);

    expect(await getDrafts()).toEqual(drafts);
  });

  it("keeps the date that the user set when the lookup arrives", async () => {
    session.services.network.setOnline(false);
    await scan(greekYogurt);
    await editFirstRow({ expiryDate: "2027-01-13", isDateEstimated: false });
    await reconnect();

    expect(await getDrafts()).toMatchObject([{ name: "Greek yogurt", expiryDate: "2027-01-13" }]);
  });

  it("remembers the name given to an unknown product", async () => {
    await scan(UNKNOWN_BARCODE);
    await editFirstRow({ name: "Market honey" });

    expect(await findProduct(session.database, UNKNOWN_BARCODE)).toMatchObject({
      name: "Market honey",
    });
  });
});

describe("adding the batch to stock", () => {
  it("moves every row", async () => {
    await scan(greekYogurt, wheatBread);
    await addScanBatchToStock(session);

    expect(await getStock()).toHaveLength(2);
    expect(await getRows()).toEqual([]);
  });

  it("adds nothing more on a second tap", async () => {
    await scan(greekYogurt);
    await Promise.all([addScanBatchToStock(session), addScanBatchToStock(session)]);

    expect(await getStock()).toHaveLength(1);
  });

  it("keeps the batch and adds nothing if a write fails", async () => {
    await scan(greekYogurt, wheatBread);
    session.services.sqlite.failStatements({ pattern: /DELETE FROM scan_batch_entries/ });

    await expect(addScanBatchToStock(session)).rejects.toThrow();

    expect(await getStock()).toEqual([]);
    expect(await getRows()).toHaveLength(2);
  });

  it("names and dates an item stocked offline once its lookup resolves", async () => {
    session.services.network.setOnline(false);
    await scan(greekYogurt);
    await addScanBatchToStock(session);
    expect(await getStock()).toMatchObject([{ name: greekYogurt, expiryDate: null }]);

    await reconnect();

    expect(await getStock()).toMatchObject([
      { name: "Greek yogurt", location: "fridge", expiryDate: expect.any(String) },
    ]);
  });
});

describe("a pack that was just stocked without its barcode", () => {
  beforeEach(async () => {
    const draft = await suggestStockDraft(
      session.database,
      { barcode: null, name: "Greek yogurt", brand: null, foodId: null, category: "dairy" },
      TODAY,
    );
    await addStockItems(session.database, session.services, [
      { ...draft, expiryDate: "2027-01-20", isDateEstimated: false },
    ]);
  });

  it("gains the barcode and keeps its date, instead of being added twice", async () => {
    await scan(greekYogurt);
    await addScanBatchToStock(session);

    expect(await getStock()).toMatchObject([{ barcode: greekYogurt, expiryDate: "2027-01-20" }]);
  });

  it("takes the number of packs scanned when that is higher", async () => {
    await scan(greekYogurt, greekYogurt);
    await addScanBatchToStock(session);

    expect(await getStock()).toMatchObject([{ quantity: "2" }]);
  });

  it("keeps its date when the row was edited before the lookup", async () => {
    session.services.network.setOnline(false);
    await scan(greekYogurt);
    await editFirstRow({ quantity: "3" });
    await reconnect();
    await addScanBatchToStock(session);

    expect(await getStock()).toMatchObject([{ quantity: "3", expiryDate: "2027-01-20" }]);
  });
});
