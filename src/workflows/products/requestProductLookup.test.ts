import { findProductPhoto } from "@db/repositories/productPhotoRepository";
import { getOrCreateProduct } from "@db/repositories/productRepository";
import { updateProfile } from "@db/repositories/profileRepository";
import type { ProductCorrection } from "@domain/product/product";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { SAMPLE_BARCODES, SAMPLE_RECORDS, UNKNOWN_BARCODE } from "@test/helpers/sampleData";

import { correctProduct } from "./correctProduct";
import { requestProductLookup } from "./requestProductLookup";

const DAY_MS = 86_400_000;
const { darkChocolate, noName, wheatBread } = SAMPLE_BARCODES;
const GLUTEN_FINDING = expect.objectContaining({ substance: "gluten" });

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

const getProduct = (barcode: string) => getOrCreateProduct(session.database, barcode);

async function lookUp(barcode: string) {
  await requestProductLookup(session, barcode);
  await session.services.clock.advance(0);
  return getProduct(barcode);
}

function correct(barcode: string, correction: ProductCorrection) {
  return session.database.runInTransaction((transaction) =>
    correctProduct(transaction, barcode, correction),
  );
}

function changeBreadAtProvider(changes: object) {
  session.services.providers.openFoodFacts.addProducts([
    { ...SAMPLE_RECORDS.wheatBread, ...changes },
  ]);
}

describe("the product cache", () => {
  it("names a product in the profile's language", async () => {
    await lookUp(wheatBread);
    await updateProfile(session.database, { language: "fr" });

    expect(await getProduct(wheatBread)).toMatchObject({ name: "Pain de mie complet" });
  });

  it("keeps a product that has no name", async () => {
    expect(await lookUp(noName)).toMatchObject({ lookupStatus: "found", name: null });
  });

  it("makes no request for 7 days", async () => {
    await lookUp(wheatBread);
    await session.services.clock.advance(7 * DAY_MS - 1);
    await lookUp(wheatBread);

    expect(session.services.http.requests).toHaveLength(1);
  });

  it("refreshes a product after 7 days", async () => {
    await lookUp(wheatBread);
    changeBreadAtProvider({ nutriscore_grade: "d" });
    await session.services.clock.advance(7 * DAY_MS);

    expect((await lookUp(wheatBread)).facts?.nutriGrade).toBe("d");
  });

  it("does not wait for the refresh", async () => {
    await lookUp(wheatBread);
    await session.services.clock.advance(7 * DAY_MS);
    session.services.http.holdRequests();

    expect(await lookUp(wheatBread)).toMatchObject({ lookupStatus: "found" });
  });

  it("keeps the allergens of a product that the provider has deleted", async () => {
    await lookUp(wheatBread);
    session.services.providers.openFoodFacts.removeProduct(wheatBread);
    await session.services.clock.advance(7 * DAY_MS);

    expect((await lookUp(wheatBread)).analysis).toMatchObject({
      findings: expect.arrayContaining([GLUTEN_FINDING]),
    });
  });

  it("reads an analysis from another analyzer version as pending", async () => {
    await lookUp(wheatBread);
    await session.database.run("UPDATE product_analyses SET analyzer_version = 0, analysis = '{}'");

    expect((await getProduct(wheatBread)).analysis).toBe("pending");
  });

  it("redoes an outdated analysis offline when the product is opened", async () => {
    const { analysis } = await lookUp(wheatBread);
    await session.database.run("UPDATE product_analyses SET analyzer_version = 0, analysis = '{}'");
    session.services.network.setOnline(false);

    expect((await lookUp(wheatBread)).analysis).toEqual(analysis);
  });
});

describe("a photo", () => {
  it("is stored with its product", async () => {
    await lookUp(darkChocolate);

    expect(await findProductPhoto(session.database, darkChocolate)).toMatch(/^data:image\/png/);
  });

  it("is downloaded at the next scan if the first download failed", async () => {
    session.services.http.intercept("networkError", { urlPart: "images.", count: 1 });
    await lookUp(darkChocolate);
    expect(await findProductPhoto(session.database, darkChocolate)).toBeNull();

    await lookUp(darkChocolate);

    expect(await findProductPhoto(session.database, darkChocolate)).not.toBeNull();
  });
});

describe("a correction", () => {
  it("survives a refresh, while the other fields follow the provider", async () => {
    await lookUp(wheatBread);
    await correct(wheatBread, { name: "Toast bread", category: "frozen" });
    changeBreadAtProvider({ product_name: "New recipe", brands: "Moulin Neuf" });
    await session.services.clock.advance(7 * DAY_MS);

    expect(await lookUp(wheatBread)).toMatchObject({
      name: "Toast bread",
      category: "frozen",
      brand: "Moulin Neuf",
    });
  });

  it("adds to an earlier correction", async () => {
    await lookUp(wheatBread);
    await correct(wheatBread, { name: "Toast bread" });
    await correct(wheatBread, { brand: null });

    expect(await getProduct(wheatBread)).toMatchObject({ name: "Toast bread", brand: null });
  });

  it("removes no allergen", async () => {
    const { analysis } = await lookUp(wheatBread);
    await correct(wheatBread, { name: "Gluten-free rice", category: "household", foodId: null });

    expect((await getProduct(wheatBread)).analysis).toEqual(analysis);
  });

  it("gets the provider's allergens when a manual product is found later", async () => {
    await correct(wheatBread, { name: "Lunch" });

    expect(await lookUp(wheatBread)).toMatchObject({
      name: "Lunch",
      analysis: { findings: expect.arrayContaining([GLUTEN_FINDING]) },
    });
  });

  it("leaves an unknown product unverified", async () => {
    await lookUp(UNKNOWN_BARCODE);
    await correct(UNKNOWN_BARCODE, { name: "Lunch" });

    expect((await getProduct(UNKNOWN_BARCODE)).analysis).toMatchObject({
      dataGap: "no_ingredients",
    });
  });

  it("identifies the food of a manual product from its name", async () => {
    await correct(UNKNOWN_BARCODE, { name: "Butter" });

    expect(await getProduct(UNKNOWN_BARCODE)).toMatchObject({
      foodId: "butter",
      category: "dairy",
    });
  });
});
