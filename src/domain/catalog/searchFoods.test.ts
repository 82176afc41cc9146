import type { Language } from "@data/vocabulary";

import { searchFoods } from "./searchFoods";

function searchNames(text: string, language: Language, limit = 5): string[] {
  return searchFoods(text, language, limit).map(({ name }) => name);
}

describe("searchFoods", () => {
  it("ignores accents", () => {
    expect(searchNames("cre", "fr")).toContain("Crème fraîche");
  });

  it("ignores ligatures", () => {
    expect(searchNames("oeuf", "fr")[0]).toBe("Œufs");
  });

  it("finds a singular name from its plural", () => {
    expect(searchNames("yaourts", "fr")[0]).toBe("Yaourt");
  });

  it("lists an everyday food first", () => {
    expect(searchNames("m", "en")[0]).toBe("Milk");
  });

  it("lists a whole-name match before longer names", () => {
    expect(searchNames("pomme", "fr").slice(0, 2)).toEqual(["Pommes", "Pommes de terre"]);
  });

  it("matches each typed word at the start of a word", () => {
    expect(searchNames("pomme t", "fr")[0]).toBe("Pommes de terre");
  });

  it("returns the synonym that matched, with its food", () => {
    expect(searchFoods("zucch", "en", 5)).toMatchObject([
      { name: "Zucchini", food: { id: "courgette" } },
    ]);
  });

  it("lists a food once when several of its names match", () => {
    const foodIds = searchFoods("chicken", "en", 50).map(({ food }) => food.id);
    expect(foodIds).toEqual([...new Set(foodIds)]);
  });

  it("returns at most the limit", () => {
    expect(searchNames("p", "es", 3)).toHaveLength(3);
  });

  it.each(["", "  ", "%"])("returns nothing for %j", (text) => {
    expect(searchNames(text, "en")).toEqual([]);
  });
});
