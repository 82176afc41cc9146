import { findInText } from "@test/helpers/safetyFixtures";

describe("negations", () => {
  it.each([
    "Rice. Gluten-free.",
    "Riz. Sans gluten.",
    "Arroz. Sin gluten.",
    "Rice. Nut and gluten free.",
    "Riz, sans gluten ni lactose",
    "Arroz, sin gluten ni huevo",
    "Rice. Free from: milk, eggs, and soy.",
    "Riz. Ne contient pas de lait, d’œufs ou de soja.",
    "Arroz. No contiene leche, huevo ni soja.",
  ])("finds nothing in %j", (text) => {
    expect(findInText(text)).toEqual([]);
  });

  it.each([
    "gluten-free oats, milk",
    "milk and gluten-free oats",
    "oats free from gluten, milk",
    "avoine sans gluten, lait",
    "avoine sans gluten et lait",
    "avena sin gluten, leche",
    "avena sin gluten y leche",
  ])("still finds the milk in %j", (text) => {
    expect(findInText(text)).toEqual(["milk"]);
  });

  it.each([
    "Free from gluten, milk, sugar, salt",
    "Garanti sans gluten, lait, sucre, sel",
    "Libre de gluten, leche, azúcar, sal",
  ])("does not negate the ingredients after the claim in %j", (text) => {
    expect(findInText(text)).toEqual(["milk"]);
  });

  it.each([
    "Rice. Cannot guarantee gluten free.",
    "Rice. Not made in a gluten-free facility.",
    "Riz. Non garanti sans gluten.",
    "Arroz. No se garantiza la ausencia de gluten.",
  ])("reports the denied claim in %j as a trace", (text) => {
    expect(findInText(text, "trace")).toEqual(["gluten"]);
  });

  it.each(["lactose-free milk", "lait sans lactose", "leche sin lactosa"])(
    "keeps the milk of %j",
    (text) => {
      expect(findInText(text)).toEqual(["milk"]);
    },
  );

  it.each(["eggs free range", "free range eggs", "egg free from salmonella"])(
    "does not take %j for a negation",
    (text) => {
      expect(findInText(text)).toEqual(["eggs"]);
    },
  );
});

describe("trace clauses", () => {
  it.each([
    "Rice. May contain milk, sesame seeds and nuts.",
    "Rice. Made in a factory that also handles milk, sesame and nuts.",
    "Rice. May be present: milk, sesame, nuts.",
    "rice, may contain traces of milk, sesame seeds and other nuts",
    "Riz. Peux contenir du lait, du sésame et des fruits à coque.",
    "Riz. Traces éventuelles de lait, graines de sésame, fruits à coque.",
    "Riz. Fabriqué dans un atelier qui utilise : lait, sésame, noisettes.",
    "Arroz. Puede contener trazas de leche, sésamo y frutos secos.",
    "Arroz. Elaborado en una planta que procesa leche, sésamo y nueces.",
  ])("reports only traces for %j", (text) => {
    expect(findInText(text, "trace")).toEqual(["milk", "sesame", "tree_nuts"]);
  });

  it.each([
    ["a full stop", "Sauce may contain nuts. Butter, salt."],
    ["a closing bracket", "chocolate (sugar, may contain nuts), butter"],
    ["a closing bracket", "chocolat (sucre, peut contenir des noisettes), beurre"],
    ["a closing bracket", "chocolate (azúcar, puede contener nueces), mantequilla"],
    ["a declaration", "May contain nuts Contains milk"],
    ["a declaration", "Peut contenir des noisettes Contient du lait"],
    ["a declaration", "Puede contener nueces Contiene leche"],
    ["the list resumes", "cocoa, may contain nuts, butter, vanilla"],
    ["the list resumes", "cacao, peut contenir des noisettes, beurre, vanille"],
    ["the list resumes", "cacao, puede contener nueces, mantequilla, vainilla"],
    ["a percentage", "May contain nuts, butter 12%"],
  ])("counts an ingredient after %s: %j", (_boundary, text) => {
    expect(findInText(text)).toEqual(["milk"]);
  });

  it("lets an ingredient outrank a trace of the same allergen", () => {
    expect(findInText("Almonds. May contain other nuts.")).toEqual(["tree_nuts"]);
  });

  it("does not take trace minerals for a clause", () => {
    expect(findInText("trace minerals, whey")).toEqual(["milk"]);
  });
});

