import { containsSequence, listFoldedTerms, listTerms } from "./recallTerms";
import { foldText } from "../text/normalize";

/** The distinctive terms of one brand, in their order. */
export type Brand = string[];

/** Legal forms and trade names, which unrelated brands share and shoppers leave out. */
const COMPANY_TERMS = new Set(
  listTerms(`e the sa sas sarl earl gaec scea ets gmbh co ltd maison ferme fromagerie laiterie
    boucherie charcuterie laboratoire produit marque`),
);

/** A retailer's name stands for all its ranges: "carrefour" for "carrefour le marché". */
const RETAILERS = new Set(
  listTerms(`aldi auchan biocoop carrefour casino cora franprix intermarché leclerc lidl metro
    monoprix netto picard repère u`),
);

/** Ranges that a notice names alone, where a product record often has only the retailer. */
const RETAILER_RANGES = Object.entries({
  auchan: "pouce, rik & rok",
  carrefour: "simpl, reflets de france",
  monoprix: "monop, daily monop",
  repère: `notre jardin, bio village, ronde des mers, pêche océan, les croisés, délisse, eco+,
    tradilège, douceur du verger, nos régions ont du talent`,
  u: "prix mini, bien vu",
}).flatMap(([retailer, ranges]) =>
  ranges.split(",").map((range) => ({ retailer: listTerms(retailer), range: listTerms(range) })),
);

const PLACEHOLDER_BRAND =
  /^(?:(?:produits? |marque )?(?:sans|aucune?|pas de|neutres?|neant|non|inconnue?|unknown|no brand|no name|sin marca)\b|(?:n\/?a|nc|ras|sm|vrac|bio|frais|generique|marque blanche|fait maison|fabrication (?:maison|artisanale)|x+|0)$|[^a-z0-9]*$)/;
const BRAND_SEPARATORS = /[/,;|()=¤\n]| - | ou /;
/** Stemming drops a final "e" only from separate words, and double letters are often misspelt. */
const UNSTABLE_LETTERS = /e|([a-z])(?=\1)/g;
const KEY_TERM_LENGTH = 4;

export function isPlaceholderBrand(brand: string): boolean {
  return PLACEHOLDER_BRAND.test(foldText(brand).trim());
}

/** Splits a brand field into its real brands. */
export function listBrands(brandText: string): Brand[] {
  // "€co+" is the printed spelling of "eco+".
  const foldedText = foldText(brandText).replace("€", "e");
  if (PLACEHOLDER_BRAND.test(foldedText.trim())) return [];
  return foldedText
    .split(BRAND_SEPARATORS)
    .filter((brand) => !PLACEHOLDER_BRAND.test(brand.trim()))
    .map((brand) => listFoldedTerms(brand).filter((term) => !COMPANY_TERMS.has(term)))
    .filter((terms) => terms.length > 0);
}

export function isRetailer(term: string): boolean {
  return RETAILERS.has(term);
}

/** Returns the retailers of which `brand` is a range, each as a brand. */
export function listRetailerBrands(brand: Brand): Brand[] {
  const namedRetailers = brand.length > 1 ? brand.filter(isRetailer).map((term) => [term]) : [];
  const rangeOwners = RETAILER_RANGES.filter(({ range }) => range.join() === brand.join());
  return [...namedRetailers, ...rangeOwners.map(({ retailer }) => retailer)];
}

/** Two brands that `isSameBrand` accepts share at least one of these values. */
export function listBrandKeyTerms(brands: readonly Brand[]): string[] {
  const terms = [...brands.map((brand) => brand.join("")), ...brands.flat()];
  return [...new Set(terms.map((term) => term.slice(0, KEY_TERM_LENGTH)))];
}

function getCompactSpelling(brand: Brand): string {
  return brand.join("").replace(UNSTABLE_LETTERS, "");
}

/**
 * Words match whole, or the brands differ only in spacing. A notice's brand field can be a sentence
 * around the brand, whereas a product's brand adds words only before or after it.
 */
export function isSameBrand(productBrand: Brand, recallBrand: Brand): boolean {
  return (
    containsSequence(recallBrand, productBrand) ||
    containsSequence(productBrand.slice(0, recallBrand.length), recallBrand) ||
    containsSequence(productBrand.slice(-recallBrand.length), recallBrand) ||
    getCompactSpelling(productBrand) === getCompactSpelling(recallBrand)
  );
}
