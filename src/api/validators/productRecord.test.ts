import fc from "fast-check";

import { productFactsSchema } from "@domain/product/productFacts";

import { PRODUCT_FIELDS, productRecordSchema } from "./productRecord";

describe("productRecordSchema", () => {
  it("reads blank and placeholder values as absent", () => {
    const record = { product_name: " ", nutriscore_grade: "unknown", nova_group: "" };

    expect(productRecordSchema.parse(record)).toMatchObject({
      name: null,
      nutriGrade: null,
      novaGroup: null,
    });
  });

  it("coerces numbers sent as text", () => {
    const record = { nova_group: "4", product_quantity: "250", product_quantity_unit: "g" };

    expect(productRecordSchema.parse(record)).toMatchObject({
      novaGroup: 4,
      packSize: { amount: 250, unit: "g" },
    });
  });

  it.each(["a-plus", "f"])("accepts the environmental grade %s", (grade) => {
    expect(productRecordSchema.parse({ ecoscore_grade: grade }).ecoGrade).toBe(grade);
  });

  it("decodes HTML entities", () => {
    expect(productRecordSchema.parse({ product_name: "Salt &amp; pepper" }).name).toBe(
      "Salt & pepper",
    );
  });

  it("takes the type of an older record from the host of its photo", () => {
    const record = { image_url: "https://images.openbeautyfacts.org/images/products/1/front.jpg" };

    expect(productRecordSchema.parse(record).productType).toBe("beauty");
  });

  it("turns any field values into facts that can be stored and read back", () => {
    fc.assert(
      fc.property(fc.dictionary(fc.constantFrom(...PRODUCT_FIELDS), fc.jsonValue()), (record) => {
        const storedFacts = JSON.parse(JSON.stringify(productRecordSchema.parse(record)));
        expect(productFactsSchema.safeParse(storedFacts).success).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
