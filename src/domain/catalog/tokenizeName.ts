import { LANGUAGES, type Language } from "@data/vocabulary";

import { getTermIndex, type Meaning, type Term } from "./termIndex";
import { getContentWords, stemWord } from "./words";

export type Token = Meaning | { kind: "unknown" };

type TokenizedName = {
  language: Language;
  tokens: Token[];
  /** Recognized words; a loanword counts for half. */
  coverage: number;
};

type NameWords = { lowerCaseName: string; words: string[]; stems: string[] };

const MAX_TERM_WORD_COUNT = 4;
const MIN_LOANWORD_LENGTH = 4;

/** Short words mean different things in each language ("pan", "col"), so they are not borrowed. */
function isLoanword(term: Term, foldedPhrase: string): boolean {
  return (
    foldedPhrase.length >= MIN_LOANWORD_LENGTH &&
    [foldedPhrase, `${foldedPhrase}s`, foldedPhrase.replace(/s$/, "")].includes(term.foldedPhrase)
  );
}

/** Separates terms that share a stem (pâte, pâtes, pâté): by language, accents, then spelling. */
function scoreTerm(term: Term, foldedPhrase: string, name: NameWords, language: Language): number {
  if (term.language !== language && !isLoanword(term, foldedPhrase)) return 0;
  return (
    (term.language === language ? 8 : 1) +
    (name.lowerCaseName.includes(term.phrase.toLowerCase()) ? 3 : 0) +
    (term.foldedPhrase === foldedPhrase ? 2 : 0)
  );
}

function findLongestTerm(
  name: NameWords,
  start: number,
  language: Language,
): { term: Term; wordCount: number } | null {
  const maxWordCount = Math.min(MAX_TERM_WORD_COUNT, name.words.length - start);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const terms = getTermIndex().get(name.stems.slice(start, start + wordCount).join(" "));
    if (!terms) continue;
    const foldedPhrase = name.words.slice(start, start + wordCount).join(" ");
    const scores = terms.map((term) => scoreTerm(term, foldedPhrase, name, language));
    const bestScore = Math.max(...scores);
    const term = terms[scores.indexOf(bestScore)];
    if (term && bestScore > 0) return { term, wordCount };
  }
  return null;
}

function tokenizeInLanguage(name: NameWords, language: Language): TokenizedName {
  const tokens: Token[] = [];
  let coverage = 0;
  let index = 0;
  while (index < name.words.length) {
    const match = findLongestTerm(name, index, language);
    tokens.push(match?.term.meaning ?? { kind: "unknown" });
    if (match) coverage += match.wordCount * (match.term.language === language ? 1 : 0.5);
    index += match?.wordCount ?? 1;
  }
  return { language, tokens, coverage };
}

/** Reads `text` in the language that recognizes most of it; `preferredLanguage` wins a tie. */
export function tokenizeName(text: string, preferredLanguage: Language): TokenizedName {
  const words = getContentWords(text);
  const name = { lowerCaseName: text.toLowerCase(), words, stems: words.map(stemWord) };
  let best = tokenizeInLanguage(name, preferredLanguage);
  for (const language of LANGUAGES) {
    if (language === preferredLanguage || best.coverage === words.length) continue;
    const candidate = tokenizeInLanguage(name, language);
    if (candidate.coverage > best.coverage) best = candidate;
  }
  return best;
}
