import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import {
  buildBarcodeRecord,
  buildLotBlock,
  buildRecord,
  RECALLED_BARCODE,
  syncFeed,
} from "@test/helpers/recallFixtures";

import { getRecallFeedPage, type RecallFeedFilter } from "./recallFeedRepository";

const NO_FILTER: RecallFeedFilter = { category: null, searchText: "" };

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
  await syncFeed(session, [
    buildRecord("cream", 0, { libelle: "crème fraîche 30%", marque_produit: "val fleuri" }),
    buildBarcodeRecord("eggs", 0, { libelle: "œufs frais" }),
    buildRecord("toy", -1, { libelle: "dînette crème", sous_categorie_produit: "jouets" }),
  ]);
});

async function listIds(filter: Partial<RecallFeedFilter>) {
  const recalls = await getRecallFeedPage(session.database, { ...NO_FILTER, ...filter }, null, 30);
  return recalls.map(({ id }) => id);
}

it("continues a page between two recalls published at the same time", async () => {
  const [firstRecall] = await getRecallFeedPage(session.database, NO_FILTER, null, 1);
  const nextPage = await getRecallFeedPage(session.database, NO_FILTER, firstRecall!, 5);
  expect([firstRecall, ...nextPage].map((recall) => recall?.id)).toEqual(["eggs", "cream", "toy"]);
});

it("filters by category", async () => {
  expect(await listIds({ category: "toys" })).toEqual(["toy"]);
});

it("combines a search with a category", async () => {
  expect(await listIds({ category: "food", searchText: "cre" })).toEqual(["cream"]);
});

it("finds an in-store code, which is listed but is no barcode", async () => {
  const lots = [buildLotBlock("2451230012349", "a1")];
  await syncFeed(session, [buildRecord("brie", 0, { identification_produits: lots })]);
  expect(await listIds({ searchText: "2451230012349" })).toEqual(["brie"]);
});

it("finds a word in every month of the backfill", async () => {
  session = await createTestSession();
  const records = [-1, -100, -700].map((day) => buildRecord(`${day}`, day, { libelle: "tofu" }));
  await syncFeed(session, records);
  expect(await listIds({ searchText: "tofu" })).toEqual(["-1", "-100", "-700"]);
});

it("finds a word that hundreds of recalls have, newest first", async () => {
  const records = Array.from({ length: 250 }, (_, index) =>
    buildRecord(`ham-${index}`, index === 99 ? 0 : -2, { libelle: "jambon cuit" }),
  );
  await syncFeed(session, records);
  expect((await listIds({ searchText: "jamb" }))[0]).toBe("ham-99");
});

it.each([
  ["CRE", ["cream", "toy"]],
  ["oeuf", ["eggs"]],
  ["fleuri creme", ["cream"]],
  [RECALLED_BARCODE, ["eggs"]],
  [RECALLED_BARCODE.replace(/^(.)(.{6})/, "$1 $2 "), ["eggs"]],
  ["reme", []],
  ["%", ["cream"]],
  ["_", []],
])("finds %p", async (searchText, expectedIds) => {
  expect(await listIds({ searchText })).toEqual(expectedIds);
});
