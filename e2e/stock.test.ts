import { openApp } from "./harness/openApp";

const SWIPE_DISTANCE = 200;

async function openStock() {
  const app = await openApp();
  await app.seed("seedProducts");
  await app.seed("seedStock");
  await app.openTab("Stock");
  await app.waitForIdle();
  const row = app.page.getByRole("button", { name: /^Baby spinach 150 g/ });
  return { ...app, row };
}

it("consumes an item with one swipe to the right", async () => {
  const { page, row, swipe } = await openStock();

  await swipe(row, SWIPE_DISTANCE);

  await page.getByText("Used: Baby spinach").waitFor();
  await row.waitFor({ state: "detached" });
  expect(await page.getByRole("dialog").count()).toBe(0);
});

it("discards an item with one swipe to the left", async () => {
  const { page, row, swipe } = await openStock();

  await swipe(row, -SWIPE_DISTANCE);

  await page.getByText("Thrown away: Baby spinach").waitFor();
  await row.waitFor({ state: "detached" });
  expect(await page.getByRole("dialog").count()).toBe(0);
});

it("puts a swiped row back in its position on Undo", async () => {
  const { page, row, swipe, waitForIdle } = await openStock();
  const initialBox = await row.boundingBox();
  await swipe(row, SWIPE_DISTANCE);
  await row.waitFor({ state: "detached" });

  await page.getByRole("button", { name: "Undo" }).click();

  await waitForIdle();
  expect(await row.boundingBox()).toEqual(initialBox);
});
