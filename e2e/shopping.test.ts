import { openApp } from "./harness/openApp";

it("runs a trip from list to stock in French, with decimal commas", async () => {
  const app = await openApp({ language: "fr" });
  const { page } = app;
  const pressButton = (name: string | RegExp) => page.getByRole("button", { name }).last().click();
  await app.setProfile({ currency: "EUR" });

  await app.openTab("Lists");
  await pressButton("Commencer une liste");
  await page.getByLabel("Ajouter un article").click();
  // Typed with no further click, so each item proves that the field kept its focus.
  for (const line of ["1,5 kg de pommes", "yaourts x3", "beurre"]) {
    await page.keyboard.type(line);
    await page.keyboard.press("Enter");
  }
  await page.getByText("3 articles", { exact: true }).last().waitFor();

  await pressButton("Faire les courses");
  for (const [name, price] of [
    ["Pommes", "2,49"],
    ["Yaourts", "1,99"],
  ] as const) {
    await page.getByRole("checkbox", { name }).click();
    await pressButton(new RegExp(`^Saisir le prix.*${name}`));
    await page.getByLabel(/^Prix (au kilo|à l’unité)$/).fill(price);
    await pressButton("Enregistrer");
  }
  // 1.5 × 2.49 + 3 × 1.99 = 9.705, rounded half-up.
  await page.getByRole("heading", { name: /^Total 9,71\s€$/ }).waitFor();
  expect(await app.findAccessibilityViolations()).toEqual([]);

  await pressButton("Terminer");
  await page.getByLabel("Nom du magasin").fill("Marché Bleu");
  await pressButton("Terminer et ranger");
  await page.getByText("2 articles en stock · 2 prix enregistrés").waitFor();

  await app.reload();
  await app.openTab("Lists");
  await page.getByText("1 article", { exact: true }).waitFor();
  await pressButton(/^Prix/);
  await pressButton(/^Pommes/);
  await page.getByText("chez Marché Bleu").waitFor();
  expect(
    await page
      .getByText(/^2,49\s€\sle\skg$/)
      .last()
      .isVisible(),
  ).toBe(true);

  await app.openTab("Stock");
  expect(
    await page
      .getByRole("button", { name: /^Yaourts/ })
      .last()
      .innerText(),
  ).toContain("3");
});
