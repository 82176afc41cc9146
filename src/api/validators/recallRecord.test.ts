import {
  buildLotBlock,
  buildRecord,
  OTHER_BARCODE,
  parseRecall,
  RECALLED_BARCODE,
} from "@test/helpers/recallFixtures";

import { recallRecordSchema } from "./recallRecord";

const USE_BY = "date limite de consommation";

function parseLots(value: unknown) {
  return parseRecall({ identification_produits: value }).lots;
}

function parseBarcodes(code: string) {
  return parseRecall({ identification_produits: [buildLotBlock(code)] }).barcodes;
}

describe("identification layouts", () => {
  const firstBlock = buildLotBlock(RECALLED_BARCODE, "a1", "2027-02-01", "2027-02-09");
  const secondBlock = buildLotBlock("", "b2", "2027-03-01");
  const text = `${firstBlock}|${secondBlock}`;

  it.each([
    ["one string", text],
    ["an array split on $ without its empty cells", text.split("$").filter(Boolean)],
    ["an array split on |", text.split("|")],
  ])("reads %s", (_layout, value) => {
    expect(parseLots(value)).toEqual([
      {
        code: RECALLED_BARCODE,
        lotText: "a1",
        dateType: "use_by",
        startDate: "2027-02-01",
        endDate: "2027-02-09",
      },
      { code: null, lotText: "b2", dateType: "use_by", startDate: "2027-03-01", endDate: null },
    ]);
  });

  it("reads a leading lot of the sparse layout as a lot", () => {
    expect(parseLots(["09032027", "non concerné"])).toMatchObject([
      { code: null, lotText: "09032027" },
    ]);
  });

  it("reads a code without a lot in the sparse layout", () => {
    expect(parseLots([RECALLED_BARCODE, USE_BY, "2027-02-01"])).toMatchObject([
      { code: RECALLED_BARCODE, lotText: null, startDate: "2027-02-01" },
    ]);
  });

  it("joins the fragments of a lot that contains |", () => {
    expect(
      parseLots([`${RECALLED_BARCODE}$11/26`, "12/26", `13/26$${USE_BY}$2027-02-01$`]),
    ).toMatchObject([{ lotText: "11/26 | 12/26 | 13/26", startDate: "2027-02-01" }]);
  });

  it("keeps the free text of a Safety Gate row as its lot", () => {
    expect(parseLots(["04.05.2025 - 06.07.2026$$$$"])).toMatchObject([
      { code: null, lotText: "04.05.2025 - 06.07.2026" },
    ]);
  });
});

describe("barcodes", () => {
  it.each([`0${RECALLED_BARCODE}`, `000${RECALLED_BARCODE}`, `010${RECALLED_BARCODE}`])(
    "normalizes the padded code %s",
    (code) => expect(parseBarcodes(code)).toEqual([RECALLED_BARCODE]),
  );

  it("restores the lost leading zero of a UPC-A", () => {
    expect(parseBarcodes("36000291452")).toEqual(["0036000291452"]);
  });

  it("keeps an EAN-8 that starts with 2", () => {
    expect(parseBarcodes("20512347")).toEqual(["20512347"]);
  });

  it.each(["1111111111116", "00000000", "0000000000000", "12345670", "9999999999994"])(
    "drops the placeholder %s",
    (code) => expect(parseBarcodes(code)).toEqual([]),
  );

  it("does not read a lot that passes the check digit as a barcode", () => {
    const recall = parseRecall({ identification_produits: [buildLotBlock("", OTHER_BARCODE)] });
    expect(recall.barcodes).toEqual([]);
  });

  it.each([
    ["the description", { modeles_ou_references: `boîte de 6 ${OTHER_BARCODE}` }],
    ["a spaced form", { informations_complementaires: "code 3 990002 000023" }],
    ["a labelled lot", { identification_produits: [buildLotBlock("", `ean ${OTHER_BARCODE}`)] }],
    ["a Safety Gate cell", { identification_produits: [`code : ${OTHER_BARCODE}$$$$`] }],
  ])("finds an EAN-13 in %s", (_source, fields) => {
    expect(parseRecall(fields).barcodes).toEqual([OTHER_BARCODE]);
  });

  it("ignores a producer number in free text", () => {
    const recall = parseRecall({ informations_complementaires: `ggn : ${OTHER_BARCODE}` });
    expect(recall.barcodes).toEqual([]);
  });
});

describe("other fields", () => {
  it.each([
    ["alimentation", "viandes", "food"],
    ["bébés-enfants (hors alimentaire)", "jouets", "toys"],
    ["bébés-enfants (hors alimentaire)", "matériels scolaires", "children"],
    ["hygiène-beauté", "cosmétiques", "cosmetics"],
    ["automobiles et moyens de déplacement", "pneus", "automotive"],
    ["jardinage", "graines", "other"],
  ])("files %s / %s under %s", (category, subcategory, expectedCategory) => {
    const recall = parseRecall({
      categorie_produit: category,
      sous_categorie_produit: subcategory,
    });
    expect(recall.category).toBe(expectedCategory);
  });

  it.each(["sans marque", "/", "aucune", "neutre", "pas de marque", "n/a", null])(
    "reads the brand %p as none",
    (brand) => expect(parseRecall({ marque_produit: brand }).brand).toBeNull(),
  );

  it("keeps the published day and time unconverted", () => {
    const recall = parseRecall({ date_publication: "2027-01-10T23:45:00+00:00" });
    expect(recall.publishedAt).toBe("2027-01-10T23:45:00");
  });

  it("keeps an unknown risk as free text", () => {
    const recall = parseRecall({ risques_encourus: "incendie|rayonnement" });
    expect(recall).toMatchObject({ risks: ["fire"], notice: { otherRisks: ["rayonnement"] } });
  });

  it("drops links and images on other hosts", () => {
    const recall = parseRecall({
      liens_vers_les_images: "https://example.com/a.jpg",
      lien_vers_la_fiche_rappel: "https://rappel.conso.gouv.fr.example.com/1",
    });
    expect(recall).toMatchObject({ imageUrl: null, notice: { noticeUrl: null } });
  });

  it("accepts a record whose optional field has another type", () => {
    expect(parseRecall({ motif_rappel: 7 }).reason).toBeNull();
  });

  it.each(["numero_fiche", "date_publication"])("rejects a record without %s", (field) => {
    expect(recallRecordSchema.safeParse({ ...buildRecord("r1"), [field]: null }).success).toBe(
      false,
    );
  });
});
