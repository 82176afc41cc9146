import type { RecallSummary } from "./recall";

// The provider publishes everything in lower case, with "¤" and "|" as line breaks.

const LINE_BREAKS = /[¤|\n]/;
const LEADING_BULLET = /^[\s•·*–-]+/;
const TRAILING_PUNCTUATION = /[\s.,;:/-]+$/;
const WORD = /[\p{L}\p{N}]+/gu;
/** A letter that starts the text or a sentence. Short words before a full stop are abbreviations. */
const SENTENCE_START = /(^[«"(\s]*|(?:[^\s.]{4}\.|[!?]) )(\p{L})/gu;
const GLUED_UNIT = /(\d) ?(kg|gr|g|mg|l|cl|ml|cm|mm)(?![\p{L}\p{N}'’])/gu;
const UNIT_SYMBOLS: Partial<Record<string, string>> = { gr: "g", l: "L" };

/** "c4" or "ds3", but not the pack count "x6". */
const MODEL_CODE = /^(?!x\d)[a-z]{1,3}\d/;
/** A vehicle's title is its models, then its type. */
const VEHICLE_MODELS = /^.+?(?= (?:voiture|véhicule|fourgon|motocyclette|camion))/;
/** A longer brand field holds a sentence. */
const MAX_NAME_WORD_COUNT = 8;

const ACRONYMS = new Set(
  `aop aoc igp dlc ddm dluo uht ean gtin msc asc led usb cbd thc pvc stec ue sa sas sarl earl gaec
   vbf vpf xl xxl ii iii iv gt gti`.split(/\s+/),
);
const PROPER_NOUNS = new Set(
  `france europe italie espagne écosse norvège irlande alsace auvergne bretagne normandie provence
   savoie noël listeria escherichia`.split(/\s+/),
);
const PARTICLES = new Set("à au aux d de des du en et l la le les of the and".split(" "));

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function formatWord(word: string): string {
  if (ACRONYMS.has(word) || MODEL_CODE.test(word)) return word.toUpperCase();
  return PROPER_NOUNS.has(word) ? capitalizeWord(word) : word;
}

function splitLines(text: string): string[] {
  return text
    .split(LINE_BREAKS)
    .map((line) => line.replace(LEADING_BULLET, "").replace(/\s+/g, " ").trim())
    .filter(Boolean);
}

function formatSentences(line: string): string {
  return line
    .replace(GLUED_UNIT, (_match, digit: string, unit: string) =>
      [digit, UNIT_SYMBOLS[unit] ?? unit].join("\u00a0"),
    )
    .replace(WORD, formatWord)
    .replace(/(«) | ([»:;!?])/g, "$1\u00a0$2")
    .replace(SENTENCE_START, (_match, prefix: string, letter: string) =>
      prefix.concat(letter.toUpperCase()),
    )
    .replaceAll("'", "’");
}

/** Puts free text in sentence case, one line for each of the provider's. */
export function formatRecallText(text: string): string {
  return splitLines(text).map(formatSentences).join("\n");
}

/** Title case, for brands and shops: "ferme des prés" is "Ferme des Prés". */
export function formatRecallName(name: string): string {
  const lines = splitLines(name);
  const hasSentence = lines.some(
    (line) => !line.includes("/") && line.split(" ").length > MAX_NAME_WORD_COUNT,
  );
  if (hasSentence) return formatSentences(lines.join(", "));
  return lines
    .join(", ")
    .replace(WORD, (word, offset: number) => {
      if (offset > 0 && (PARTICLES.has(word) || word === "s")) return word;
      const isAcronym = ACRONYMS.has(word) || /^[^aeiouy\u00e0-\u00ff]{2,3}$/.test(word);
      return isAcronym ? word.toUpperCase() : capitalizeWord(word);
    })
    .replaceAll("'", "’");
}

/** One line in sentence case, in which the brand and vehicle models keep their capitals. */
export function formatRecallTitle({
  title,
  brand,
  category,
}: Pick<RecallSummary, "title" | "brand" | "category">): string {
  let line = splitLines(title).join(", ").replace(TRAILING_PUNCTUATION, "");
  if (brand)
    line = ` ${line} `
      .split(` ${brand} `)
      .join(` ${formatRecallName(brand)} `)
      .trim();
  if (category === "automotive") {
    line = line.replace(VEHICLE_MODELS, (models) =>
      models.replace(WORD, (word) => capitalizeWord(formatWord(word))),
    );
  }
  return formatSentences(line);
}

/** Lot numbers are printed in capitals: "lot 24a17" is "Lot 24A17". */
export function formatLotText(lotText: string): string {
  const text = lotText.replace(WORD, (word) => (/\d/.test(word) ? word.toUpperCase() : word));
  return formatRecallText(text.replaceAll(" | ", ", "));
}
