import { getTickedItemIds } from "@db/repositories/listItemRepository";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { createTestList, readListEntries } from "@test/helpers/shoppingFixtures";

import { addListItems } from "./addListItems";
import { deleteListItem, restoreListItem, updateListItem } from "./changeListItem";
import { createShoppingList } from "./createShoppingList";
import { suggestListItems } from "./suggestListItems";

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession({ profile: { language: "fr" } });
});

describe("addListItems", () => {
  it("creates a first list in the profile's language", async () => {
    const { list } = await addListItems(session, [{ name: "Lait" }]);
    expect(list.name).toBe("Courses");
  });

  it("adds to the list that was used last", async () => {
    const { listId } = await createTestList(session);
    await createShoppingList(session.database, session.services, "Fête");
    await session.services.clock.advance(1000);
    await addListItems(session, [{ name: "Lait" }], { listId });

    const { list } = await addListItems(session, [{ name: "Beurre" }]);
    expect(list.id).toBe(listId);
  });

  it("finds the category of a typed name", async () => {
    const { items } = await addListItems(session, [{ name: "Pommes" }]);
    expect(items).toMatchObject([{ category: "produce" }]);
  });

  it("raises the quantity of a name added twice, whatever its case and accents", async () => {
    const { listId } = await createTestList(session, [
      { name: "Œufs", quantity: "6" },
      { name: "oeufs", quantity: "4" },
    ]);
    expect(await readListEntries(session, listId)).toMatchObject([
      { name: "Œufs", quantity: "10" },
    ]);
  });

  it("raises the quantity of a food added in the plural, then the singular", async () => {
    const { listId } = await createTestList(session, [
      { name: "Citrons verts", quantity: "2" },
      { name: "Citron vert" },
    ]);
    expect(await readListEntries(session, listId)).toMatchObject([
      { name: "Citrons verts", quantity: "3" },
    ]);
  });

  it("keeps two foods with the same stem apart", async () => {
    const { listId } = await createTestList(session, [{ name: "Pâtes" }, { name: "Pâté" }]);
    expect(await readListEntries(session, listId)).toHaveLength(2);
  });

  it("keeps a count and a weight of the same food apart", async () => {
    const { listId } = await createTestList(session, [
      { name: "Pommes", quantity: "3" },
      { name: "Pommes", quantity: "2", unit: "kg" },
    ]);
    expect(await readListEntries(session, listId)).toMatchObject([{ unit: "pcs" }, { unit: "kg" }]);
  });

  it("unticks an item that is added again", async () => {
    const { listId } = await createTestList(session, [{ name: "Lait", isTicked: true }]);
    await addListItems(session, [{ name: "Lait" }]);
    expect(await getTickedItemIds(session.database, listId)).toEqual([]);
  });

  it("repeats the last weight when none is given", async () => {
    const { itemIds } = await createTestList(session, [
      { name: "Pommes", quantity: "2", unit: "kg" },
    ]);
    await deleteListItem(session, itemIds[0]!);

    const { items } = await addListItems(session, [{ name: "Pommes" }]);
    expect(items).toMatchObject([{ quantity: "2", unit: "kg" }]);
  });

  it("skips a food that is listed under another name when asked to", async () => {
    await createTestList(session, [{ name: "Œufs" }]);
    const requests = [{ name: "Eggs" }, { name: "Beurre" }];
    const { items } = await addListItems(session, requests, { skipListed: true });
    expect(items).toMatchObject([{ name: "Beurre" }]);
  });

  it("skips a food when a kind of it is listed", async () => {
    await createTestList(session, [{ name: "Spaghettis" }]);
    const { items } = await addListItems(session, [{ name: "Pâtes" }], { skipListed: true });
    expect(items).toEqual([]);
  });
});

describe("updateListItem", () => {
  it("remembers a corrected category for the next time", async () => {
    const { itemIds } = await createTestList(session, [{ name: "Lait" }]);
    await updateListItem(session, itemIds[0]!, { category: "drinks" });
    await deleteListItem(session, itemIds[0]!);

    const { items } = await addListItems(session, [{ name: "lait" }]);
    expect(items).toMatchObject([{ category: "drinks" }]);
  });

  it("moves a renamed item to the category of its new name", async () => {
    const { listId, itemIds } = await createTestList(session, [{ name: "Pommes" }]);
    await updateListItem(session, itemIds[0]!, { name: "Beurre" });
    expect(await readListEntries(session, listId)).toMatchObject([{ category: "dairy" }]);
  });
});

describe("restoreListItem", () => {
  it("brings a deleted item back with its tick", async () => {
    const { listId, itemIds } = await createTestList(session, [{ name: "Lait", isTicked: true }]);
    await restoreListItem(session, (await deleteListItem(session, itemIds[0]!))!);
    expect(await getTickedItemIds(session.database, listId)).toEqual(itemIds);
  });
});

describe("suggestListItems", () => {
  it("offers the recent items that are not on the list", async () => {
    const { listId, itemIds } = await createTestList(session, [{ name: "Lait" }, { name: "Thé" }]);
    await deleteListItem(session, itemIds[1]!);
    expect(await suggestListItems(session.database, listId, "", "fr")).toEqual([
      { name: "Thé", barcode: null },
    ]);
  });

  it("puts a name that starts with the text before one that contains it", async () => {
    const { listId } = await createTestList(session, [{ name: "Essuie-tout" }]);
    const [firstSuggestion] = await suggestListItems(session.database, listId, "to", "fr");
    expect(firstSuggestion?.name).toMatch(/^To/);
  });

  it("puts the user's own items before the catalog's", async () => {
    const { listId } = await createTestList(session, [{ name: "Crème de mamie" }]);
    const suggestions = await suggestListItems(session.database, listId, "cre", "fr");
    const names = suggestions.map(({ name }) => name);
    expect(names[0]).toBe("Crème de mamie");
    expect(names).toContain("Crème fraîche");
  });
});
