import { stemWord } from "../catalog/words";
import { foldText } from "../text/normalize";

/** Notices use the Latin alphabet only, and this is much faster than a Unicode letter class. */
const FOLDED_WORD = /[a-z0-9]+/g;
const DIGIT = /\d/;
/** "Sans sucres ajoutés" is on unrelated products of one brand, and names none of them. */
const FREE_FROM_CLAIM = /\bsans [a-z]+(?: ajout[a-z]+)?/g;
/** A term this long equals any term that starts with it. */
export const MIN_PREFIX_LENGTH = 5;

/** "The" is not listed, since it is also the folded "thé". */
const STOP_WORDS = new Set(
  `a au aux avec d dans de des du en et l la le les ma mes mon ou par pour s sous sur un une
   and in of with con del el las los y`.split(/\s+/),
);

const ABBREVIATIONS = new Map([
  ["st", "saint"],
  ["ste", "sainte"],
  ["jbon", "jambon"],
  ["choc", "chocolat"],
]);

/** Words of a title that describe the pack, the sale or the range, not the product. */
const PACK_TERMS = new Set(
  listTerms(`g gr kg cl ml x bio biologique organic aop aoc igp msc asc pot sachet barquette boite
    bouteille bocal brique etui paquet pack format lot piece tranche vrac environ env vendu rayon
    coupe traditionnel trad produit marque original classic classique saveur recette flavor flavour
    gout facon qualite superieur extra veritable mini maxi origine france francais francaise`),
);

/** Stemmed words without stop words, in their order. `foldedText` is `foldText` output. */
export function listFoldedTerms(foldedText: string): string[] {
  return (foldedText.match(FOLDED_WORD) ?? [])
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => stemWord(ABBREVIATIONS.get(word) ?? word));
}

export function listTerms(text: string): string[] {
  return listFoldedTerms(foldText(text));
}

/** The terms of a product's name or a recall's title, which may include the brand. */
export function listNameTerms(name: string): string[] {
  return listFoldedTerms(foldText(name).replace(FREE_FROM_CLAIM, ""));
}

export function isProductTerm(term: string): boolean {
  return term.length > 1 && !PACK_TERMS.has(term) && !DIGIT.test(term);
}

/** "baton" is "batonnet", and "choco" is "chocolat". */
export function isSameTerm(first: string, second: string): boolean {
  if (first.length < MIN_PREFIX_LENGTH || second.length < MIN_PREFIX_LENGTH)
    return first === second;
  return first.startsWith(second) || second.startsWith(first);
}

export function containsSequence(terms: readonly string[], sequence: readonly string[]): boolean {
  return terms.some(
    (term, start) =>
      term === sequence[0] && sequence.every((other, offset) => terms[start + offset] === other),
  );
}
