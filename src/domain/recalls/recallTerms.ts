import { foldText } from "../text/normalize";

/** Notices use the Latin alphabet only, and this is much faster than a Unicode letter class. */
const FOLDED_WORD = /[a-z0-9]+/g;

const STOP_WORDS = new Set(
  `a au aux avec d dans de des du en et l la le les ou par pour sous sur un une
   and in of the with con del el las los y`.split(/\s+/),
);

/** Words of a title that describe the pack, the sale or the range, not the product. */
const PACK_WORDS = new Set(
  `g gr kg cl ml x bio organic aop aoc igp pot sachet barquette boite bouteille paquet lot piece
   tranche vrac environ env vendu vendue rayon coupe traditionnel trad produit marque
   original classic classique saveur recette`.split(/\s+/),
);

/** Legal forms and trade names, which unrelated brands share and shoppers leave out. */
const COMPANY_WORDS = new Set(
  `e sa sas sarl earl gaec scea ets gmbh co maison ferme fromagerie laiterie boucherie charcuterie
   laboratoire produit`.split(/\s+/),
);

/** A retailer's name stands for all its ranges: "carrefour" for "carrefour le marché". */
const RETAILERS = new Set(
  listTerms(`aldi auchan biocoop carrefour casino cora franprix intermarche leclerc lidl metro
    monoprix netto picard u`),
);

const PLACEHOLDER_BRAND =
  /^(?:(?:produits? |marque )?(?:sans|aucune?|pas de|neutres?|neant|non|inconnue?|unknown|no brand|sin marca)\b|(?:n\/?a|nc|ras|sm|vrac|bio|generique|marque blanche|x+|0)$|[^a-z0-9]*$)/;
const BRAND_SEPARATORS = /[/,;|()¤\n]| - | ou /;
const STARTS_WITH_DIGIT = /^\d|^x\d/;

export function isPlaceholderBrand(brand: string): boolean {
  return PLACEHOLDER_BRAND.test(foldText(brand).trim());
}

/** Makes the singular and the plural equal. */
function stemWord(word: string): string {
  return word.length > 3 && (word.endsWith("s") || word.endsWith("x")) ? word.slice(0, -1) : word;
}

function listFoldedTerms(foldedText: string): string[] {
  const words = foldedText.match(FOLDED_WORD) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map(stemWord);
}

/** Folded, stemmed words without stop words, in their order. */
export function listTerms(text: string): string[] {
  return listFoldedTerms(foldText(text));
}

export function isProductTerm(term: string): boolean {
  return term.length > 1 && !PACK_WORDS.has(term) && !STARTS_WITH_DIGIT.test(term);
}

/** Splits a brand field into its real brands, each as its distinctive terms. */
export function listBrands(brandText: string): string[][] {
  const foldedText = foldText(brandText);
  if (PLACEHOLDER_BRAND.test(foldedText.trim())) return [];
  return foldedText
    .split(BRAND_SEPARATORS)
    .filter((brand) => !PLACEHOLDER_BRAND.test(brand.trim()))
    .map((brand) => listFoldedTerms(brand).filter((term) => !COMPANY_WORDS.has(term)))
    .filter((terms) => terms.length > 0);
}

export function isRetailer(term: string): boolean {
  return RETAILERS.has(term);
}

/** Returns the retailer that a multi-word `brand` starts with. */
export function findRetailer([firstTerm = "", ...otherTerms]: string[]): string | null {
  return otherTerms.length > 0 && isRetailer(firstTerm) ? firstTerm : null;
}
