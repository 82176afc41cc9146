import { completeFirstRun } from "./harness/firstRun";
import { openApp, openInteractivePreview } from "./harness/openApp";

const WIDE_VIEWPORT = { width: 1280, height: 960 };

it("shows the app in a phone frame beside the dev menu on a wide window", async () => {
  const page = await openInteractivePreview({ viewport: WIDE_VIEWPORT });

  await page.getByRole("heading", { name: "Dev menu" }).waitFor();

  expect(await page.locator("iframe").boundingBox()).toMatchObject({ width: 390 });
});

it("opens the dev menu from its tab on a narrow window", async () => {
  const page = await openInteractivePreview();

  await page.getByRole("button", { name: "Open the dev menu" }).click();

  expect(await page.getByRole("button", { name: "Load a kitchen" }).isVisible()).toBe(true);
});

it("opens a sample product from the dev menu beside the frame", async () => {
  const page = await openInteractivePreview({ viewport: WIDE_VIEWPORT });
  const phone = page.frameLocator("iframe");
  await completeFirstRun(phone);

  await page.getByRole("button", { name: "Dark chocolate" }).click();

  expect(await phone.getByRole("heading", { name: /chocolate/i }).innerText()).toMatch(/Dark/);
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
