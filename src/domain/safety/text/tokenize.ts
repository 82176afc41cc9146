import { listWordForms } from "./spelling";

type Punctuation = "," | "." | ":" | "(" | ")" | "%";

export type Token = {
  kind: "word" | "number" | Punctuation;
  /** The folded spellings that a phrase can match. */
  forms: string[];
  /** Character offsets in the text; `endOffset` is exclusive. */
  startOffset: number;
  endOffset: number;
};

// Whatever this skips (spaces, hyphens, apostrophes, the provider's underscores) separates words.
const TOKEN_PATTERN =
  /((?:(?![ªº])[\p{L}\p{M}])+)|(\d+(?:[.,]\d+)?)|\s[-–—]\s|[,;/+•·|.!?:()[\]{}%&\n]/gu;

const PUNCTUATION_KINDS: Record<string, Punctuation> = {
  ".": ".",
  "!": ".",
  "?": ".",
  ":": ":",
  "%": "%",
  "(": "(",
  "[": "(",
  "{": "(",
  ")": ")",
  "]": ")",
  "}": ")",
};

/** Splits `text` into words, numbers and punctuation. Any list separator has the kind ",". */
export function tokenize(text: string): Token[] {
  // In a text with commas, a line break is where the pack's line ended, often inside a phrase.
  const isLineBreakSeparator = !text.includes(",");
  const tokens: Token[] = [];
  for (const { 0: source, 1: word, 2: number, index: startOffset } of text.matchAll(
    TOKEN_PATTERN,
  )) {
    const endOffset = startOffset + source.length;
    if (word || source === "&") {
      tokens.push({ kind: "word", forms: listWordForms(word ?? "and"), startOffset, endOffset });
    } else if (number) {
      tokens.push({ kind: "number", forms: number.split(/[.,]/, 1), startOffset, endOffset });
    } else if (source !== "\n" || isLineBreakSeparator) {
      const kind = PUNCTUATION_KINDS[source] ?? ",";
      tokens.push({ kind, forms: [kind], startOffset, endOffset });
    }
  }
  return tokens;
}

export function isWord(token: Token | undefined): boolean {
  return token?.kind === "word";
}