describe("preparations", () => {
  it.each(["breadcrumbs, salt", "chapelure, sel", "pan rallado, sal"])(
    "assumes the usual recipe in %j",
    (text) => {
      expect(findInText(text)).toEqual(["gluten"]);
    },
  );

  it.each(["flour, water", "farine 60%, eau", "harina, agua"])(
    "takes unqualified flour for wheat in %j",
    (text) => {
      expect(findInText(text)).toEqual(["gluten"]);
    },
  );

  it.each([
    "strong white flour",
    "flour (calcium, iron, niacin)",
    "farine T55",
    "pain de campagne à l’ail",
    "harina de repostería",
  ])("is not misled by the description in %j", (text) => {
    expect(findInText(text)).toEqual(["gluten"]);
  });

  it.each([
    "organic lentil flour",
    "flour (rice)",
    "farine complète de riz",
    "harina fina de maíz",
  ])("follows the stated source in %j", (text) => {
    expect(findInText(text)).toEqual([]);
  });

  it("does not take brackets without a food for the recipe", () => {
    expect(findInText("chapelure (origine France, bio)")).toEqual(["gluten"]);
  });

  it.each([
    "biscuit 20% (rice flour, sugar)",
    "chapelure (farine de maïs, sel)",
    "galleta (12%) (harina de arroz, azúcar)",
  ])("follows the listed recipe in %j", (text) => {
    expect(findInText(text)).toEqual([]);
  });

  it("does not take another ingredient's brackets for the recipe", () => {
    expect(findInText("chapelure et épices (poivre, ail)")).toEqual(["gluten"]);
  });

  it("keeps the alcohol of a beer whose ingredients are listed", () => {
    expect(findInText("beer (water, barley, hops)")).toEqual(["alcohol", "gluten"]);
  });

  it.each(["gluten-free breadcrumbs", "chapelure sans gluten", "pan rallado sin gluten"])(
    "follows the claim in %j",
    (text) => {
      expect(findInText(text)).toEqual([]);
    },
  );

  it.each(["vegan cheese", "crème végétale", "queso vegano"])(
    "finds no milk in the imitation %j",
    (text) => {
      expect(findInText(text)).toEqual([]);
    },
  );
});

describe("uncertain ingredients", () => {
  it.each(["oat flakes", "flocons d’avoine", "copos de avena"])(
    "reports %j as possible gluten",
    (text) => {
      expect(findInText(text, "possible")).toEqual(["gluten"]);
    },
  );

  it.each(["soy sauce", "sauce soja", "salsa de soja"])("reports %j as possible gluten", (text) => {
    expect(findInText(text, "possible")).toEqual(["gluten"]);
  });

  it("follows the listed recipe of a sauce that only sometimes holds gluten", () => {
    expect(findInText("soy sauce (water, soya beans, salt)", "possible")).toEqual([]);
  });

  it.each([
    "Rice. Not suitable for coeliacs.",
    "Riz. Ne convient pas aux personnes cœliaques.",
    "Arroz. No apto para celíacos.",
  ])("reports the warning in %j as possible gluten", (text) => {
    expect(findInText(text, "possible")).toEqual(["gluten"]);
  });

  it.each(["bacon flavouring", "arôme naturel de jambon", "sabor a jamón"])(
    "reports %j as possible pork",
    (text) => {
      expect(findInText(text, "possible")).toEqual(["pork"]);
    },
  );

  it.each(["hazelnut flavouring", "arôme noisette", "aroma de avellana"])(
    "counts the allergen of %j",
    (text) => {
      expect(findInText(text)).toEqual(["tree_nuts"]);
    },
  );

  it.each(["beef gelatine", "gélatine bovine", "gelatina de vacuno"])(
    "knows the species of %j",
    (text) => {
      expect(findInText(text)).toEqual(["meat"]);
    },
  );
});
