import { foldText, splitWords } from "../text/normalize";

const STOP_WORDS = new Set(
  `a au aux avec d dans de des du en et l la le les ou par pour sous sur un une
   and in of the with con del el las los y`.split(/\s+/),
);

/** Words of a title that describe the pack or the sale, not the product. */
const PACK_WORDS = new Set(
  `g gr kg cl ml x bio organic aop aoc igp pot sachet barquette boite bouteille paquet lot piece
   tranche vrac environ env vendu vendue rayon coupe traditionnel trad produit marque`.split(/\s+/),
);

/** Words that many unrelated brands share. They never identify one alone. */
const GENERIC_BRAND_WORDS = new Set(
  `sa sas sarl earl gaec scea ets gmbh co france marque bio maison ferme fromagerie laiterie
   boucherie charcuterie traiteur laboratoire atelier vrac`.split(/\s+/),
);

const PLACEHOLDER_BRAND =
  /^(?:(?:produits? |marque )?(?:sans|aucune?|pas de|neutres?|neant|non|inconnue?|unknown|no brand|sin marca)\b|(?:n\/?a|nc|ras|sm|vrac|generique|marque blanche|x+|0)$|[^a-z0-9]*$)/;
const BRAND_SEPARATORS = /[/,;|()¤\n]| - | ou /;
const STARTS_WITH_DIGIT = /^\d|^x\d/;

export function isPlaceholderBrand(brand: string): boolean {
  return PLACEHOLDER_BRAND.test(foldText(brand).trim());
}

/** Makes the singular and the plural equal. */
function stemWord(word: string): string {
  return word.length > 3 && /[sx]$/.test(word) ? word.slice(0, -1) : word;
}

/** Folded, stemmed words without stop words, in their order. */
export function listTerms(text: string): string[] {
  return splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map(stemWord);
}

export function isProductTerm(term: string): boolean {
  return term.length > 1 && !PACK_WORDS.has(term) && !STARTS_WITH_DIGIT.test(term);
}

/** Splits a brand field into its real brands, each as its distinctive terms. */
export function listBrands(brandText: string | null): string[][] {
  if (brandText === null || isPlaceholderBrand(brandText)) return [];
  return brandText
    .split(BRAND_SEPARATORS)
    .filter((brand) => !isPlaceholderBrand(brand))
    .map((brand) => listTerms(brand).filter((term) => !GENERIC_BRAND_WORDS.has(term)))
    .filter((terms) => terms.length > 0);
}
