import fc from "fast-check";

import { FOODS } from "@data/catalog/foods";
import { LANGUAGES, LIST_CATEGORIES, type Language } from "@data/vocabulary";

import { identifyName } from "./identifyName";

type Case = [name: string, language: Language, expected: string | null];

describe("identifyName", () => {
  it.each(LANGUAGES)("identifies every name and synonym of the catalog in %s", (language) => {
    const misidentifiedNames = FOODS.flatMap((food) =>
      [food.names[language], ...food.synonyms[language]].filter(
        (name) => identifyName(name, language).foodId !== food.id,
      ),
    );
    expect(misidentifiedNames).toEqual([]);
  });

  it.each<Case>([
    ["tomato", "en", "tomato"],
    ["STRAWBERRY", "en", "strawberry"],
    ["oeuf", "fr", "egg"],
    ["choux-fleurs", "fr", "cauliflower"],
    ["nuez", "es", "walnuts"],
    ["limon", "es", "lemon"],
  ])("ignores the number, case and accents of %s", (name, language, foodId) => {
    expect(identifyName(name, language).foodId).toBe(foodId);
  });

  it.each<Case>([
    ["6 large organic eggs", "en", "egg"],
    ["Œufs frais", "fr", "egg"],
    ["boîte de 6 œufs", "fr", "egg"],
    ["Huevos de gallinas camperas", "es", "egg"],
    ["Président camembert", "fr", "camembert"],
    ["filets de saumon", "fr", "salmon"],
    ["jambon sans nitrite", "fr", "ham"],
    ["glace parfum vanille", "fr", "ice_cream"],
  ])("looks past the descriptors in %s", (name, language, foodId) => {
    expect(identifyName(name, language).foodId).toBe(foodId);
  });

  it.each<Case>([
    ["egg pasta", "en", "pasta"],
    ["milk chocolate", "en", "milk_chocolate"],
    ["chocolate milk", "en", "flavoured_milk"],
    ["tomato soup with basil", "en", "soup"],
    ["jus d’orange", "fr", "orange_juice"],
    ["tarte aux pommes", "fr", "tart"],
    ["helado de fresa", "es", "ice_cream"],
    ["fromage comté", "fr", "comte"],
  ])("takes the head noun of %s", (name, language, foodId) => {
    expect(identifyName(name, language).foodId).toBe(foodId);
  });

  it.each<Case>([
    ["pâtes", "fr", "pasta"],
    ["pâté", "fr", "pate"],
    ["raisins", "fr", "grape"],
    ["raisins", "en", "raisins"],
  ])("tells %s in %s from its look-alike", (name, language, foodId) => {
    expect(identifyName(name, language).foodId).toBe(foodId);
  });

  it.each<Case>([
    ["canned salmon", "en", "canned_fish"],
    ["haricots verts en bocal", "fr", "canned_green_beans"],
    ["mango deshidratado", "es", "dried_fruit"],
    ["yaourt à la fraise", "fr", "flavoured_yogurt"],
    ["leftover soup", "en", "leftovers"],
    ["chicken curry", "en", "ready_meal"],
  ])("gives %s the food of its form", (name, language, foodId) => {
    expect(identifyName(name, language).foodId).toBe(foodId);
  });

  it.each<[string, Language]>([
    ["vegan cheese", "en"],
    ["cooked rice", "en"],
    ["apple schnitz", "en"],
    ["lapin à la dijonnaise", "fr"],
    ["harina de maíz", "es"],
    ["salchichas vegetales", "es"],
    ["salchichas vegetales", "es"],
  ])("gives no food to %s rather than a wrong one", (name, language) => {
    expect(identifyName(name, language).foodId).toBeNull();
  });

  it.each<Case>([
    ["turbot", "en", "meat"],
    ["chaource", "fr", "dairy"],
    ["roscón", "es", "bakery"],
    ["Chianti", "en", "drinks"],
    ["lait pour le corps", "fr", "hygiene"],
    ["paper plates", "en", "household"],
    ["water filter", "en", "household"],
    ["lime à ongles", "fr", "hygiene"],
    ["comida para conejos", "es", "other"],
    ["screwdriver", "en", "other"],
  ])("gives %s a category without a food", (name, language, category) => {
    expect(identifyName(name, language)).toMatchObject({ foodId: null, category });
  });

  it("keeps a frozen food and puts it in the freezer", () => {
    expect(identifyName("filetes de merluza congelados", "es")).toEqual({
      foodId: "hake",
      category: "frozen",
      location: "freezer",
    });
  });

  it.each<Case>([
    ["oven-ready chicken", "en", "fridge"],
    ["thé noir glacé", "fr", "pantry"],
    ["cerveza helada", "es", "pantry"],
  ])("does not read %s as frozen", (name, language, location) => {
    expect(identifyName(name, language).location).toBe(location);
  });

  it("reads the feminine of a French adjective", () => {
    expect(identifyName("pizzas surgelées", "fr").location).toBe("freezer");
  });

  it("applies a form in a complement to the complement only", () => {
    expect(identifyName("biscuits au beurre frais", "fr").location).toBe("pantry");
  });

  it("reads a name in another language than the preferred one", () => {
    expect(identifyName("tarte aux pommes", "en").foodId).toBe("tart");
  });

  it("gives any text a category", () => {
    const property = fc.property(fc.string({ unit: "grapheme" }), (text) =>
      LIST_CATEGORIES.includes(identifyName(text).category),
    );
    expect(fc.check(property, { seed: 1 }).failed).toBe(false);
  });
});
