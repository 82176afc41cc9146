import Decimal from "decimal.js";

import { NUMBER_LABELS, NUMBERED_PRODUCT_NAMES, UNIT_TERMS } from "@data/quantityTerms";
import type { Language, Unit } from "@data/vocabulary";

import { removeLeadingFiller, rewriteAmount, UNIT_WORDS } from "./rewriteAmount";
import { parseDecimalInput } from "../input/decimalInput";
import { getDecimalSeparator } from "../input/fieldSchemas";
import type { Amount } from "../money/money";
import { foldText, splitWords } from "../text/normalize";

/** `amount` is `null` if the text states none. Its quantity is not checked against the limits. */
export type QuickAddText = { name: string; amount: Amount | null };

/** Above this, a bare number after a name is part of it: "Pastis 51". */
const MAX_TRAILING_COUNT = 24;

const NUMBER = String.raw`(?<number>\d+/[1-9]\d*|\d*[.,]\d+|\d+)`;
const UNIT = `(?<unit>${UNIT_WORDS})\\.?`;
const PACK_SIZE = String.raw`(?<packSize>[\d.,]+ ?(?:${UNIT_WORDS}))`;
const PREPOSITION = "(?:of |de |d['’] ?)?";
const NAME = String.raw`(?<name>.*?[^\s,:])`;

function compilePatterns(sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(`^${source}$`, "i"));
}

// Tried in order. Each has the groups `number` and `name`, and may have `unit` or `packSize`.
const LEADING_AMOUNT_PATTERNS = compilePatterns([
  `${NUMBER} ?[x×*] ?${PACK_SIZE} ${PREPOSITION}${NAME}`, // 6 x 1,5 l eau
  `${NUMBER} ?(?:de )?${UNIT} ${PREPOSITION}${NAME}`, // 500g de farine
  `${NUMBER} ?[x×*] ${NAME}`, // 2x milk
  `[x×]${NUMBER} ${NAME}`, // x2 milk
  `${NUMBER} ${PREPOSITION}${NAME}`, // 6 œufs, 2 de leche
]);
const TRAILING_AMOUNT_PATTERNS = compilePatterns([
  `${NAME},? ${NUMBER} ?[x×*] ?${PACK_SIZE}`, // eau 6x1,5l
  `${NAME},? \\(?[x×*] ?${NUMBER}\\)?`, // milk x2
  `${NAME},? ${NUMBER} ?[x×]`, // milk 2x
  `${NAME}[,:]? \\(?${NUMBER} ?${UNIT}\\)?`, // pommes 2 kg
  `${NAME}[,:]? \\(?(?<number>(?<bareCount>[1-9]\\d?))\\)?`, // yaourts 4
]);
const AMOUNT_WITHOUT_NAME = new RegExp(`^${NUMBER} ?${UNIT}$`, "i");

/** Leaves a first word that has a capital of its own, such as "pH" or "iPhone". */
function capitalizeName(name: string): string {
  return name.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

function startsWithNumberedName(text: string): boolean {
  return NUMBERED_PRODUCT_NAMES.some((pattern) => pattern.test(foldText(text)));
}

function parseNumber(text: string, unitWord: string | undefined, language: Language): Decimal {
  const [numerator, denominator] = text.split("/");
  if (numerator && denominator) return new Decimal(numerator).dividedBy(denominator);
  const input = parseDecimalInput(text, getDecimalSeparator(language));
  if (input.status === "valid") return input.value;
  // What remains is "1.500" or "1,500". Nobody shops for 1.5 g, or for 1,500 kg.
  const { unit, factor } = getUnitTerm(unitWord);
  const isSmallUnit = (unit === "g" || unit === "ml") && factor === "1";
  return new Decimal(text.replace(/[.,]/, isSmallUnit ? "" : "."));
}

function getUnitTerm(unitWord: string | undefined): { unit: Unit; factor: string } {
  const word = unitWord?.toLowerCase() ?? "";
  return UNIT_TERMS.find((term) => term.words.includes(word)) ?? { unit: "pcs", factor: "1" };
}

function isCountPartOfName(name: string, count: string): boolean {
  const words = splitWords(name);
  const lastWord = words.at(-1) ?? "";
  const isCombinedProduct = /^(in|en)$/.test(lastWord);
  return (
    Number(count) > MAX_TRAILING_COUNT || NUMBER_LABELS.includes(lastWord) || isCombinedProduct
  );
}

/** Splits a typed line such as "2 kg pommes" or "milk x2" into a name and an amount. */
export function parseQuickAddText(typedText: string, language: Language): QuickAddText {
  const plainText = removeLeadingFiller(typedText.replace(/\s+/g, " ").trim(), language);
  if (AMOUNT_WITHOUT_NAME.test(plainText)) return { name: "", amount: null };

  const hasNumberedName = startsWithNumberedName(plainText);
  const patterns = hasNumberedName
    ? TRAILING_AMOUNT_PATTERNS
    : [...LEADING_AMOUNT_PATTERNS, ...TRAILING_AMOUNT_PATTERNS];
  const text = hasNumberedName ? plainText : rewriteAmount(plainText, language);

  for (const pattern of patterns) {
    const { number, unit: unitWord, name, packSize, bareCount } = pattern.exec(text)?.groups ?? {};
    if (!number || !name) continue;
    if (bareCount && isCountPartOfName(name, bareCount)) continue;
    const { unit, factor } = getUnitTerm(unitWord);
    const quantity = parseNumber(number, unitWord, language).times(factor).toDecimalPlaces(3);
    return {
      name: capitalizeName(packSize ? `${name} ${packSize}` : name),
      amount: { quantity: quantity.toFixed(), unit },
    };
  }
  return { name: capitalizeName(plainText), amount: null };
}
