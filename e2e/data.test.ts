import { readFileSync } from "node:fs";

import { openApp } from "./harness/openApp";

it("gets the kitchen back from a backup after an erase", async () => {
  const app = await openApp();
  const { page } = app;
  await app.seed();
  await app.navigate("Settings", { screen: "DataSettings" });

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Make a backup" }).click();
  const buffer = readFileSync(await (await download).path());

  await page.getByRole("button", { name: "Erase all data" }).click();
  await page.getByLabel("Type ERASE to confirm").fill("erase");
  await page.getByRole("button", { name: "Erase everything" }).click();
  await page.getByText("Welcome to Cellier").waitFor();

  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Restore a backup" }).click();
  await (await fileChooser).setFiles({ name: "backup.jsonl", mimeType: "text/plain", buffer });
  await page.getByRole("button", { name: "Restore", exact: true }).click();

  expect(await page.getByRole("button", { name: /^Baby spinach/ }).innerText()).toContain("Today");
});
