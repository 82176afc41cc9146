import {
  createQuantityFieldSchema,
  nameFieldSchema,
  optionalPriceFieldSchema,
  priceFieldSchema,
} from "./fieldSchemas";

const getErrorCode = (schema, text) => schema.safeParse(text).error?.issues[0].message;

describe("price", () => {
  it.each([
    ["1,99", 199],
    ["1.99", 199],
    [" 1,99 € ", 199],
    ["€1.99", 199],
    ["1.99 EUR", 199],
    ["2€50", 250],
    ["1’99 €", 199],
    [",5", 50],
    ["1 234,50", 123_450],
    ["1\u202f234,50", 123_450],
    ["1,234.50", 123_450],
    ["1.234,50", 123_450],
    ["9999.99", 999_999],
  ])("reads %j as %i cents", (text, expectedCents) => {
    expect(priceFieldSchema.parse(text)).toBe(expectedCents);
  });

  it.each([
    ["", "priceRequired"],
    ["1,234", "priceAmbiguous"],
    ["1.234", "priceAmbiguous"],
    ["0", "priceRange"],
    ["-1", "priceRange"],
    ["10000", "priceRange"],
    ["0,125", "pricePrecision"],
    ["abc", "numberMalformed"],
    ["1 99", "numberMalformed"],
    ["99 cts", "numberMalformed"],
    ["1e3", "numberMalformed"],
  ])("rejects %j with %s", (text, expectedCode) => {
    expect(getErrorCode(priceFieldSchema, text)).toBe(expectedCode);
  });

  it("reads a blank optional price as null", () => {
    expect(optionalPriceFieldSchema.parse("  ")).toBeNull();
  });
});

describe("quantity", () => {
  it.each([
    ["en", "1,5", "1.5"],
    ["fr", "1.5", "1.5"],
    ["en", "1.250", "1.25"],
    ["fr", "1,250", "1.25"],
    ["en", "0,250", "0.25"],
    ["es", "1 000", "1000"],
  ])("in %s reads %j as %s", (language, text, expectedQuantity) => {
    expect(createQuantityFieldSchema(language).parse(text)).toBe(expectedQuantity);
  });

  it.each([
    ["en", "1,250", "quantityAmbiguous"],
    ["es", "1.250", "quantityAmbiguous"],
    ["en", "0", "quantityRange"],
    ["en", "10000", "quantityRange"],
    ["en", "1.2345", "quantityPrecision"],
  ])("in %s rejects %j with %s", (language, text, expectedCode) => {
    expect(getErrorCode(createQuantityFieldSchema(language), text)).toBe(expectedCode);
  });
});

describe("name", () => {
  it("rejects spaces alone", () => {
    expect(getErrorCode(nameFieldSchema, "   ")).toBe("nameRequired");
  });

  it("rejects more than 200 characters", () => {
    expect(getErrorCode(nameFieldSchema, "a".repeat(201))).toBe("textTooLong");
  });
});
