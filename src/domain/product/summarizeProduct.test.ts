import { summarizeProduct, type ProductSources } from "./summarizeProduct";
import type { ProductAnalysis } from "../safety/productAnalysis";

const NO_INGREDIENTS: ProductAnalysis = { findings: [], labels: [], dataGap: "no_ingredients" };
const TREE_NUTS_IN_NAME = { findings: [{ substance: "tree_nuts", evidence: "name" }] };

function summarize(sources: Partial<ProductSources>) {
  return summarizeProduct({
    barcode: "3990001000017",
    lookupStatus: "found",
    name: null,
    brand: null,
    packSize: null,
    identification: null,
    analysis: null,
    correction: {},
    ...sources,
  });
}

describe("summarizeProduct", () => {
  it("has no analysis for an unknown product without a name", () => {
    expect(summarize({ lookupStatus: "not_found" }).analysis).toBeNull();
  });

  it("is pending while the lookup of a manual product has no answer", () => {
    const { analysis } = summarize({ lookupStatus: "pending", correction: { name: "Lunch" } });

    expect(analysis).toBe("pending");
  });

  it("reports an allergen in the user's name without waiting for the lookup", () => {
    const { analysis } = summarize({ lookupStatus: "pending", correction: { name: "Almonds" } });

    expect(analysis).toMatchObject(TREE_NUTS_IN_NAME);
  });

  it("reports an allergen in the user's name for a product without ingredients", () => {
    const { analysis } = summarize({ analysis: NO_INGREDIENTS, correction: { name: "Almonds" } });

    expect(analysis).toMatchObject(TREE_NUTS_IN_NAME);
  });

  it("drops the provider's location once the user changes the category", () => {
    const { location } = summarize({
      name: "Peas",
      identification: { foodId: null, category: "frozen", location: "freezer" },
      correction: { category: "grocery" },
    });

    expect(location).toBeNull();
  });
});
