import type { Language, Unit } from "./vocabulary";

/** The words with which people write quantities on a list, folded: no case and no accents. */

type UnitTerm = { unit: Unit; factor: string; words: string[] };

export const UNIT_TERMS: UnitTerm[] = [
  {
    unit: "kg",
    factor: "1",
    words: ["kg", "kgs", "kilo", "kilos", "kilogram", "kilograms", "kilogramme", "kilogrammes"],
  },
  { unit: "kg", factor: "1", words: ["kilogramo", "kilogramos", "k"] },
  {
    unit: "g",
    factor: "1",
    words: ["g", "gr", "grs", "gram", "grams", "gramme", "grammes", "gramo", "gramos"],
  },
  { unit: "g", factor: "454", words: ["lb", "lbs"] },
  { unit: "g", factor: "28.35", words: ["oz"] },
  {
    unit: "l",
    factor: "1",
    words: ["l", "lt", "lts", "ltr", "litre", "litres", "liter", "liters", "litro", "litros"],
  },
  { unit: "ml", factor: "1", words: ["ml"] },
  { unit: "ml", factor: "10", words: ["cl"] },
  { unit: "ml", factor: "100", words: ["dl"] },
  { unit: "pcs", factor: "1", words: ["pc", "pcs", "ud", "uds", "unidad", "unidades"] },
  { unit: "pcs", factor: "12", words: ["dozen", "douzaine", "douzaines", "docena", "docenas"] },
];

/** Read in the app's language only: "dos" is two in Spanish and a cut of fish in French. */
export const NUMBER_WORDS: Record<Language, Record<string, string>> = {
  en: {
    "half an": "0.5",
    "half a": "0.5",
    "a couple of": "2",
    a: "1",
    an: "1",
    one: "1",
    two: "2",
    three: "3",
    four: "4",
    five: "5",
    six: "6",
    eight: "8",
    ten: "10",
    twelve: "12",
  },
  fr: {
    "une demi": "0.5",
    "un demi": "0.5",
    demi: "0.5",
    un: "1",
    une: "1",
    deux: "2",
    trois: "3",
    quatre: "4",
    cinq: "5",
    six: "6",
    huit: "8",
    dix: "10",
    douze: "12",
  },
  es: {
    "un cuarto de": "0.25",
    "cuarto de": "0.25",
    cuarto: "0.25",
    "un par de": "2",
    medio: "0.5",
    media: "0.5",
    un: "1",
    una: "1",
    dos: "2",
    tres: "3",
    cuatro: "4",
    cinco: "5",
    seis: "6",
    ocho: "8",
    diez: "10",
    doce: "12",
  },
};

/** Leading articles that state no amount. In "des de jambon", "des" is "dés" without its accent. */
export const PARTITIVE_ARTICLES: Record<Language, RegExp> = {
  en: /^some /i,
  fr: /^(du |des (?!de |d['’])|de la |de l['’])/i,
  es: /^un[oa]s /i,
};

/** Product names that start with a number, which is therefore not a quantity. */
export const NUMBERED_PRODUCT_NAMES = [
  /^(7|seven) up\b/,
  /^([45]|four|five|quatre|cinq|cuatro|cinco) (epices?|spices?|especias|baies|poivres|parfums)\b/,
  /^(4|quatre) quarts?\b/,
  /^\d+ (in|en) 1\b/,
  /^\d+ ?%/,
  /^1664\b/,
  /^1000 island\b/,
  /^00+ /,
];

/** Words after which a number belongs to the name: "nappies size 4", "oméga 3". */
export const NUMBER_LABELS = [
  "age",
  "edad",
  "factor",
  "indice",
  "n",
  "no",
  "number",
  "numero",
  "omega",
  "size",
  "spf",
  "stage",
  "taille",
  "talla",
  "tipo",
  "type",
];
