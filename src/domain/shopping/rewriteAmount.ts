import { NUMBER_WORDS, PARTITIVE_ARTICLES, UNIT_TERMS } from "@data/quantityTerms";
import type { Language } from "@data/vocabulary";

export const UNIT_WORDS = UNIT_TERMS.flatMap((term) => term.words).join("|");

const AND_A_HALF = "(?:and a half|et demie?|y medi[oa])";
const STARTS_WITH_UNIT = new RegExp(`^(?:${UNIT_WORDS})\\.? `, "i");
/** A unit stands for one of itself only when written in full: "kilo de peras", not "l ail". */
const STARTS_WITH_FULL_UNIT = new RegExp(`^(?=\\p{L}{4})(?:${UNIT_WORDS}) `, "iu");
const HALF_AFTER_UNIT = new RegExp(`^(\\d+) ?(${UNIT_WORDS}) ${AND_A_HALF} `, "i");
const HALF_BEFORE_UNIT = new RegExp(`^(\\d+) ${AND_A_HALF} `, "i");
/** "1kg5" and "1 kg 500", but not the name in "2 l 7 up". */
const DECIMALS_AFTER_UNIT = /^(\d+) ?(kg|l)(?: (?=\d{3} ))?(\d{1,3}) /i;
const MIXED_NUMBER = /\b(\d+) ([13])\/([24])(?!\d)/;

const FRACTIONS: Record<string, string> = { "½": "1/2", "¼": "1/4", "¾": "3/4" };

/** "deux citrons" becomes "2 citrons". A word for a fraction counts only before a unit. */
function replaceNumberWord(text: string, language: Language): string {
  for (const [words, number] of Object.entries(NUMBER_WORDS[language])) {
    const isFraction = number.startsWith("0.");
    const prefix = text.slice(0, words.length + 1).toLowerCase();
    const rest = text.slice(prefix.length);
    const hasPrefix = prefix === `${words} ` || (isFraction && prefix === `${words}-`);
    if (hasPrefix && (!isFraction || STARTS_WITH_UNIT.test(rest))) return `${number} ${rest}`;
  }
  return STARTS_WITH_FULL_UNIT.test(text) ? `1 ${text}` : text;
}

/** Removes a bullet, and an article that states no amount: "- du pain" becomes "pain". */
export function removeLeadingFiller(text: string, language: Language): string {
  return text.replace(/^[-–•*] /, "").replace(PARTITIVE_ARTICLES[language], "");
}

/** Writes the amount in `text` as one number: "kilo y medio de uvas" is "1.5 kilo de uvas". */
export function rewriteAmount(text: string, language: Language): string {
  return replaceNumberWord(text, language)
    .replace(/(\d)['’´](\d)/, "$1.$2") // 1'5 kg
    .replace(/(\d)([½¼¾])/, "$1 $2")
    .replace(/[½¼¾]/, (fraction) => FRACTIONS[fraction] ?? fraction)
    .replace(MIXED_NUMBER, (_text, whole: string, numerator: string, denominator: string) =>
      String(Number(whole) + Number(numerator) / Number(denominator)),
    )
    .replace(HALF_AFTER_UNIT, "$1.5 $2 ")
    .replace(HALF_BEFORE_UNIT, "$1.5 ")
    .replace(DECIMALS_AFTER_UNIT, "$1.$3 $2 ");
}
