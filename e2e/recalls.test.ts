import { openApp } from "./harness/openApp";

it("goes from the feed through a filter to a notice, and keeps a dismissal across a reload", async () => {
  const app = await openApp();
  const { page } = app;
  await app.seed("seedRecalls");
  await app.launch();

  await page.getByRole("tab", { name: "Recalls, 1 match" }).click();
  await page.getByText("Peluche ourson").waitFor();
  await page.getByRole("radio", { name: "Food" }).click();
  await page.getByText("Peluche ourson").waitFor({ state: "hidden" });
  await page.getByRole("button", { name: /Truite fumée.*In your fridge/ }).click();
  await page.getByText("Your lot is in the notice").waitFor();
  await page.getByRole("button", { name: "Not my lot" }).click();
  await page.getByRole("button", { name: "Check again" }).waitFor();

  await app.reload();
  await app.navigate("StockCheck");
  await page.getByRole("heading", { name: "Dismissed" }).waitFor();
  expect(await page.getByRole("button", { name: "Not my lot" }).count()).toBe(0);
});

it("has no accessibility violation on the feed, a notice and the stock check", async () => {
  const app = await openApp();
  await app.setProfile({ allergens: ["gluten"] });
  await app.seed("seedRecallMatches");

  await app.openTab("Recalls");
  const violations = await app.findAccessibilityViolations();
  await app.page.getByRole("button", { name: /Truite fumée/ }).click();
  violations.push(...(await app.findAccessibilityViolations()));
  await app.navigate("StockCheck");
  violations.push(...(await app.findAccessibilityViolations()));
  expect(violations).toEqual([]);
});
