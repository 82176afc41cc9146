import { productRecordSchema } from "@api/validators/productRecord";

import { identifyProduct } from "./identifyProduct";

function identify(name: string, tags: string[], fields: Record<string, unknown> = {}) {
  return identifyProduct(
    productRecordSchema.parse({ lang: "en", product_name: name, categories_tags: tags, ...fields }),
  );
}

describe("identifyProduct", () => {
  it("takes the most specific food among the tags", () => {
    expect(identify("Réserve 18", ["en:dairies", "en:comte", "en:cheeses"]).foodId).toBe("comte");
  });

  it("takes a food from the name when it is more specific than the tags", () => {
    expect(identify("Mature cheddar", ["en:dairies", "en:cheeses"]).foodId).toBe("cheddar");
  });

  it("identifies a product without tags by its name", () => {
    expect(identify("Huevos camperos", [], { lang: "es" })).toEqual({
      foodId: "egg",
      category: "dairy",
      location: "fridge",
    });
  });

  it("ignores the brand inside the name", () => {
    expect(identify("Apple Lane eggs", [], { brands: "Apple Lane" }).foodId).toBe("egg");
  });

  it("reads a translated name when the main language is another one", () => {
    expect(identify("Eier", [], { lang: "de", product_name_fr: "Œufs" }).foodId).toBe("egg");
  });

  it("takes the category from the words of an untranslated tag", () => {
    expect(identify("Selección", ["es:Quesos curados"]).category).toBe("dairy");
  });

  it("keeps ultra-processed cut vegetables in the fridge", () => {
    expect(identify("Crudités et sauce", [], { lang: "fr", nova_group: 4 }).location).toBe(
      "fridge",
    );
  });

  it("puts a frozen form in the freezer", () => {
    expect(identify("Garden peas", ["en:vegetables", "en:frozen-vegetables"])).toEqual({
      foodId: "peas",
      category: "frozen",
      location: "freezer",
    });
  });

  it("ignores a lone frozen tag on a shelf-stable product", () => {
    expect(identify("Ginger thins", ["en:frozen-foods", "en:biscuits"]).location).toBe("pantry");
  });

  it("gives a canned form the canned food", () => {
    expect(identify("Plum tomatoes", ["en:canned-foods", "en:tomatoes"])).toEqual({
      foodId: "canned_tomatoes",
      category: "grocery",
      location: "pantry",
    });
  });

  it("keeps a food that is in its tagged form already", () => {
    expect(identify("Smoked salmon", ["en:smoked-fishes", "en:smoked-salmons"]).foodId).toBe(
      "smoked_salmon",
    );
  });

  it("puts a refrigerated juice in the fridge", () => {
    expect(identify("Orange juice", ["en:beverages", "en:refrigerated-foods"]).location).toBe(
      "fridge",
    );
  });

  it("gives no food to a product named after its flavour", () => {
    expect(identify("Mango", ["en:beverages"])).toMatchObject({ foodId: null, category: "drinks" });
  });

  it("gives no food to a product whose only fact is the name of a fruit", () => {
    expect(identify("Mango", []).foodId).toBeNull();
  });

  it("gives no food to a mixture of tagged foods", () => {
    expect(identify("Hiker", ["en:raisins", "en:almonds"]).foodId).toBeNull();
  });

  it("gives no plain food to an unreadable name with many ingredients", () => {
    const fields = { ingredients_text: "dates, cocoa, oats, glucose, salt" };
    expect(identify("Knabberkugeln", ["en:dates"], fields).foodId).toBeNull();
  });

  it.each([
    ["beauty", "hygiene"],
    ["petfood", "other"],
    ["product", "household"],
  ])("never takes a product of type %s for a food", (productType, category) => {
    expect(identify("Coconut milk", [], { product_type: productType })).toMatchObject({
      foodId: null,
      category,
    });
  });

  it("files a food that has no name and no tags under grocery", () => {
    expect(identify("", [])).toEqual({ foodId: null, category: "grocery", location: "pantry" });
  });
});
