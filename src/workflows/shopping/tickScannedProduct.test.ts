import { getTickedItemIds } from "@db/repositories/listItemRepository";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { SAMPLE_BARCODES } from "@test/helpers/sampleData";
import { createTestList, readListEntries } from "@test/helpers/shoppingFixtures";

import { tickScannedProduct } from "./tickScannedProduct";
import { getLookupQueue } from "../products/LookupQueue";

const barcode = SAMPLE_BARCODES.greekYogurt;

describe("tickScannedProduct", () => {
  let session: TestSession;

  beforeEach(async () => {
    session = await createTestSession();
  });

  it("ticks a listed barcode without waiting for the network", async () => {
    const { listId, itemIds } = await createTestList(session, [{ name: "Dessert", barcode }]);
    session.services.http.holdRequests();
    await tickScannedProduct(session, listId, barcode);
    expect(await getTickedItemIds(session.database, listId)).toEqual(itemIds);
  });

  it("gives its barcode to the typed item that the product stands for", async () => {
    const { listId, itemIds } = await createTestList(session, [{ name: "Yogurt", quantity: "3" }]);
    const outcome = await tickScannedProduct(session, listId, barcode);
    expect(outcome).toEqual({ itemId: itemIds[0], action: "ticked" });
    expect(await readListEntries(session, listId)).toMatchObject([{ barcode, quantity: "3" }]);
  });

  it("adds a product that is not on the list, ticked", async () => {
    const { listId } = await createTestList(session, [{ name: "Lemons" }]);
    const { itemId, action } = await tickScannedProduct(session, listId, barcode);
    expect(action).toBe("added");
    expect(await getTickedItemIds(session.database, listId)).toEqual([itemId]);
  });

  it("does not raise the quantity on a second scan", async () => {
    const { listId } = await createTestList(session, [{ name: "Yogurt", quantity: "3" }]);
    await tickScannedProduct(session, listId, barcode);
    const { action } = await tickScannedProduct(session, listId, barcode);
    expect(action).toBe("alreadyTicked");
    expect(await readListEntries(session, listId)).toMatchObject([{ quantity: "3" }]);
  });

  it("names an item scanned offline once its lookup has finished", async () => {
    const { listId } = await createTestList(session);
    session.services.network.setOnline(false);
    await tickScannedProduct(session, listId, barcode);
    session.services.network.setOnline(true);
    await getLookupQueue(session).enqueue(barcode);

    expect(await readListEntries(session, listId)).toMatchObject([
      { name: expect.stringMatching(/yogurt/i), category: "dairy" },
    ]);
  });
});
