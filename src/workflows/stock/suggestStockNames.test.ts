import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { addTestStockItem } from "@test/helpers/stockFixtures";

import { suggestStockNames } from "./suggestStockNames";

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

function suggestNames(text: string) {
  return suggestStockNames(session.database, text, "en");
}

describe("suggestStockNames", () => {
  it("lists the user's own names before the catalog's", async () => {
    await addTestStockItem(session, { name: "Farm milk" });

    expect((await suggestNames("milk")).slice(0, 2)).toEqual(["Farm milk", "Milk"]);
  });

  it("lists a name once however often it was stocked", async () => {
    await addTestStockItem(session, { name: "Milk" });
    await addTestStockItem(session, { name: "Milk" });

    expect((await suggestNames("milk")).filter((name) => name === "Milk")).toHaveLength(1);
  });

  it("leaves out a barcode that stands in for a name", async () => {
    await addTestStockItem(session, { name: "3560070894222", barcode: "3560070894222" });

    expect(await suggestNames("")).toEqual([]);
  });
});
