import { createTestSession } from "@test/helpers/createTestSession";
import { readUserData } from "@test/helpers/dataFixtures";
import { SAMPLE_BARCODES, seedProducts } from "@test/helpers/sampleData";
import { createTestList, recordTestPrice } from "@test/helpers/shoppingFixtures";
import { addTestStockItem } from "@test/helpers/stockFixtures";

import { correctProduct } from "./products/correctProduct";
import { addScanBatchToStock } from "./scanBatch/addScanBatchToStock";
import { addScanToBatch } from "./scanBatch/addScanToBatch";
import { addListItems } from "./shopping/addListItems";
import { updateListItem } from "./shopping/changeListItem";
import { removeStore } from "./shopping/changeStores";
import { finishShoppingTrip } from "./shopping/finishShoppingTrip";
import { consumeStockItems } from "./stock/changeStockItem";

const WRITE_OR_COMMIT = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;

async function createPopulatedSession() {
  const session = await createTestSession();
  await seedProducts(session, ["eggs", "spaghetti"]);
  await addScanToBatch(session, SAMPLE_BARCODES.spaghetti);
  const stockItems = [
    await addTestStockItem(session),
    await addTestStockItem(session, { barcode: SAMPLE_BARCODES.eggs }),
  ];
  const list = await createTestList(session, [{ name: "Rice", priceCents: 210, isTicked: true }]);
  const store = await recordTestPrice(session, { name: "Tea", storeName: "Halles", priceCents: 5 });
  return { session, ...list, stockItemIds: stockItems.map(({ id }) => id), storeId: store.id };
}

const WORKFLOWS = {
  addListItems: ({ session }) => addListItems(session, [{ name: "Lemons" }, { name: "Milk" }]),
  addScanBatchToStock: ({ session }) => addScanBatchToStock(session),
  consumeStockItems: ({ session, stockItemIds }) => consumeStockItems(session, stockItemIds),
  correctProduct: ({ session }) =>
    session.database.runInTransaction((transaction) =>
      correctProduct(transaction, SAMPLE_BARCODES.eggs, { name: "Farm eggs" }),
    ),
  finishShoppingTrip: ({ session, listId, itemIds }) =>
    finishShoppingTrip(session, {
      listId,
      prices: { storeName: "New store", centsByItemId: { [itemIds[0]]: 210 } },
      stockItemIds: itemIds,
    }),
  recordPrice: ({ session }) =>
    recordTestPrice(session, { name: "Oil", storeName: "New store", priceCents: 650 }),
  removeStore: ({ session, storeId }) => removeStore(session, storeId),
  updateListItem: ({ session, itemIds }) =>
    updateListItem(session, itemIds[0], { category: "other" }),
};

it.each(Object.keys(WORKFLOWS))("%s changes nothing whichever write fails", async (name) => {
  const context = await createPopulatedSession();
  const { sqlite } = context.session.services;
  const initialData = await readUserData(context.session);

  for (let skipCount = 0; ; skipCount += 1) {
    sqlite.clearFaults();
    sqlite.failStatements({ pattern: WRITE_OR_COMMIT, skipCount });
    const [outcome] = await Promise.allSettled([WORKFLOWS[name](context)]);
    if (outcome.status === "fulfilled") break;

    expect(outcome.reason.message).toContain("disk I/O error");
    expect(await readUserData(context.session)).toEqual(initialData);
  }

  expect(await readUserData(context.session)).not.toEqual(initialData);
});
