import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { createTestStore, recordTestPrice } from "@test/helpers/shoppingFixtures";

import { removePrice } from "./changePrices";
import { removeStore } from "./changeStores";
import { readPriceIndexPage, readProductPrices } from "./readPrices";

let session: TestSession;

async function searchNames(searchText: string): Promise<string[]> {
  const entries = await readPriceIndexPage(session.database, searchText, { limit: 50, offset: 0 });
  return entries.map(({ name }) => name);
}

beforeEach(async () => {
  session = await createTestSession();
  for (const name of ["Œufs", "Crème fraîche", "Chocolat 70%"]) {
    await recordTestPrice(session, { name, storeName: "Market", priceCents: 200 });
  }
});

describe("readPriceIndexPage", () => {
  it.each([
    ["", ["Chocolat 70%", "Crème fraîche", "Œufs"]],
    ["CRE", ["Crème fraîche"]],
    ["oeuf", ["Œufs"]],
    ["%", ["Chocolat 70%"]],
    ["_", []],
  ])("finds %j", async (searchText, expectedNames) => {
    expect(await searchNames(searchText)).toEqual(expectedNames);
  });

  it("takes the later of two prices entered at one store on one day", async () => {
    await recordTestPrice(session, { name: "oeufs", storeName: "Market", priceCents: 250 });
    const [entry] = await readPriceIndexPage(session.database, "oeuf", { limit: 1, offset: 0 });
    expect(entry?.currentPrices).toMatchObject([{ priceCents: 250 }]);
  });

  it("drops a product whose last record is deleted", async () => {
    const { records } = await readProductPrices(session.database, { barcode: null, name: "Œufs" });
    await removePrice(session, records[0]!.id);
    expect(await searchNames("oeuf")).toEqual([]);
  });

  it("keeps only the products priced elsewhere when a store is deleted", async () => {
    await recordTestPrice(session, { name: "Œufs", storeName: "Farm", priceCents: 300 });
    const market = await createTestStore(session, "market");
    await removeStore(session, market.id);
    expect(await searchNames("")).toEqual(["Œufs"]);
  });
});

it("files a price typed in the singular under the known plural", async () => {
  await recordTestPrice(session, { name: "Œuf", storeName: "Corner shop", priceCents: 180 });
  expect(await searchNames("oeuf")).toEqual(["Œufs"]);
});
