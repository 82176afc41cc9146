import { productRecordSchema } from "@api/validators/productRecord";
import { deleteMatchAnswer, saveMatchAnswer } from "@db/repositories/recallAnswerRepository";
import { findProductRecalls } from "@db/repositories/recallLookupRepository";
import { getRecalledItemIds } from "@db/repositories/recallMatchRepository";
import { findListedDetail } from "@domain/recalls/recallMatch";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import {
  buildBarcodeRecord,
  buildLotBlock,
  buildRecord,
  checkStock,
  DAY_MS,
  listMatchSections,
  OTHER_BARCODE,
  RECALLED_BARCODE,
  syncFeed,
} from "@test/helpers/recallFixtures";
import { addTestStockItem, getDateIn, TODAY } from "@test/helpers/stockFixtures";

import { syncRecalls } from "./syncRecalls";
import { saveLookupAnswer } from "../products/saveLookupAnswer";
import {
  consumeStockItem,
  deleteStockItem,
  discardStockItem,
  undoStockChange,
  updateStockItem,
} from "../stock/changeStockItem";

const CAMEMBERT_RECORD = buildRecord("r1", 0, {
  libelle: "camembert au lait cru 250g",
  marque_produit: "clos saint-aubrin",
});

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

function addRecalledItem() {
  return addTestStockItem(session, { barcode: RECALLED_BARCODE });
}

async function dismissFirstMatch() {
  const [match] = (await checkStock(session)).matches;
  await saveMatchAnswer(session.database, match!, "not_my_lot");
}

describe("matching", () => {
  it("matches an item in stock when its recall arrives", async () => {
    const item = await addRecalledItem();
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    expect(await getRecalledItemIds(session.database, [item.id])).toEqual(new Set([item.id]));
  });

  it("matches an item that is added after its recall", async () => {
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    await addRecalledItem();
    expect(await listMatchSections(session)).toEqual(["barcode"]);
  });

  it("matches a typed camembert with its brand", async () => {
    await syncFeed(session, [CAMEMBERT_RECORD]);
    await addTestStockItem(session, { name: "camembert Clos Saint-Aubrin" });
    expect(await listMatchSections(session)).toEqual(["possible"]);
  });

  it("does not match a typed camembert alone", async () => {
    await syncFeed(session, [CAMEMBERT_RECORD]);
    await addTestStockItem(session, { name: "camembert" });
    expect(await listMatchSections(session)).toEqual([]);
  });

  it("matches an item typed in English by its food's French name", async () => {
    const fields = { libelle: "beurre doux 250g", marque_produit: "val fleuri" };
    await syncFeed(session, [buildRecord("r1", 0, fields)]);
    await addTestStockItem(session, { name: "Butter", brand: "Val Fleuri", foodId: "butter" });
    expect(await listMatchSections(session)).toEqual(["possible"]);
  });

  it("matches when a late lookup gives the product its brand", async () => {
    await syncFeed(session, [CAMEMBERT_RECORD]);
    await addTestStockItem(session, { barcode: OTHER_BARCODE, name: "Cheese" });
    await checkStock(session);
    const record = { product_name_fr: "Camembert", brands: "Groupe Lacta, Clos Saint-Aubrin" };
    const facts = productRecordSchema.parse(record);
    await saveLookupAnswer(session, OTHER_BARCODE, { status: "found", facts });
    expect(await listMatchSections(session)).toEqual(["possible"]);
  });

  it("keeps the match of a record that vanishes from the feed", async () => {
    await addRecalledItem();
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    await syncFeed(session, [buildRecord("r2")]);
    await syncRecalls(session);
    expect((await checkStock(session)).matches).toMatchObject([
      { recall: { id: "r1", isWithdrawn: true }, answer: null, isEarlier: false },
    ]);
  });

  it("checks only the changed item after a consume", async () => {
    const item = await addRecalledItem();
    await addTestStockItem(session);
    await syncRecalls(session);
    await consumeStockItem(session, item.id);
    const queuedRows = await session.database.getAll("SELECT item_id FROM recall_check_queue");
    expect(queuedRows).toEqual([{ item_id: item.id }]);
  });

  it("counts the items that have neither a barcode nor a brand", async () => {
    await addRecalledItem();
    await addTestStockItem(session, { brand: "Val Fleuri" });
    await addTestStockItem(session, { name: "Brie", brand: "sans marque" });
    await addTestStockItem(session, { name: "Ham", barcode: "2451230012349" });
    const { itemCount, uncheckedNames } = await checkStock(session);
    expect([itemCount, uncheckedNames.sort()]).toEqual([4, ["Brie", "Ham"]]);
  });
});

