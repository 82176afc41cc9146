import { createTestSession } from "@test/helpers/createTestSession";

const insertStore = (executor, id) =>
  executor.run("INSERT INTO stores VALUES (?, 'Store', 0)", [id]);
const getStoreIds = (database) => database.getAll("SELECT id FROM stores ORDER BY id");

function runFailingTransaction(database) {
  const transaction = database.runInTransaction(async (executor) => {
    await insertStore(executor, "inside");
    throw new Error("Simulated failure");
  });
  return expect(transaction).rejects.toThrow("Simulated failure");
}

it("rolls back a failed transaction and keeps a concurrent write", async () => {
  const { database } = await createTestSession();

  await Promise.all([runFailingTransaction(database), insertStore(database, "outside")]);

  expect(await getStoreIds(database)).toEqual([{ id: "outside" }]);
});

it("notifies a subscriber once for a transaction", async () => {
  const { database } = await createTestSession();
  const listener = jest.fn();
  database.subscribe(["stores"], listener);

  await database.runInTransaction(async (executor) => {
    await insertStore(executor, "first");
    await insertStore(executor, "second");
  });

  expect(listener.mock.calls).toEqual([[["stores"]]]);
});

it("does not notify after a rollback", async () => {
  const { database } = await createTestSession();
  const listener = jest.fn();
  database.subscribe("all", listener);

  await runFailingTransaction(database);

  expect(listener).not.toHaveBeenCalled();
});

it("does not notify the subscribers of other tables", async () => {
  const { database } = await createTestSession();
  const listener = jest.fn();
  database.subscribe(["profile"], listener);

  await insertStore(database, "first");

  expect(listener).not.toHaveBeenCalled();
});

it("finishes queued statements before it closes", async () => {
  const { database } = await createTestSession();

  const [changeCount] = await Promise.all([insertStore(database, "first"), database.close()]);

  expect(changeCount).toBe(1);
});

it("rejects statements after it has closed", async () => {
  const { database } = await createTestSession();

  await database.close();

  await expect(getStoreIds(database)).rejects.toThrow("closed");
});
