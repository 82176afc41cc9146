import { findAllergensInText } from "./findAllergensInText";

it("finds the allergens that a recall reason names", () => {
  expect(findAllergensInText("Présence d’arachides et de LAIT non déclarés")).toEqual([
    "peanuts",
    "milk",
  ]);
});

it("counts an allergen that the reason negates", () => {
  expect(findAllergensInText("Mention « sans gluten » erronée")).toEqual(["gluten"]);
});

it("skips look-alikes", () => {
  expect(findAllergensInText("Morceaux de verre dans le lait de coco")).toEqual([]);
});
