import type { Language } from "@data/vocabulary";
import type { DietaryProfile } from "@domain/profile/profile";
import { getSafetyVerdict } from "@domain/safety/verdict";
import { getFormatters } from "@i18n/formatters";
import { i18n } from "@i18n/i18n";
import { analyzeRecord } from "@test/helpers/safetyFixtures";

import { describeVerdict } from "./describeVerdict";

function getLines(
  record: Record<string, unknown>,
  rules: Partial<DietaryProfile>,
  language: Language = "en",
): string[] {
  const verdict = getSafetyVerdict(analyzeRecord(record), {
    allergens: [],
    diet: "none",
    ...rules,
  });
  const { formatList } = getFormatters(language, "EUR");
  return describeVerdict(verdict, { t: i18n.getFixedT(language), language, formatList }).flatMap(
    ({ title, details }) => [title, ...details],
  );
}

it("names each rule with its words", () => {
  const record = { ingredients_text: "Wheat flour, butter, honey" };
  expect(getLines(record, { allergens: ["gluten"], diet: "vegan" })).toEqual([
    "Contains gluten",
    "Found in: wheat flour",
    "Not vegan",
    "Found in: butter, honey",
  ]);
});

it("quotes the translation that the shopper reads", () => {
  const record = { ingredients_text: "Eggs", ingredients_text_es: "Huevos" };
  expect(getLines(record, { allergens: ["eggs"] }, "es")).toEqual([
    "Contiene huevo",
    "Aparece en: huevos",
  ]);
});

it("names the provider when only a tag has the allergen", () => {
  const record = { ingredients_text: "Sugar", allergens_tags: ["en:milk"] };
  expect(getLines(record, { allergens: ["milk"] })).toContain(
    "Listed for this product on Open Food Facts",
  );
});

it("puts several traces in one statement", () => {
  const record = { ingredients_text: "Rice. May contain sesame, peanuts." };
  expect(getLines(record, { allergens: ["sesame", "peanuts"] })).toEqual([
    "May contain sesame and peanuts",
    "Possible traces: sesame, peanuts",
  ]);
});

it("explains a caution about an unstated origin", () => {
  expect(getLines({ ingredients_text: "Sugar, gelatine" }, { diet: "pork_free" })).toEqual([
    "May contain pork",
    "Origin not stated: gelatine",
  ]);
});

it("explains the provider's maybe status", () => {
  const record = { ingredients_text: "Sugar", ingredients_analysis_tags: ["en:maybe-vegan"] };
  expect(getLines(record, { diet: "vegan" })).toEqual([
    "May not be vegan",
    "May contain animal ingredients",
  ]);
});

it("mentions a gluten-free label beside a gluten conflict", () => {
  const record = { ingredients_text: "Wheat starch", labels_tags: ["en:no-gluten"] };
  expect(getLines(record, { allergens: ["gluten"] })).toContain(
    "The product is also labelled gluten-free. Check the pack.",
  );
});

it("says that lactose-free dairy is still milk", () => {
  const record = { ingredients_text: "Milk, lactase", labels_tags: ["en:no-lactose"] };
  expect(getLines(record, { allergens: ["lactose"] })[0]).toBe("Milk, labelled lactose-free");
});

it("adds that nothing was verified to a caution from the name", () => {
  expect(getLines({ product_name: "Walnut bites" }, { allergens: ["tree_nuts"] })).toEqual([
    "May contain tree nuts",
    "Its name mentions: walnut",
    "Cannot verify",
    "There is no ingredient list for this product. Check the pack.",
  ]);
});

it("says that a certification is not verified", () => {
  expect(getLines({ ingredients_text: "Rice" }, { diet: "kosher" })[0]).toBe(
    "Certification not verified",
  );
});
