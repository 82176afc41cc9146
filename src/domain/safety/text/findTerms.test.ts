import { SUBSTANCES } from "@data/safety/substances";
import { TERM_SETS } from "@data/safety/termSets";
import { findInText } from "@test/helpers/safetyFixtures";

import { parseFoldedPhrases } from "./PhraseIndex";

describe("allergen terms", () => {
  it.each([
    ["gluten", "durum semolina", "farine de seigle", "malta de cebada"],
    ["crustaceans", "prawns", "écrevisses", "langostinos"],
    ["eggs", "dried albumen", "jaunes d’œufs", "huevo pasteurizado"],
    ["fish", "anchovies", "lieu noir", "boquerones"],
    ["peanuts", "groundnut oil", "cacahuètes", "maní"],
    ["soy", "tofu", "lécithine de soja", "salsa de soya"],
    ["milk", "whey powder", "lactosérum", "suero en polvo"],
    ["tree_nuts", "cashews", "fruits à coque", "avellanas"],
    ["celery", "celeriac", "céleri-rave", "apio"],
    ["mustard", "mustard seeds", "moutarde", "mostaza"],
    ["sesame", "tahini", "graines de sésame", "ajonjolí"],
    ["sulphites", "sodium metabisulphite", "anhydride sulfureux", "dióxido de azufre"],
    ["lupin", "lupin flour", "farine de lupin", "altramuces"],
    ["molluscs", "squid", "noix de Saint-Jacques", "mejillones"],
  ])("finds %s in English, French and Spanish", (substance, ...texts) => {
    expect(texts.map((text) => findInText(text))).toEqual([[substance], [substance], [substance]]);
  });
});

describe("diet terms", () => {
  it.each([
    ["pork", "smoked bacon", "saindoux", "panceta"],
    ["meat", "chicken stock", "graisse de canard", "carne de vacuno"],
    ["unspecified_meat", "animal fat", "boyau naturel", "tripa natural"],
    ["gelatin", "gelatine", "gélatine", "gelatina"],
    ["rennet", "rennet", "présure", "cuajo"],
    ["carmine", "cochineal", "carmins", "ácido carmínico"],
    ["honey", "honey", "miel", "miel de flores"],
    ["alcohol", "dark rum", "vin blanc", "aguardiente"],
    ["non_vegetarian", "calf rennet", "présure animale", "cuajo animal"],
    ["non_vegan", "beeswax", "cire d’abeille", "goma laca"],
  ])("finds %s in English, French and Spanish", (substance, ...texts) => {
    expect(texts.map((text) => findInText(text))).toEqual([[substance], [substance], [substance]]);
  });
});

describe("word boundaries", () => {
  it.each([
    "soluble vegetable fibre, ginger, coating, eggplant, nutmeg, buckwheat, maltodextrin",
    "champignons, laitue, fibre soluble, vinaigre",
    "lechuga, limonada, jengibre",
  ])("finds no term inside the words of %j", (text) => {
    expect(findInText(text)).toEqual([]);
  });

  it("does not find eggs in bœuf", () => {
    expect(findInText("bœuf")).toEqual(["meat"]);
  });

  it("does not join a phrase across a comma", () => {
    expect(findInText("cocoa, butter")).toEqual(["milk"]);
  });

  it("does not join a phrase across the lines of a list without commas", () => {
    expect(findInText("Coconut\nMilk")).toEqual(["milk"]);
  });
});

describe("spelling", () => {
  it.each(["ha-\nzelnuts, salt", "noi- settes", "ave\u00ADllanas"])(
    "joins the word that a line end splits in %j",
    (text) => {
      expect(findInText(text)).toEqual(["tree_nuts"]);
    },
  );

  it.each([
    ["a ligature", "ŒUFS", "eggs"],
    ["a spelled-out ligature", "oeufs", "eggs"],
    ["missing French accents", "BLE", "gluten"],
    ["missing Spanish accents", "atun", "fish"],
    ["decomposed accents", "ce\u0301leri", "celery"],
    ["underscores", "_fromage_frais_", "milk"],
    ["an HTML entity", "bl&eacute;", "gluten"],
    ["a joined percentage", "leche30%", "milk"],
    ["a lost apostrophe", "poudre damandes", "tree_nuts"],
    ["swapped letters", "roasted penauts", "peanuts"],
    ["a misread letter", "moutarbe", "mustard"],
    ["a dropped letter", "avelanas", "tree_nuts"],
    ["joined words", "skimmedmilkpowder", "milk"],
  ])("reads through %s", (_trap, text, substance) => {
    expect(findInText(text)).toEqual([substance]);
  });

  it.each(["zinc sulphate, lactase", "ferment, lactate", "sulfato, lactasa"])(
    "does not correct %j to an allergen",
    (text) => {
      expect(findInText(text)).toEqual([]);
    },
  );
});

