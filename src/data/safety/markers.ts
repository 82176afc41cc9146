import type { PhraseLists } from "./TermSet";

/** Phrases that change the meaning of the terms beside them. Where two nest, the longer decides. */
export const MARKERS = {
  /** Opens a "may contain" clause. */
  traceStart: {
    en: `may|might|can|could contain|contains|include|contian, may|might|can also contain,
      maycontain, may be present, trace, contain|contains trace, possible,
      cross contact|contamination, contact with,
      facility|factory|plant|place|workshop|bakery|kitchen|site|environment|premises that|which|where,
      facility|factory|equipment|line|environment handling|processing|using|with,
      equipment that|as, shared|same equipment|line|facility, also process|processes|handle|use,
      not suitable for, unsuitable for, cannot guarantee`,
    fr: `peut|peux|peu|peuvent|pourrait|pouvant contenir|contient|conterir|renfermer, peutcontenir,
      peut|peuvent également|aussi|éventuellement contenir, susceptible de contenir,
      contient des trace, présence possible|éventuelle|fortuite|accidentelle, éventuelle,
      contact avec, utilise aussi|également, dans un atelier,
      atelier|usine|établissement|site|lieu|environnement qui|où|utilisant|traitant|manipulant,
      équipement|ligne|installation qui|où|utilisant|traitant|manipulant, ne convient pas aux`,
    es: `puede|pueden|pued|podría contener|tener|conterer, puedecontener, puede también contener,
      traza, contiene traza, posible presencia, contacto con, no apto para,
      fábrica|planta|línea|instalación|instalaciones|equipo|obrador|establecimiento que|donde,
      fábrica|planta|línea|instalación|instalaciones|equipo en la|el que`,
    other: `kann, spuren, può contenere, tracce, pode conter, vestígio, pot contenir, kan, sporen,
      spår av, spor av|af, może zawierać, může|môže obsahovat, stopy, tragovi, poate conține,
      može sadržavati, saattaa sisältää, nyomokban, может содержать, може да съдържа, อาจมี,
      עלול להכיל`,
  },
  /** Opens a statement of the allergens present. It ends a "may contain" clause. */
  declarationStart: { en: "contains", fr: "contient", es: "contiene", other: "enthält" },
  /** Opens a list of ingredients. It ends a "may contain" clause. */
  ingredientsStart: {
    en: "ingredient",
    fr: "composition",
    es: "ingrediente",
    other: "zutaten, ingredienti, ingrediënten, składniki",
  },
  /** Negates the next term. */
  negationBefore: {
    en: "no, non, without",
    fr: "sans, ni, pas de|d, aucun, aucune",
    es: "sin",
    other: "ohne, senza, sem, sense, zonder, bez, utan, uten, uden, fără, без",
  },
  /** Negates the next terms, joined by "and" too, and by commas if it starts the sentence. */
  listNegation: {
    en: `free from|of, contains no, does|do not contain, doesn t contain, made without,
      this product contains no, this product does not contain, this product is free from|of`,
    fr: `ne contient pas|ni|aucun, exempt|exempte de|d, absence de|d, garanti sans,
      ce produit ne contient pas|ni|aucun`,
    es: "no contiene, libre|exento|exenta de, ausencia de, este producto no contiene",
    other: "frei von, não contém, non contiene",
  },
  /** Negates the previous term. */
  negationAfter: { en: "free", other: "frei, vrij, fri" },
  /** The next meat or drink is only a flavour. */
  flavourBefore: {
    fr: "arôme, arôme naturel|artificiel, goût, saveur, aromatisé, aromatisée",
    es: "aroma, aroma natural|artificial, sabor, saborizante",
  },
  /** The previous meat or drink is only a flavour. */
  flavourAfter: {
    en: "flavour, flavor, flavouring, flavoring, flavoured, flavored, style, type, aroma",
  },
  /** The next animal product is a plant imitation. */
  imitationBefore: { en: "vegan, plant based, meatless, mock", fr: "simili, faux" },
  /** The previous animal product is a plant imitation. */
  imitationAfter: {
    en: "alternative, substitute",
    fr: "végétal, végétale, végétaux, végane, végétalien, végétalienne",
    es: "vegetales, vegano, vegana",
  },
  /** Holds a marker without being one. */
  lookAlike: {
    en: `free range|run|flow|flowing|fatty|amino|roaming, trace mineral|element|metal, non vegan,
      not vegan`,
    fr: "faux filet, élément trace",
    es: "elemento traza",
  },
} satisfies Record<string, PhraseLists>;

export type MarkerKind = keyof typeof MARKERS;

/** Phrases that withdraw the free-from claim after them: "cannot guarantee nut free". */
export const CLAIM_DENIALS: PhraseLists = {
  en: `cannot, can not|t, no guarantee, unable to, is|are not,
    not guarantee|guaranteed|certified|considered|made|produced|packed|manufactured,
    not gluten|wheat|nut|peanut|dairy|milk|lactose|egg|soy|soya|sesame`,
  fr: `non|pas garanti|garantie|certifié|certifiée, ne peut|peuvent|pouvons|garantit|garantissons,
    n est pas`,
  es: `no garantiza|garantizamos|garantizado|certificado|podemos|es|está,
    no se garantiza|puede`,
};

/** Words that describe a food without saying what it is made from: "organic flour", "farine T55". */
export const DESCRIPTIVE_WORDS: PhraseLists = {
  en: `bakers, boiled, brown, cake, calcium, carbonate, cooked, dried, dry, fine, fresh, fried,
    frozen, grain, ground, iron, niacin, pastry, precooked, refined, sliced, soft, stoneground,
    strong, thiamin, thiamine, toasted, tortilla, white, whole, wholegrain, wholemeal`,
  fr: `affiné, alaska, blanc, blanche, campagne, complet, complète, cuit, cuite, décortiqué,
    décortiquée, entier, entière, fin, fine, fraîche, frais, française, grosse, gruau, label, meule,
    mie, moyenne, pâtissière, précuit, précuite, sec, sèche, semi, spécial, supérieure, surgelé,
    surgelée, t, tradition, type`,
  es: `blanca, blanco, cocida, cocido, congelada, congelado, ecológica, ecológico, fina, fresca,
    fresco, integral, miga, panificable, pasteurizada, precocida, precocido, refinada, repostería,
    seca, seco, tipo`,
  other: "bio, biologique, organic",
};

/** Words after which a name lists what a food comes with: "pain aux noix" is still bread. */
export const ACCOMPANIMENT_WORDS = "with, à, au, aux, avec, al, con";

/** Words that may stand between a marker and its term. */
export const LINKING_WORDS = `a, à, added, ajouté, al, any, au, d, de, del, des, du, el, l, la, le,
  of, the, trace, traza`;

/** Conjunctions that carry any negation on to the next term. */
export const ALTERNATIVE_CONJUNCTIONS = "or, nor, ou, ni, o, u, oder";

/** Conjunctions that carry only a `listNegation` on: "gluten-free oats and milk" holds milk. */
export const ADDITIVE_CONJUNCTIONS = "and, et, y, e, und";

/** Common ingredient words that also occur in a "may contain" list, and so do not end it. */
export const TRACE_CLAUSE_WORDS = `cereal, coconut, dioxide, fruit, grain, protein, seed, céréale,
  coco, graine, sec, grano, semilla`;

/** Words that show that the ingredients have resumed, even in a "May contain" sentence. */
export const STAPLE_WORDS = `flour, powder, salt, sugar, water, eau, farine, poudre, sel, sucre,
  agua, azúcar, harina, polvo, sal`;
