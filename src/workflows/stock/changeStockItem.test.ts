import { findStockItem, listActiveStockItems } from "@db/repositories/stockRepository";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { addTestStockItem, getDateIn } from "@test/helpers/stockFixtures";

import {
  consumeStockItem,
  consumeStockItems,
  consumeStockQuantity,
  deleteStockItem,
  discardStockItem,
  undoStockChange,
  updateStockItem,
} from "./changeStockItem";

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

describe("consumeStockQuantity", () => {
  it("leaves exactly nothing of 7.01 kg after nine parts that sum to it", async () => {
    const { id } = await addTestStockItem(session, { quantity: "7.01", unit: "kg" });

    for (const part of ["1.28", "0.57", "0.34", "0.73", "1.61", "0.48", "0.42", "0.79", "0.79"]) {
      expect(await consumeStockQuantity(session, id, part)).not.toBeNull();
    }

    expect(await findStockItem(session.database, id)).toMatchObject({
      quantity: "0",
      status: "consumed",
    });
  });

  it("keeps the exact remainder in stock", async () => {
    const { id } = await addTestStockItem(session, { quantity: "0.3", unit: "l" });

    await consumeStockQuantity(session, id, "0.1");

    expect(await listActiveStockItems(session.database)).toMatchObject([{ quantity: "0.2" }]);
  });

  it("consumes the item when more than its quantity is used", async () => {
    const { id } = await addTestStockItem(session, { quantity: "0.5" });

    const change = await consumeStockQuantity(session, id, "1");

    expect(change?.after).toMatchObject({ quantity: "0", status: "consumed" });
  });
});

describe("ending an item", () => {
  it("keeps a discarded item as history, with the time", async () => {
    const { id } = await addTestStockItem(session);

    await discardStockItem(session, id);

    expect(await findStockItem(session.database, id)).toMatchObject({
      status: "discarded",
      endedAt: session.services.clock.getNow().toISOString(),
    });
  });

  it("leaves no row for a deleted item", async () => {
    const { id } = await addTestStockItem(session);

    await deleteStockItem(session, id);

    expect(await findStockItem(session.database, id)).toBeNull();
  });

  it("consumes only the active items of a group", async () => {
    const activeItem = await addTestStockItem(session);
    const discardedItem = await addTestStockItem(session);
    await discardStockItem(session, discardedItem.id);

    const changes = await consumeStockItems(session, [activeItem.id, discardedItem.id]);

    expect(changes).toMatchObject([{ before: activeItem, after: { status: "consumed" } }]);
  });

  it("ignores an item that is already consumed", async () => {
    const { id } = await addTestStockItem(session);
    await consumeStockItem(session, id);

    expect(await discardStockItem(session, id)).toBeNull();
  });
});

describe("undoStockChange", () => {
  it.each([
    ["consume", (id: string) => consumeStockItem(session, id)],
    ["discard", (id: string) => discardStockItem(session, id)],
    ["delete", (id: string) => deleteStockItem(session, id)],
    ["partial use", (id: string) => consumeStockQuantity(session, id, "1.5")],
  ])("restores the quantity and date after a %s", async (_name, applyChange) => {
    const item = await addTestStockItem(session, { quantity: "4", expiryDate: getDateIn(5) });
    const change = await applyChange(item.id);
    expect(await listActiveStockItems(session.database)).not.toEqual([item]);

    if (change) await undoStockChange(session, change);

    expect(await listActiveStockItems(session.database)).toEqual([item]);
  });

  it("keeps a field that was written after the change", async () => {
    const item = await addTestStockItem(session, { quantity: "4" });
    const change = await consumeStockQuantity(session, item.id, "1");
    await updateStockItem(session, item.id, { name: "Skyr" });

    if (change) await undoStockChange(session, change);

    expect(await listActiveStockItems(session.database)).toEqual([{ ...item, name: "Skyr" }]);
  });
});
