import fc from "fast-check";

import { DIETS, PROFILE_ALLERGEN_IDS } from "@data/vocabulary";
import { analyzeRecord, listSubstances } from "@test/helpers/safetyFixtures";

import { analyzeName, MAX_INGREDIENTS_LENGTH } from "./analyzeProduct";
import { getSafetyVerdict } from "./verdict";

describe("sources", () => {
  it("joins the tags and the text", () => {
    const analysis = analyzeRecord({ ingredients_text: "Wheat", allergens_tags: ["en:milk"] });
    expect(listSubstances(analysis, "ingredient")).toEqual(["gluten", "milk"]);
  });

  it("keeps a tagged allergen that the text denies", () => {
    const analysis = analyzeRecord({
      ingredients_text: "Rice. Gluten-free.",
      allergens_tags: ["en:gluten"],
    });
    expect(listSubstances(analysis, "ingredient")).toEqual(["gluten"]);
  });

  it("ignores en:none beside an allergen", () => {
    const analysis = analyzeRecord({ allergens_tags: ["en:none", "en:eggs"] });
    expect(listSubstances(analysis, "ingredient")).toEqual(["eggs"]);
  });

  it.each([
    ["en:cashew-nuts", "tree_nuts"],
    ["en:oeufs", "eggs"],
    ["fr:Céleri rave", "celery"],
    ["es:mani", "peanuts"],
  ])("reads the untranslated tag %s", (tag, substance) => {
    expect(listSubstances(analyzeRecord({ allergens_tags: [tag] }), "ingredient")).toEqual([
      substance,
    ]);
  });

  it("reads an untranslated trace tag", () => {
    const analysis = analyzeRecord({ traces_tags: ["es:soja-y-derivados"] });
    expect(listSubstances(analysis, "trace")).toEqual(["soy"]);
  });

  it("reads additive tags", () => {
    const analysis = analyzeRecord({ additives_tags: ["en:e224"] });
    expect(listSubstances(analysis, "ingredient")).toEqual(["sulphites"]);
  });

  it.each([
    [["en:alcoholic-beverages", "en:ciders"], "ingredient"],
    [["en:alcoholic-beverages", "en:non-alcoholic-beers"], "possible"],
  ])("takes alcohol from the categories %j as %s", (tags, evidence) => {
    const { findings } = analyzeRecord({ ingredients_text: "Apple juice", categories_tags: tags });
    expect(findings).toMatchObject([{ substance: "alcohol", evidence }]);
  });

  it("takes from the ingredient tags what the text has no known word for", () => {
    const analysis = analyzeRecord({
      ingredients_text: "Wahoo, olive oil, salt",
      ingredients_tags: ["en:wahoo", "en:fish"],
    });
    expect(listSubstances(analysis, "ingredient")).toEqual(["fish"]);
  });

  it("does not take the provider's parent tag of peanuts for tree nuts", () => {
    const analysis = analyzeRecord({ ingredients_tags: ["en:peanut", "en:nut"] });
    expect(listSubstances(analysis, "ingredient")).toEqual(["peanuts"]);
  });

  it.each([
    ["en", "Farine de blé, eau, sel"],
    ["fr", "Harina de trigo, agua, sal"],
    ["es", "Wheat flour, water, salt"],
    ["de", "Wheat flour, water, salt"],
  ])("reads text wrongly filed under %s", (lang, text) => {
    expect(analyzeRecord({ lang, ingredients_text: text })).toMatchObject({
      findings: [{ substance: "gluten", evidence: "ingredient" }],
      dataGap: null,
    });
  });

  it("reads every translation", () => {
    const analysis = analyzeRecord({
      ingredients_text: "Rice, salt",
      ingredients_text_fr: "Riz, sel, sésame",
    });
    expect(listSubstances(analysis, "ingredient")).toEqual(["sesame"]);
  });

  it("assumes no gluten in the pasta of a product labelled gluten-free", () => {
    const analysis = analyzeRecord({
      ingredients_text: "Penne, tomatoes",
      labels_tags: ["fr:sans-gluten"],
    });
    expect(analysis.findings).toEqual([]);
  });
});

describe("quoted words", () => {
  it("quotes the words without markup", () => {
    const { findings } = analyzeRecord({ ingredients_text: "_WHEAT_ flour, water, _barley_ malt" });
    expect(findings[0]?.words).toEqual(["wheat flour", "barley malt"]);
  });

  it("keeps each translation's words apart", () => {
    const { findings } = analyzeRecord({ ingredients_text: "Milk", ingredients_text_fr: "Lait" });
    expect(findings[0]).toMatchObject({ words: ["milk"], localizedWords: { fr: ["lait"] } });
  });
});

describe("names", () => {
  it.each(["Pistachio bites", "Bouchées pistache", "Bocados de pistacho"])(
    "reads the name %j when there are no ingredients",
    (name) => {
      expect(listSubstances(analyzeRecord({ product_name: name }), "name")).toEqual(["tree_nuts"]);
    },
  );

  it("quotes each translation of the name", () => {
    const { findings } = analyzeRecord({ product_name: "Walnuts", product_name_es: "Nueces" });
    expect(findings[0]?.localizedWords).toEqual({ es: ["nueces"] });
  });

  it("ignores the name when the ingredients were read", () => {
    const analysis = analyzeRecord({ product_name: "Fish seasoning", ingredients_text: "Salt" });
    expect(analysis.findings).toEqual([]);
  });

  it("reads the name of a manual product", () => {
    expect(analyzeName("Tarte aux noix")).toMatchObject({
      findings: [{ substance: "tree_nuts", evidence: "name", words: ["noix"] }],
      dataGap: "no_ingredients",
    });
  });
});