describe("look-alikes", () => {
  it.each([
    ["milk", "coconut milk, cocoa butter, cream of tartar, butter beans, lactic acid"],
    ["milk", "lait de coco, beurre de\ncacao, haricots beurre, acide lactique"],
    ["milk", "leche de coco, manteca de cacao, ácido láctico"],
    ["gluten", "rice flour, corn semolina, rice malt"],
    ["gluten", "farine de blé noir, semoule de maïs, sucre semoule"],
    ["gluten", "harina de trigo sarraceno, sémola de arroz"],
    ["tree nuts", "tiger nuts, water chestnuts"],
    ["tree nuts", "noix de coco, noix de muscade"],
    ["tree nuts", "nuez moscada"],
    ["molluscs", "oyster mushrooms"],
    ["molluscs", "pleurotes en huître"],
    ["molluscs", "seta de ostra"],
    ["eggs", "yemas de espárrago"],
    ["alcohol", "red wine vinegar, chocolate liquor, cetearyl alcohol"],
    ["alcohol", "vinaigre d’alcool, vinaigre de vin blanc"],
    ["alcohol", "vinagre de Jerez, licor de cacao"],
    ["meat", "coconut meat, beef tomatoes, figs (Turkey)"],
    ["meat", "tomates cœur de bœuf"],
    ["meat", "carne de membrillo"],
    ["honey", "honey crisp apples"],
    ["honey", "miel de caña"],
  ])("finds no %s in %j", (_substance, text) => {
    expect(findInText(text)).toEqual([]);
  });

  it.each(["almond milk", "lait d’amande", "leche de almendras"])(
    "still finds the nut in %j",
    (text) => {
      expect(findInText(text)).toEqual(["tree_nuts"]);
    },
  );

  it.each(["almond milk chocolate", "lait à la noisette", "leche con avellanas"])(
    "finds the real milk in %j",
    (text) => {
      expect(findInText(text)).toContain("milk");
    },
  );

  it.each(["hen eggs", "œufs de poules élevées en plein air", "huevos de gallinas camperas"])(
    "finds no meat in %j",
    (text) => {
      expect(findInText(text)).toEqual(["eggs"]);
    },
  );

  it.each(["turkey ham", "jambon de dinde", "jamón de pavo"])("finds no pork in %j", (text) => {
    expect(findInText(text)).toEqual(["meat"]);
  });
});

describe("additive numbers", () => {
  it.each(["E220", "conservateur : E 224", "conservador E-223", "INS 222", "preservative (220)"])(
    "finds sulphites in %j",
    (text) => {
      expect(findInText(text)).toEqual(["sulphites"]);
    },
  );

  it("finds carmine in E120", () => {
    expect(findInText("colour: E120")).toEqual(["carmine"]);
  });

  it("finds eggs in E1105", () => {
    expect(findInText("E1105")).toEqual(["eggs"]);
  });

  it.each(["vitamin E 120 mg", "E1200", "sugar 220 g"])("finds no additive in %j", (text) => {
    expect(findInText(text)).toEqual([]);
  });
});

describe("cosmetics", () => {
  it.each([
    ["Prunus Amygdalus Dulcis Oil", "tree_nuts"],
    ["Triticum Vulgare Germ Oil", "gluten"],
    ["Arachis Hypogaea Oil", "peanuts"],
    ["Alcohol Denat.", "alcohol"],
    ["CI 75470", "carmine"],
    ["Cera Alba", "non_vegan"],
  ])("reads %s as %s", (text, substance) => {
    expect(findInText(text)).toEqual([substance]);
  });

  it("finds no milk in shea butter", () => {
    expect(findInText("Butyrospermum Parkii (Shea) Butter")).toEqual([]);
  });
});

describe("other languages", () => {
  it("finds an allergen inside a compound word", () => {
    expect(findInText("Vollkornweizenmehl")).toEqual(["gluten"]);
  });

  it("skips a compound look-alike", () => {
    expect(findInText("Buchweizenmehl, Kokosmilch")).toEqual([]);
  });
});

it.each(SUBSTANCES)("matches every certain term of %s", (substance) => {
  const texts = parseFoldedPhrases(TERM_SETS[substance].certain).map((phrase) =>
    phrase.replace(/\|\S+/g, ""),
  );
  expect(texts.filter((text) => !findInText(text).includes(substance))).toEqual([]);
});
