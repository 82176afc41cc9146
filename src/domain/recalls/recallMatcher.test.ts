import {
  buildLotBlock,
  OTHER_BARCODE,
  parseRecall,
  RECALLED_BARCODE,
} from "@test/helpers/recallFixtures";

import { buildKeyedRecall, buildKeyedSubject } from "./recallCriteria";
import type { RecallSubject } from "./recallMatch";
import { matchSubjects, selectConcernedLots } from "./recallMatcher";
import { normalizeBarcode } from "../barcode/barcode";

type RecallFields = { title?: string; brand?: string; code?: string; description?: string };

function findMatchKind(subject: Partial<RecallSubject>, fields: RecallFields = {}) {
  const { title = "camembert au lait cru 250g", brand = "clos saint-aubrin", code = "" } = fields;
  const recall = parseRecall({
    libelle: title,
    modeles_ou_references: fields.description ?? title,
    marque_produit: brand,
    identification_produits: [buildLotBlock(code, "a1")],
  });
  const keyedSubject = buildKeyedSubject({ barcode: null, name: null, brand: null, ...subject });
  return matchSubjects([keyedSubject], [buildKeyedRecall(recall)])[0]?.kind ?? null;
}

describe("by code", () => {
  it("matches a listed barcode", () => {
    expect(findMatchKind({ barcode: RECALLED_BARCODE }, { code: RECALLED_BARCODE })).toBe(
      "barcode",
    );
  });

  it("matches a scanned UPC-E that the notice pads to 13 digits", () => {
    const subject = { barcode: normalizeBarcode("04252614") };
    expect(findMatchKind(subject, { code: "0000004252614" })).toBe("barcode");
  });

  it.each([
    ["a case code", "13990002000013"],
    ["an EAN-13 without its check digit", RECALLED_BARCODE.slice(0, 12)],
    ["an EAN-13 with a wrong check digit", `${RECALLED_BARCODE.slice(0, 12)}9`],
  ])("gives a possible match for %s", (_description, code) => {
    expect(findMatchKind({ barcode: RECALLED_BARCODE }, { code })).toBe("possible");
  });

  it("gives a possible match for an in-store code with another price and the same name", () => {
    const subject = { barcode: "2451230012349", name: "Camembert" };
    expect(findMatchKind(subject, { code: "2451230000000" })).toBe("possible");
  });

  it("does not match an in-store item number that another shop uses for another product", () => {
    const subject = { barcode: "2451230012349", name: "Jambon blanc" };
    expect(findMatchKind(subject, { code: "2451230000000" })).toBeNull();
  });

  it("gives at most a possible match for an equal in-store code", () => {
    expect(findMatchKind({ barcode: "2451230012349" }, { code: "2451230012349" })).toBe("possible");
  });
});

