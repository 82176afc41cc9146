import { screen } from "@testing-library/react-native";

import { listActiveStockItems } from "@db/repositories/stockRepository";

import { renderApp } from "../helpers/renderApp";
import { addTestStockItem, getDateIn } from "../helpers/stockFixtures";

/** Opens the picker from the editor of a yogurt. */
async function openPicker() {
  const app = await renderApp({
    seed: (session) => addTestStockItem(session, { expiryDate: getDateIn(1) }),
  });
  const pressButton = async (name: RegExp) =>
    app.user.press(await screen.findByRole("button", { name }));
  await pressButton(/^Yogurt/);
  await pressButton(/More details/);
  await pressButton(/Kind of food/);

  async function saveAndGetFoodId() {
    await pressButton(/^Save$/);
    await screen.findByText("Saved: Yogurt");
    const [item] = await listActiveStockItems(app.session.database);
    return item?.foodId;
  }
  return { app, pressButton, saveAndGetFoodId };
}

describe("the food picker", () => {
  it("corrects an item's food", async () => {
    const { app, pressButton, saveAndGetFoodId } = await openPicker();
    await app.user.type(await screen.findByLabelText("Search foods"), "sky");
    await pressButton(/^Skyr/);
    expect(await saveAndGetFoodId()).toBe("skyr");
  });

  it("clears an item's food", async () => {
    const { pressButton, saveAndGetFoodId } = await openPicker();
    await pressButton(/None of these/);
    expect(await saveAndGetFoodId()).toBeNull();
  });
});
