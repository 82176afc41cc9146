import { foldText, normalizeText, splitWords } from "./normalize";

it("removes case and accents", () => {
  expect(foldText("Crème FRAÎCHE")).toBe("creme fraiche");
});

it("expands ligatures", () => {
  expect(foldText("Œufs ﬁns")).toBe("oeufs fins");
});

it("collapses and trims spaces", () => {
  expect(normalizeText("  lait \u00a0 entier\n")).toBe("lait entier");
});

it("splits words on punctuation", () => {
  expect(splitWords("Jus d’orange (100%)")).toEqual(["jus", "d", "orange", "100"]);
});
