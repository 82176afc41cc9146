import { FOODS, type Food } from "@data/catalog/foods";
import { LANGUAGES } from "@data/vocabulary";

import { getFood, getFoodLineage, getShelfLifeDays, isEdible, isFoodId } from "./food";

function findFoodIds(predicate: (food: Food) => boolean): string[] {
  return FOODS.filter(predicate).map(({ id }) => id);
}

describe("the catalog", () => {
  it("holds at least 600 entries", () => {
    expect(FOODS.length).toBeGreaterThanOrEqual(600);
  });

  it.each(LANGUAGES)("has distinct display names in %s", (language) => {
    expect(new Set(FOODS.map(({ names }) => names[language])).size).toBe(FOODS.length);
  });

  it("gives each provider tag to one food", () => {
    const tags = FOODS.flatMap(({ categoryTags }) => categoryTags);
    expect(tags.filter((tag, index) => tags.indexOf(tag) !== index)).toEqual([]);
  });

  it("gives every use-by food a sealed life of three weeks at most", () => {
    const exceedsLimit = ({ shelfLife }: Food) => (shelfLife.sealedDays ?? Infinity) > 21;
    expect(findFoodIds((food) => food.dateType === "use_by" && exceedsLimit(food))).toEqual([]);
  });

  it("never keeps an opened food longer than a sealed one", () => {
    expect(
      findFoodIds(({ shelfLife }) => (shelfLife.openedDays ?? 0) > (shelfLife.sealedDays ?? 0)),
    ).toEqual([]);
  });

  it("gives every meat and fish an allergen or a diet flag", () => {
    const isUnflagged = (food: Food) => food.allergenIds.length + food.dietFlags.length === 0;
    expect(findFoodIds((food) => food.category === "meat" && isUnflagged(food))).toEqual([]);
  });

  it("gives no date to toiletries and household goods", () => {
    const isDated = (food: Food) => food.category !== "other" && food.shelfLife.sealedDays !== null;
    expect(findFoodIds((food) => !isEdible(food) && isDated(food))).toEqual([]);
  });

  it("treats only water, salt, pepper and cooking oil as staples", () => {
    expect(findFoodIds(({ isStaple }) => isStaple).sort()).toEqual([
      "black_pepper",
      "olive_oil",
      "salt",
      "vegetable_oil",
      "water",
    ]);
  });
});

describe("getFoodLineage", () => {
  it("lists a food, then its generic foods", () => {
    expect(getFoodLineage("comte")).toEqual(["comte", "hard_cheese", "cheese"]);
  });
});

describe("isFoodId", () => {
  it("rejects a property of Object.prototype", () => {
    expect(isFoodId("constructor")).toBe(false);
  });
});

describe("getShelfLifeDays", () => {
  it("gives the frozen life in the freezer", () => {
    expect(getShelfLifeDays(getFood("salmon"), "freezer")).toBe(60);
  });

  it("gives a frozen food one day in the fridge", () => {
    expect(getShelfLifeDays(getFood("fish_fingers"), "fridge")).toBe(1);
  });

  it("gives no estimate for use-by food in the pantry", () => {
    expect(getShelfLifeDays(getFood("chicken"), "pantry")).toBeNull();
  });

  it("gives eggs their sealed life in the pantry", () => {
    expect(getShelfLifeDays(getFood("egg"), "pantry")).toBe(21);
  });
});