describe("by brand and name", () => {
  const camembert = { name: "Camembert", brand: "Clos Saint-Aubrin" };

  it("matches a typed item with its brand", () => {
    expect(findMatchKind(camembert, { code: RECALLED_BARCODE })).toBe("possible");
  });

  it("matches a brand inside the typed name", () => {
    expect(findMatchKind({ name: "camembert Clos Saint Aubrin" })).toBe("possible");
  });

  it("does not match the name alone", () => {
    expect(findMatchKind({ name: "camembert" })).toBeNull();
  });

  it("does not match the brand alone", () => {
    expect(findMatchKind({ ...camembert, name: "Beurre doux" })).toBeNull();
  });

  it("does not match another brand", () => {
    expect(findMatchKind({ ...camembert, brand: "Val Fleuri" })).toBeNull();
  });

  it("matches a scanned product with a recall that has no barcode", () => {
    expect(findMatchKind({ ...camembert, barcode: OTHER_BARCODE })).toBe("possible");
  });

  it("does not compare text when both sides have a barcode", () => {
    const subject = { ...camembert, barcode: OTHER_BARCODE };
    expect(findMatchKind(subject, { code: RECALLED_BARCODE })).toBeNull();
  });

  it("treats a placeholder brand as none", () => {
    expect(
      findMatchKind({ ...camembert, brand: "Sans marque" }, { brand: "sans marque" }),
    ).toBeNull();
  });

  it("matches brand words whole", () => {
    expect(findMatchKind({ ...camembert, brand: "Aubrinel" }, { brand: "aubrin" })).toBeNull();
  });

  it("ignores accents, apostrophes and plurals", () => {
    const subject = { name: "Pâté forestier", brand: "L’Étable d’Éloi" };
    const recall = { title: "pates forestiers", brand: "l'etable d'eloi" };
    expect(findMatchKind(subject, recall)).toBe("possible");
  });

  it.each([
    ["spacing", "Belle Rive", "bellerive"],
    ["an apostrophe", "Le P’tit Aubrin", "le ptit aubrin"],
    ["an abbreviation", "St Aubrin", "saint-aubrin"],
    ["a double letter", "Valfleuri", "valfleurri"],
  ])("matches brands that differ by %s", (_difference, brand, recallBrand) => {
    expect(findMatchKind({ ...camembert, brand }, { brand: recallBrand })).toBe("possible");
  });

  it("does not match a brand found in the middle of the product's", () => {
    const subject = { ...camembert, brand: "Jean-Éloi Varin" };
    expect(findMatchKind(subject, { brand: "fromagerie d'éloi" })).toBeNull();
  });

  it("matches a retailer with a range that the notice names alone", () => {
    expect(findMatchKind({ ...camembert, brand: "Auchan" }, { brand: "pouce" })).toBe("possible");
  });

  it("matches a long name that starts like the title", () => {
    const name = "Camembert cru moulé à la louche, affiné en cave, croûte fleurie";
    expect(findMatchKind({ ...camembert, name })).toBe("possible");
  });

  it("matches a word with its diminutive", () => {
    expect(findMatchKind({ ...camembert, name: "Bâtons" }, { title: "bâtonnets" })).toBe(
      "possible",
    );
  });

  it("matches tea, whose folded name is an English article", () => {
    expect(findMatchKind({ ...camembert, name: "Thé" }, { title: "thé vert" })).toBe("possible");
  });

  it("does not match on a free-from claim", () => {
    const subject = { ...camembert, name: "Sablé sans sucres ajoutés" };
    expect(findMatchKind(subject, { title: "brownie sans sucres ajoutés" })).toBeNull();
  });

  it("matches any brand of a list", () => {
    expect(findMatchKind(camembert, { brand: "val fleuri / clos saint-aubrin" })).toBe("possible");
  });

  it("matches a retailer's name with one of its ranges", () => {
    expect(findMatchKind({ name: "camembert Carrefour" }, { brand: "carrefour sélection" })).toBe(
      "possible",
    );
  });

  it("needs more than half of the name under a retailer's brand", () => {
    const recall = { title: "noix de saint-jacques", brand: "carrefour" };
    expect(findMatchKind({ name: "Noix de cajou", brand: "Carrefour" }, recall)).toBeNull();
  });

  it("does not match on one word that only qualifies the product", () => {
    expect(findMatchKind({ ...camembert, name: "Confiture de lait" })).toBeNull();
  });

  it("matches a product that only the description names", () => {
    const recall = { title: "fromages à pâte molle", description: "brie 1kg¤camembert 250g" };
    expect(findMatchKind(camembert, recall)).toBe("possible");
  });

  it("matches a product whose name is its brand", () => {
    const recall = { title: "chocolino 400g", brand: "chocolino" };
    expect(findMatchKind({ name: "Chocolino", brand: "Chocolino" }, recall)).toBe("possible");
  });
});

describe("selectConcernedLots", () => {
  const { lots } = parseRecall({
    identification_produits: [
      buildLotBlock(RECALLED_BARCODE, "a1"),
      buildLotBlock(OTHER_BARCODE, "b2"),
      buildLotBlock("", "c3"),
    ],
  });
  const listLotTexts = (barcode: string | null) =>
    selectConcernedLots(lots, barcode).map(({ lotText }) => lotText);

  it("leaves out the lots of other barcodes", () => {
    expect(listLotTexts(RECALLED_BARCODE)).toEqual(["a1", "c3"]);
  });

  it("keeps every lot for an item without a barcode", () => {
    expect(listLotTexts(null)).toEqual(["a1", "b2", "c3"]);
  });
});
