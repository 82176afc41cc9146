import type { Page } from "playwright-core";

import { completeFirstRun } from "./harness/firstRun";
import { openApp, openInteractivePreview } from "./harness/openApp";
import { SAMPLE_BARCODES } from "../dev/providers/sampleProducts";

async function addShownProductToStock(page: Page) {
  await page.getByRole("button", { name: "Add to stock" }).click();
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("button", { name: "Add to stock" }).click();
  await sheet.waitFor({ state: "detached" });
}

async function readFridgeRow(page: Page, name: RegExp) {
  await page.getByRole("tab", { name: "Stock" }).click();
  return page.getByRole("button", { name }).first().innerText();
}

it("stocks a product decoded from the camera, and still has it after a reload", async () => {
  const { page, launch, reload } = await openApp({
    isFirstRun: true,
    cameraBarcode: { digits: SAMPLE_BARCODES.greekYogurt, symbology: "ean13" },
  });
  await launch();
  await completeFirstRun(page);

  await page.getByRole("button", { name: /^Scan/ }).click();
  await addShownProductToStock(page);
  await reload();

  expect(await readFridgeRow(page, /Greek yogurt/)).toContain("Greek yogurt");
});

it("stocks a product from a sample label when the computer has no camera", async () => {
  const page = await openInteractivePreview();
  await completeFirstRun(page);

  await page.getByRole("button", { name: /^Scan/ }).click();
  await page.getByRole("button", { name: "Tap to scan: Greek yogurt" }).click();
  await addShownProductToStock(page);
  await page.reload();

  expect(await readFridgeRow(page, /Greek yogurt/)).toContain("Greek yogurt");
});

it.each([
  { symbology: "ean8", digits: "39900012", expectedBarcode: "39900012" },
  { symbology: "upca", digits: "039900010017", expectedBarcode: "0039900010017" },
  { symbology: "upce", digits: "03990119", expectedBarcode: "0039100009019" },
] as const)("decodes $symbology from the camera", async ({ expectedBarcode, ...cameraBarcode }) => {
  const app = await openApp({ cameraBarcode });

  await app.navigate("Scanner");
  await app.page.waitForFunction(
    () => window.cellier.navigationRef.getCurrentRoute()?.name === "Product",
  );

  const route = await app.evaluate(({ navigationRef }) => navigationRef.getCurrentRoute());
  expect(route?.params).toEqual({ barcode: expectedBarcode });
});
