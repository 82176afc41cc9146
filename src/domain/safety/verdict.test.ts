import type { Diet, ProfileAllergenId } from "@data/vocabulary";
import { analyzeRecord } from "@test/helpers/safetyFixtures";

import { getSafetyVerdict } from "./verdict";

type Rules = { allergens?: ProfileAllergenId[]; diet?: Diet };

function judgeText(text: string, { allergens = [], diet = "none" }: Rules, fields = {}) {
  return getSafetyVerdict(analyzeRecord({ ingredients_text: text, ...fields }), {
    allergens,
    diet,
  });
}

describe("allergens", () => {
  it.each([
    ["Wheat flour, water", "conflict"],
    ["Rice. May contain wheat.", "caution"],
    ["Oat flakes", "caution"],
    ["Rice, milk", "no_conflict"],
    ["", "unverified"],
  ])("judges %j as %s for gluten", (text, expectedStatus) => {
    expect(judgeText(text, { allergens: ["gluten"] }).status).toBe(expectedStatus);
  });

  it("is pending until the lookup has finished", () => {
    expect(getSafetyVerdict("pending", { allergens: ["milk"], diet: "none" }).status).toBe(
      "pending",
    );
  });

  it("is unverified without product data", () => {
    expect(getSafetyVerdict(null, { allergens: ["milk"], diet: "none" }).status).toBe("unverified");
  });

  it("reports a tagged conflict even without ingredients", () => {
    const verdict = judgeText("", { allergens: ["milk"] }, { allergens_tags: ["en:milk"] });
    expect(verdict.status).toBe("conflict");
  });

  it("lists conflicts before cautions", () => {
    const { reasons } = judgeText("Oats, milk", { allergens: ["gluten", "milk"] });
    expect(reasons.map(({ substance }) => substance)).toEqual(["milk", "gluten"]);
  });

  it("flags milk for lactose", () => {
    expect(judgeText("Milk", { allergens: ["lactose"] }).status).toBe("conflict");
  });

  it.each([
    ["lactose", "caution"],
    ["milk", "conflict"],
  ] as const)("judges lactose-free milk for %s as %s", (allergenId, expectedStatus) => {
    const verdict = judgeText(
      "Milk",
      { allergens: [allergenId] },
      { labels_tags: ["en:no-lactose"] },
    );
    expect(verdict.status).toBe(expectedStatus);
  });

  it("keeps a gluten conflict beside a gluten-free label, and mentions the label", () => {
    const fields = { allergens_tags: ["en:gluten"], labels_tags: ["en:no-gluten"] };
    expect(judgeText("Rice", { allergens: ["gluten"] }, fields).reasons).toMatchObject([
      { severity: "conflict", label: "gluten_free" },
    ]);
  });
});

describe("diets", () => {
  it.each([
    ["vegetarian", "Chicken", "conflict"],
    ["vegetarian", "Prawns", "conflict"],
    ["vegetarian", "Gelatine", "conflict"],
    ["vegetarian", "Carmine", "conflict"],
    ["vegetarian", "Milk, rennet", "caution"],
    ["vegetarian", "Milk, eggs, honey", "no_conflict"],
    ["vegan", "Milk", "conflict"],
    ["vegan", "Eggs", "conflict"],
    ["vegan", "Honey", "conflict"],
    ["vegan", "Rice. May contain milk.", "caution"],
    ["vegan", "Coconut milk", "no_conflict"],
    ["pork_free", "Lard", "conflict"],
    ["pork_free", "Pork gelatine", "conflict"],
    ["pork_free", "Gelatine", "caution"],
    ["pork_free", "Meat, salt", "caution"],
    ["pork_free", "Beef, wine", "no_conflict"],
    ["halal", "Ham", "conflict"],
    ["halal", "White wine", "conflict"],
    ["kosher", "Ham", "conflict"],
    ["kosher", "Rum", "conflict"],
  ] as const)("for %s, judges %j as %s", (diet, text, expectedStatus) => {
    expect(judgeText(text, { diet }).status).toBe(expectedStatus);
  });

  it("cautions a kosher diet about shellfish", () => {
    expect(judgeText("Prawns", { diet: "kosher" }).reasons).toMatchObject([
      { substance: "crustaceans", severity: "caution" },
    ]);
  });

  it.each([
    ["en:non-vegan", "conflict"],
    ["en:maybe-vegan", "caution"],
    ["en:vegan-status-unknown", "no_conflict"],
  ])("judges a text that was read, with the status %s, as %s", (tag, expectedStatus) => {
    const verdict = judgeText("Sugar", { diet: "vegan" }, { ingredients_analysis_tags: [tag] });
    expect(verdict.status).toBe(expectedStatus);
  });

  it("cautions when neither the provider nor the text decides the diet", () => {
    const fields = {
      lang: "fi",
      ingredients_tags: ["en:water", "en:sugar", "fi:liivate"],
      ingredients_analysis_tags: ["en:vegan-status-unknown"],
    };
    expect(judgeText("Vesi, sokeri, liivate", { diet: "vegan" }, fields).status).toBe("caution");
  });

  it("drops the provider's status beside the ingredient that explains it", () => {
    const fields = { ingredients_analysis_tags: ["en:non-vegan", "en:non-vegetarian"] };
    expect(judgeText("Beef", { diet: "vegan" }, fields).reasons).toHaveLength(1);
  });

  it("lets a label settle a caution", () => {
    const fields = { labels_tags: ["en:vegetarian"] };
    expect(judgeText("Milk, rennet", { diet: "vegetarian" }, fields).status).toBe("no_conflict");
  });

  it("never lets a label override a conflict", () => {
    expect(judgeText("Ham", { diet: "halal" }, { labels_tags: ["en:halal"] }).status).toBe(
      "conflict",
    );
  });

  it.each(["halal", "kosher"] as const)("is not green for %s without a label", (diet) => {
    expect(judgeText("Rice", { diet })).toMatchObject({
      status: "caution",
      unverifiedCertification: diet,
    });
  });

  it.each(["halal", "kosher"] as const)("is green for %s with its label", (diet) => {
    expect(judgeText("Rice", { diet }, { labels_tags: [`en:${diet}`] }).status).toBe("no_conflict");
  });
});
