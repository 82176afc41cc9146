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

/** A hyphen at the end of a printed line, or a soft hyphen. */
const LINE_END_HYPHEN = /^(?:-\s+|\u00AD)$/;

/** Lets the first part of "noi- settes" also match as the whole word. */
function addUnhyphenatedForms(text: string, tokens: Token[]): void {
  const words = tokens.filter(isWord);
  words.forEach((word, index) => {
    const nextWord = words[index + 1];
    if (!nextWord || !LINE_END_HYPHEN.test(text.slice(word.endOffset, nextWord.startOffset)))
      return;
    word.forms.push(...listWordForms(`${word.forms[0]}${nextWord.forms[0]}`));
    word.endOffset = nextWord.endOffset;
  });
}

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
  addUnhyphenatedForms(text, tokens);
  return tokens;
}

export function isWord(token: Token | undefined): boolean {
  return token?.kind === "word";
}
