import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "@test/helpers/renderApp";
import { pressButton, renderList, waitForButtonText } from "@test/helpers/renderList";
import { createTestList, readListEntries } from "@test/helpers/shoppingFixtures";
import { syncRecalls } from "@workflows/recalls/syncRecalls";
import { deleteListItem } from "@workflows/shopping/changeListItem";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";
import { seedProducts } from "../../dev/seed/seedProducts";

describe("the Lists tab", () => {
  it("opens a first list, ready for typing, in one tap", async () => {
    const app = await renderApp();
    app.navigate("Tabs", { screen: "Lists" });
    await pressButton(app, "Start a list");

    expect(await screen.findByLabelText("Add an item")).toHaveProp("autoFocus", true);
    expect(app.user.tapCount).toBe(1);
  });

  it("creates a further list under the typed name", async () => {
    const app = await renderApp({ seed: (session) => createTestList(session) });
    app.navigate("Tabs", { screen: "Lists" });
    await pressButton(app, "New list");
    await app.user.type(await screen.findByLabelText("Name"), "Picnic", { submitEditing: true });

    await screen.findByText("What do you need?");
    expect(screen.getByRole("heading", { name: "Picnic" })).toBeOnTheScreen();
  });
});

describe("the list menu", () => {
  it("renames the list", async () => {
    const app = await renderList("ListDetail", []);
    await pressButton(app, "Options for Groceries");
    await pressButton(app, "Rename list");
    await app.user.paste(await screen.findByLabelText("Name"), "Market day");
    await pressButton(app, "Save");

    expect(await screen.findByRole("heading", { name: "Market day" })).toBeOnTheScreen();
  });

  it("says what goes with a list before deleting it", async () => {
    const app = await renderList("ListDetail", [{ name: "Milk" }, { name: "Eggs" }]);
    await pressButton(app, "Options for Groceries");
    await pressButton(app, "Delete list");
    expect(await screen.findByText(/Its 2 items go with it/)).toBeOnTheScreen();
    await pressButton(app, "Delete list");

    await waitFor(() => expect(app.getRouteName()).toBe("Home"));
    expect(await readListEntries(app.session, app.listId)).toEqual([]);
  });

  it("shares the list as text, by category", async () => {
    const app = await renderList("ListDetail", [
      { name: "Butter", isTicked: true },
      { name: "Apples", quantity: "1.5", unit: "kg" },
    ]);
    await pressButton(app, "Options for Groceries");
    await pressButton(app, "Share as text");

    await waitFor(() =>
      expect(app.services.files.sharedTexts).toEqual([
        "Groceries\n\nFruit and veg\n• Apples (1.5 kg)\n\nDairy and eggs\n✓ Butter",
      ]),
    );
  });
});

describe("quick add", () => {
  it("adds a typed item in two taps and keeps the same field for the next", async () => {
    const app = await renderList("ListDetail", []);
    const field = screen.getByLabelText("Add an item");
    await app.user.press(field);
    await app.user.type(field, "2 kg apples", { skipPress: true, skipBlur: true });
    await pressButton(app, "Add");

    await waitForButtonText("Apples", /2 kg/);
    expect(screen.getByRole("heading", { name: "Fruit and veg" })).toBeOnTheScreen();
    expect(app.user.tapCount).toBe(2);
    expect(field).toBeOnTheScreen();
    expect(field).toHaveDisplayValue("");
    expect(field).toHaveProp("submitBehavior", "submit");
  });

  it("adds a recent item in one tap", async () => {
    const app = await renderList("ListDetail", [], {
      seed: async (session) => {
        const { itemIds } = await createTestList(session, [{ name: "Coffee" }]);
        await deleteListItem(session, itemIds[0]!);
      },
    });
    await pressButton(app, "Add Coffee");

    expect(await screen.findByRole("button", { name: "Remove Coffee" })).toBeOnTheScreen();
    expect(app.user.tapCount).toBe(1);
  });

  it("completes the name and keeps the typed amount", async () => {
    const app = await renderList("ListDetail", []);
    await app.user.paste(screen.getByLabelText("Add an item"), "500g mushr");
    await pressButton(app, /^Add Mushrooms? · 500 g/);

    await waitForButtonText("Mushrooms", /500 g/);
  });

  it("names the quantity limits and keeps the text", async () => {
    const app = await renderList("ListDetail", []);
    await app.user.paste(screen.getByLabelText("Add an item"), "10000 kg apples");
    await pressButton(app, "Add");

    expect(await screen.findByText("Enter a quantity from 0.001 to 9,999.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("10000 kg apples")).toBeOnTheScreen();
  });

  it("puts the text back when the write fails", async () => {
    const app = await renderList("ListDetail", []);
    app.services.sqlite.failStatements({ pattern: /INSERT INTO list_items/ });
    await app.user.paste(screen.getByLabelText("Add an item"), "6 eggs");
    await pressButton(app, "Add");

    expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(await screen.findByDisplayValue("6 eggs")).toBeOnTheScreen();
  });
});

describe("a list item", () => {
  it("names the limits of its quantity and price, and keeps the values", async () => {
    const app = await renderList("ListDetail", [{ name: "Milk" }]);
    await pressButton(app, /^Milk/);
    await app.user.paste(await screen.findByLabelText("Quantity"), "0.0001");
    await app.user.paste(screen.getByLabelText("Estimated price each"), "10000");
    await pressButton(app, "Save");

    expect(await screen.findByText("Enter a quantity from 0.001 to 9,999.")).toBeOnTheScreen();
    expect(screen.getByText("Enter a price from 0.01 to 9,999.99.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("0.0001");
    expect(screen.getByLabelText("Estimated price each")).toHaveDisplayValue("10000");
  });

  it("comes back with Undo after it is removed", async () => {
    const app = await renderList("ListDetail", [{ name: "Milk" }]);
    await pressButton(app, "Remove Milk");
    await screen.findByText("What do you need?");
    await pressButton(app, "Undo");

    expect(await screen.findByRole("button", { name: "Remove Milk" })).toBeOnTheScreen();
  });

  it("shows the verdict of its product", async () => {
    await renderList("ListDetail", [{ name: "Bread", barcode: SAMPLE_BARCODES.wheatBread }], {
      profile: { allergens: ["gluten"] },
      seed: (session) => seedProducts(session, ["wheatBread"]),
    });
    await waitForButtonText("Bread", /Contains gluten/);
  });

  it("shows a recall of its barcode", async () => {
    await renderList("ListDetail", [{ name: "Cheese", barcode: SAMPLE_BARCODES.goatCheese }], {
      seed: (session) => {
        session.services.providers.rappelConso.publishFixedRecall();
        return syncRecalls(session);
      },
    });
    await waitForButtonText("Cheese", /Recalled/);
  });
});

describe("Add to list", () => {
  it("creates a list from Product detail in one tap", async () => {
    const app = await renderApp({ seed: (session) => seedProducts(session, ["greekYogurt"]) });
    app.navigate("Product", { barcode: SAMPLE_BARCODES.greekYogurt });
    await pressButton(app, "Add to list");

    expect(await screen.findByText("Greek yogurt added to Groceries")).toBeOnTheScreen();
  });
});

describe("Home", () => {
  it("counts the items that are still to buy", async () => {
    await renderApp({
      seed: (session) =>
        createTestList(session, [
          { name: "Milk" },
          { name: "Eggs" },
          { name: "Tea", isTicked: true },
        ]),
    });
    expect(await screen.findByRole("button", { name: "2 items to buy" })).toBeOnTheScreen();
  });
});