describe("data gaps", () => {
  it.each([
    ["punctuation", "--- ? ---"],
    ["random letters", "qsdf jklm wxcv"],
    ["a placeholder", "See the packaging"],
    ["storage advice", "À conserver dans un endroit frais et sec après ouverture"],
    ["storage advice made of ingredient words", "Keep frozen"],
    ["an address", "Distribuido por Hermanos Vidal, calle Mayor 12"],
    ["a nutrition table", "Energy 412 kcal, fat 9 g, sugars 11 g, protein 7 g, salt 1 g"],
    ["a trace warning alone", "May contain nuts and milk."],
    ["an allergen declaration alone", "Contient des sulfites."],
    ["a free-from claim alone", "Sans gluten"],
    ["a heading alone", "Ingredients:"],
  ])("cannot verify %s", (_kind, text) => {
    expect(analyzeRecord({ lang: "en", ingredients_text: text }).dataGap).toBe("unreadable");
  });

  it("does not take nutritional yeast for a nutrition table", () => {
    const analysis = analyzeRecord({ ingredients_text: "Water, nutritional yeast, salt" });
    expect(analysis.dataGap).toBeNull();
  });

  it("cannot verify a language that the provider has not analysed", () => {
    const analysis = analyzeRecord({
      lang: "fi",
      ingredients_text: "Vesi, sokeri, puolukka",
      ingredients_tags: ["fi:vesi", "fi:sokeri", "fi:puolukka"],
    });
    expect(analysis.dataGap).toBe("unsupported_language");
  });

  it("does not trust unrecognised words that the provider tagged as English", () => {
    const analysis = analyzeRecord({
      lang: "en",
      ingredients_text: "Vesi, sokeri",
      ingredients_tags: ["en:vesi", "en:sokeri"],
    });
    expect(analysis.dataGap).toBe("unreadable");
  });

  it("verifies another language that the provider has analysed", () => {
    const analysis = analyzeRecord({
      lang: "fi",
      ingredients_text: "Vesi, sokeri",
      ingredients_tags: ["en:water", "en:sugar"],
    });
    expect(analysis.dataGap).toBeNull();
  });

  it("reads a text at the length limit to its end", () => {
    const text = " milk".padStart(MAX_INGREDIENTS_LENGTH, "sugar, ");
    expect(listSubstances(analyzeRecord({ ingredients_text: text }), "ingredient")).toEqual([
      "milk",
    ]);
  });

  it("cannot verify a text over the limit", () => {
    const text = "".padEnd(MAX_INGREDIENTS_LENGTH + 1, "sugar, ");
    const analysis = analyzeRecord({ ingredients_text: text, ingredients_tags: ["en:sugar"] });
    expect(analysis.dataGap).toBe("too_long");
  });
});

describe("properties", () => {
  const PARAMETERS = { seed: 2027, numRuns: 300 };
  const piece = fc.constantFrom(
    ..."( ) [ , . : % _ \n may contain sans free of ni milk blé œuf E 220 constructor".split(" "),
  );
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.array(piece, { maxLength: 40 }).map((pieces) => pieces.join(" ")),
  );
  const tags = fc.array(text.map((name) => `en:${name}`));
  const profile = fc.record({
    allergens: fc.subarray([...PROFILE_ALLERGEN_IDS]),
    diet: fc.constantFrom(...DIETS),
  });

  it("returns a storable analysis for any text", () => {
    const record = fc.record({ ingredients_text: text, product_name: text, allergens_tags: tags });
    fc.assert(
      fc.property(record, (value) => {
        const analysis = analyzeRecord(value);
        expect(JSON.parse(JSON.stringify(analysis))).toEqual(analysis);
      }),
      PARAMETERS,
    );
  });

  it("is never green without ingredient data", () => {
    const record = fc.record({
      product_name: text,
      allergens_tags: tags,
      labels_tags: fc.subarray(["en:vegan", "en:halal", "en:kosher", "en:no-gluten"]),
      ingredients_analysis_tags: fc.subarray(["en:vegan", "en:vegetarian", "en:palm-oil-free"]),
    });
    fc.assert(
      fc.property(record, profile, (value, dietaryProfile) => {
        const { status } = getSafetyVerdict(analyzeRecord(value), dietaryProfile);
        expect(status).not.toBe("no_conflict");
      }),
      PARAMETERS,
    );
  });

  it("finds an allergen in its own sentence whatever precedes it", () => {
    fc.assert(
      fc.property(text, (prefix) => {
        const analysis = analyzeRecord({ ingredients_text: `${prefix}. Sesame.` });
        expect(listSubstances(analysis, "ingredient")).toContain("sesame");
      }),
      PARAMETERS,
    );
  });
});
