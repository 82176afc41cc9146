import type { FrameLocator, Page } from "playwright-core";

export async function completeFirstRun(page: Page | FrameLocator): Promise<void> {
  await page.getByRole("button", { name: "Get started" }).click();
  await page.getByRole("radio", { name: /^Refuse/ }).click();
  await page.getByRole("button", { name: "Skip for now" }).click();
  await page.getByRole("tab", { name: "Home" }).waitFor();
}