describe("earlier recalls", () => {
  beforeEach(() => syncFeed(session, [buildBarcodeRecord("r1", -100)]));

  it("lists a recall whose dates had passed as earlier", async () => {
    await addRecalledItem();
    expect(await listMatchSections(session)).toEqual(["earlier"]);
  });

  it("opens it when the item moves to the freezer", async () => {
    const item = await addRecalledItem();
    await checkStock(session);
    await updateStockItem(session, item.id, { location: "freezer" });
    expect(await listMatchSections(session)).toEqual(["barcode"]);
  });

  it("is earlier at scan time", async () => {
    const subject = { barcode: RECALLED_BARCODE, name: null, brand: null };
    expect(await findProductRecalls(session.database, subject, TODAY)).toMatchObject([
      { kind: "barcode", isEarlier: true },
    ]);
  });

  it("is open at scan time while a frozen pack matches it", async () => {
    await addTestStockItem(session, { barcode: RECALLED_BARCODE, location: "freezer" });
    await checkStock(session);
    const subject = { barcode: RECALLED_BARCODE, name: null, brand: null };
    expect(await findProductRecalls(session.database, subject, TODAY)).toMatchObject([
      { isEarlier: false },
    ]);
  });
});

it.each([
  ["26341", "lot"],
  ["2634", null],
])("compares the lot %p with the listed lot 26 341 whole", async (lot, expectedDetail) => {
  await addTestStockItem(session, { barcode: RECALLED_BARCODE, lot });
  const lots = [buildLotBlock(RECALLED_BARCODE, "lot 26 341")];
  await syncFeed(session, [buildRecord("r1", 0, { identification_produits: lots })]);
  expect((await checkStock(session)).matches.map(findListedDetail)).toEqual([expectedDetail]);
});

it("does not report an item as unchecked once the brand in its name has matched", async () => {
  await addTestStockItem(session, { name: "Camembert Clos Saint-Aubrin" });
  await syncFeed(session, [CAMEMBERT_RECORD]);
  expect((await checkStock(session)).uncheckedNames).toEqual([]);
});

it("reports no change to the matches after a sync that finds the same ones", async () => {
  await addRecalledItem();
  await syncFeed(session, [buildBarcodeRecord("r1")]);
  const onChange = jest.fn();
  session.database.subscribe(["recall_matches"], onChange);
  await syncRecalls(session);
  expect(onChange).not.toHaveBeenCalled();
});

describe("past items", () => {
  it.each([
    [60, ["consumed"]],
    [61, []],
  ])("%d days after a barcode was consumed, its matches are %j", async (dayCount, sections) => {
    await consumeStockItem(session, (await addRecalledItem()).id);
    await session.services.clock.advance(dayCount * DAY_MS);
    await syncFeed(session, [buildBarcodeRecord("r1", dayCount)]);
    expect(await listMatchSections(session)).toEqual(sections);
  });

  it("has no match for a discarded item", async () => {
    const item = await addRecalledItem();
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    await discardStockItem(session, item.id);
    expect(await listMatchSections(session)).toEqual([]);
  });
});

describe("Not my lot", () => {
  let itemId: string;

  beforeEach(async () => {
    itemId = (await addRecalledItem()).id;
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    await dismissFirstMatch();
  });

  it("survives a sync", async () => {
    await syncRecalls(session);
    expect(await getRecalledItemIds(session.database, [itemId])).toEqual(new Set());
  });

  it("applies to that item only", async () => {
    await addRecalledItem();
    expect(await listMatchSections(session)).toEqual(["barcode", "answered"]);
  });

  it("is reversible", async () => {
    await deleteMatchAnswer(session.database, itemId, "r1");
    expect(await listMatchSections(session)).toEqual(["barcode"]);
  });

  it("survives an undone delete, even with a sync in between", async () => {
    const change = await deleteStockItem(session, itemId);
    await syncRecalls(session);
    await undoStockChange(session, change!);
    expect(await listMatchSections(session)).toEqual(["answered"]);
  });

  it("survives the feed being downloaded again", async () => {
    await session.database.run("DELETE FROM recalls");
    await syncRecalls(session);
    expect(await listMatchSections(session)).toEqual(["answered"]);
  });

  it("lapses when a correction adds a lot", async () => {
    const lots = ["a1", "a2"].map((lot) => buildLotBlock(RECALLED_BARCODE, lot, getDateIn(10)));
    await syncFeed(session, [
      buildRecord("r1", 0, { numero_version: 2, identification_produits: lots }),
    ]);
    expect(await listMatchSections(session)).toEqual(["barcode"]);
  });
});
