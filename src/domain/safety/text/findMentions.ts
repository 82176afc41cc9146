import { isAllergen, type Substance } from "@data/safety/substances";

import type { TermMatch } from "./findTerms";
import type { ParsedText } from "./parseText";
import { hasOwnIngredients, isPreparation, isWholeIngredient } from "./preparations";
import { findQualifiers, type Qualifier } from "./qualifiers";
import { isWord } from "./tokenize";
import { findTraceClauses } from "./traceClauses";
import type { EvidenceKind } from "../productAnalysis";

/** One place where a text names a substance. Offsets are in characters; `endOffset` is exclusive. */
export type Mention = {
  substance: Substance;
  evidence: EvidenceKind;
  /** The term is a preparation such as "bread", whose recipe a free-from label can change. */
  isPreparation: boolean;
  startOffset: number;
  endOffset: number;
};

const IMITATED_SUBSTANCES: Substance[] = [
  "milk",
  "eggs",
  "fish",
  "pork",
  "meat",
  "unspecified_meat",
  "gelatin",
  "honey",
];
const SPECIES_SUBSTANCES: Substance[] = ["pork", "meat", "fish", "crustaceans", "molluscs"];

/** How far, in tokens, a term looks for the words that modify it. */
const CONTEXT_LENGTH = 8;

/** Returns the other terms near `terms[termIndex]` with no punctuation in between. */
function findNeighbours({ tokens, terms }: ParsedText, term: TermMatch, termIndex: number) {
  return terms
    .slice(Math.max(0, termIndex - CONTEXT_LENGTH), termIndex + CONTEXT_LENGTH)
    .filter((other) => {
      const start = Math.min(term.start, other.start);
      const end = Math.max(term.end, other.end);
      return (
        other !== term && end - start <= CONTEXT_LENGTH && tokens.slice(start, end).every(isWord)
      );
    });
}

function isRuledOut(
  text: ParsedText,
  term: TermMatch,
  termIndex: number,
  qualifiers: Map<number, Qualifier>,
): boolean {
  const qualifier = qualifiers.get(term.start);
  if (term.kind === "lookAlikes" || qualifier === "negated") return true;
  if (qualifier === "imitation" && IMITATED_SUBSTANCES.includes(term.substance)) return true;
  if (term.kind === "standalone" && !isWholeIngredient(text, term)) return true;
  // The alcohol of a beer comes from fermentation, so its ingredients do not show it.
  const isFullyListed = term.substance !== "alcohol";
  if (isPreparation(term) && isFullyListed && hasOwnIngredients(text, term)) return true;
  if (!isPreparation(term) && term.substance !== "unspecified_meat") return false;

  return findNeighbours(text, term, termIndex).some((other) => {
    const isNegated = qualifiers.get(other.start) === "negated";
    // "Gluten-free bread", "bière sans alcool".
    if (isNegated) return isPreparation(term) && other.substance === term.substance;
    // "Chicken sausage" states its species.
    const isSpecies = other.kind === "certain" && SPECIES_SUBSTANCES.includes(other.substance);
    return term.substance === "unspecified_meat" && isSpecies && !qualifiers.has(other.start);
  });
}

function getEvidence(term: TermMatch, isTrace: boolean, qualifier?: Qualifier): EvidenceKind {
  if (isTrace || qualifier === "denied") return "trace";
  // A hazelnut flavour can hold enough hazelnut to matter, so only diets get the benefit of doubt.
  const isOnlyFlavour = qualifier === "flavour" && !isAllergen(term.substance);
  const isAmbiguous = term.kind === "ambiguous" || term.kind === "ambiguousPrepared";
  return isAmbiguous || isOnlyFlavour ? "possible" : "ingredient";
}

/** Returns what `text` says is, or may be, in the product, in order. Linear in its length. */
export function findMentions(text: ParsedText): Mention[] {
  const qualifiers = findQualifiers(text);
  const isTrace = findTraceClauses(text);
  return text.terms
    .filter((term, termIndex) => !isRuledOut(text, term, termIndex, qualifiers))
    .map((term) => ({
      substance: term.substance,
      evidence: getEvidence(term, isTrace[term.start] === true, qualifiers.get(term.start)),
      isPreparation: isPreparation(term),
      startOffset: text.tokens[term.start]?.startOffset ?? 0,
      endOffset: text.tokens[term.end - 1]?.endOffset ?? 0,
    }));
}
