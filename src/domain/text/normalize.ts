const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/u;

/** Removes case, accents and ligatures, and keeps punctuation: "Œufs, Crème" is "oeufs, creme". */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(COMBINING_MARKS, "")
    .toLowerCase()
    .replaceAll("œ", "oe")
    .replaceAll("æ", "ae")
    .replaceAll("’", "'");
}

/** Form of `search_text` columns, search input and name keys: folded, with single spaces. */
export function normalizeText(text: string): string {
  return foldText(text).replace(/\s+/g, " ").trim();
}

/** Splits `text` into folded words, without punctuation. */
export function splitWords(text: string): string[] {
  return foldText(text).split(SEPARATORS).filter(Boolean);
}
