import { openApp, openInteractivePreview } from "./harness/openApp";

it("shows the app in a phone frame beside the dev menu on a wide window", async () => {
  const page = await openInteractivePreview({ viewport: { width: 1280, height: 960 } });

  await page.getByRole("heading", { name: "Dev menu" }).waitFor();

  expect(await page.locator("iframe").boundingBox()).toMatchObject({ width: 390 });
});

it("opens the dev menu from its tab on a narrow window", async () => {
  const page = await openInteractivePreview();

  await page.getByRole("button", { name: "Open the dev menu" }).click();

  expect(await page.getByRole("button", { name: "Load a kitchen" }).isVisible()).toBe(true);
});

it("has no accessibility violation on the tabs of the sample kitchen", async () => {
  const app = await openApp();
  await app.seed();

  const violations: string[] = [];
  for (const tab of ["Home", "Stock", "Recipes", "Lists", "Recalls"] as const) {
    await app.openTab(tab);
    violations.push(...(await app.findAccessibilityViolations()));
  }

  expect(violations).toEqual([]);
});
