import { analyzeRecord } from "@test/helpers/safetyFixtures";

import { highlightIngredients } from "./highlightIngredients";
import { getSafetyVerdict } from "./verdict";

function highlightForGluten(text: string) {
  const analysis = analyzeRecord({ ingredients_text: text });
  const { reasons } = getSafetyVerdict(analysis, { allergens: ["gluten"], diet: "none" });
  return highlightIngredients(text, analysis, reasons);
}

it("tells avoided words from other allergens", () => {
  expect(highlightForGluten("Wheat flour, soy, salt")).toEqual([
    { text: "Wheat flour", highlight: "conflict" },
    { text: ", ", highlight: null },
    { text: "soy", highlight: "allergen" },
    { text: ", salt", highlight: null },
  ]);
});

it("marks a trace as a caution", () => {
  expect(highlightForGluten("Rice. May contain rye")).toContainEqual({
    text: "rye",
    highlight: "caution",
  });
});

it("leaves a negated word plain", () => {
  expect(highlightForGluten("Rice, gluten-free")).toEqual([
    { text: "Rice, gluten-free", highlight: null },
  ]);
});

it("removes the provider's markup", () => {
  const segments = highlightForGluten("_fromage_frais_,\nfarine d’_orge_");
  expect(segments.map(({ text }) => text).join("")).toBe("fromage frais, farine d’orge");
});
