import type { DietaryProfile } from "@domain/profile/profile";

import { SAMPLE_BARCODES, type SampleProductId } from "../../dev/providers/sampleProducts";
import type { PreviewApp } from "../harness/PreviewApp";
import type { Scenarios } from "../harness/Scenario";

const VERDICT_STATES: [string, SampleProductId, Partial<DietaryProfile>][] = [
  ["conflict", "wheatBread", { allergens: ["gluten"] }],
  ["several rules", "longName", { allergens: ["gluten", "tree_nuts", "celery"], diet: "vegan" }],
  ["traces", "darkChocolate", { allergens: ["milk", "tree_nuts"] }],
  ["oats", "ean8Oats", { allergens: ["gluten"] }],
  ["lactose-free label", "lactoseFreeMilk", { allergens: ["lactose"] }],
  ["unstated origin and certification", "fruitGums", { diet: "halal" }],
  ["certification not verified", "choppedTomatoes", { diet: "kosher" }],
  ["cosmetic", "almondBodyLotion", { allergens: ["tree_nuts"] }],
  ["caution from the name", "noIngredients", { allergens: ["tree_nuts"] }],
  ["cannot verify", "otherLanguage", { allergens: ["milk"] }],
  ["no conflict", "basmatiRice", { allergens: ["gluten"], diet: "kosher" }],
  ["empty profile", "wheatBread", {}],
];

const GLUTEN_FREE_RECORD = {
  code: "3990001000901",
  lang: "en",
  product_name: "Seeded crispbread",
  brands: "Moulin Clair",
  ingredients_text: "Wheat starch, rice flour, linseed, salt.",
  labels_tags: ["en:no-gluten"],
};

async function openProduct(app: PreviewApp, barcode: string, rules: Partial<DietaryProfile>) {
  await app.openTab("Home");
  await app.setProfile({ allergens: [], diet: "none", ...rules });
  await app.navigate("Product", { barcode });
}

export const scenarios: Scenarios = {
  async verdicts(app, capture) {
    await app.seed("seedProducts");
    for (const [state, productId, rules] of VERDICT_STATES) {
      await openProduct(app, SAMPLE_BARCODES[productId], rules);
      await capture(state);
    }
  },

  async "gluten-free label"(app, capture) {
    await app.evaluate(
      ({ services }, record) => services.providers.openFoodFacts.addProducts([record]),
      GLUTEN_FREE_RECORD,
    );
    await openProduct(app, GLUTEN_FREE_RECORD.code, { allergens: ["gluten"] });
    await app.page.getByText(app.t("safety.labels.gluten_free")).waitFor();
    await capture("conflict beside the label");
  },

  async pending(app, capture) {
    await app.setDevSettings({ isOffline: true });
    await openProduct(app, SAMPLE_BARCODES.basmatiRice, { allergens: ["gluten"] });
    await app.page.getByRole("textbox", { name: app.t("common.fields.name") }).fill("Basmati");
    await app.page.getByRole("button", { name: app.t("product.actions.saveManual") }).click();
    await app.page.getByText(app.t("safety.pending.title")).waitFor();
    await capture("not checked yet");
  },

  async profile(app, capture) {
    await app.setProfile({ allergens: ["gluten"], diet: "halal" });
    await app.navigate("Settings", { screen: "DietarySettings" });
    await app.page.getByRole("checkbox", { name: app.t("safety.allergens.tree_nuts") }).click();
    await capture("question about peanuts");
  },
};
