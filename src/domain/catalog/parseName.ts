import type { FoodForm } from "@data/catalog/foodDefinition";
import type { FoodId } from "@data/catalog/foods";
import type { Language } from "@data/vocabulary";

import { isEdible, isKindOf } from "./food";
import type { Noun } from "./termIndex";
import { tokenizeName, type Token } from "./tokenizeName";

export type ParsedName = {
  /** The noun that says what the thing is: "pasta" in "spinach pasta". */
  head: Noun | null;
  /** Includes "flavoured" when the name holds a second, unrelated noun. */
  forms: FoodForm[];
  /** No known noun stands where the head noun would, so `head` may be only a flavour. */
  isHeadUncertain: boolean;
  hasUnknownWord: boolean;
};

/** The first clause holds the head noun: "Greek yogurt, mandarin". */
const CLAUSE_SEPARATOR = /[,(:]| [-–] /;

/** Foods that lend their name to toiletries and cleaning products. */
const COSMETIC_BASE_IDS: FoodId[] = [
  "milk",
  "cream",
  "butter",
  "vegetable_oil",
  "water",
  "salt",
  "vinegar",
];

function isNoun(token: Token): token is Noun {
  return token.kind === "noun";
}

function removeNegatedTokens(tokens: Token[]): Token[] {
  return tokens.filter((_, index) => tokens[index - 1]?.kind !== "negation");
}

/** English puts the head noun last, before any complement; French and Spanish put it first. */
function orderHeadFirst(tokens: Token[], language: Language): Token[] {
  if (language !== "en") return tokens;
  const linkIndex = tokens.findIndex((token) => token.kind === "link");
  const end = linkIndex > 0 ? linkIndex : tokens.length;
  return [...tokens.slice(0, end).reverse(), ...tokens.slice(end)];
}

/** "Lait pour le corps" and "poulet pour chat" are not food, but "saumon avec peau" is. */
function isNonFoodUse(head: Noun, word: Noun): boolean {
  if (word.food || isEdible(word.storage)) return false;
  if (word.storage.category === "other") return true;
  return head.food
    ? COSMETIC_BASE_IDS.includes(head.food.id)
    : ["dairy", "grocery"].includes(head.storage.category);
}

function selectHead(nouns: Noun[]): Noun | undefined {
  const [first] = nouns;
  if (!first || !isEdible(first.storage)) return first;
  const nonFoodWord = nouns.find((noun) => isNonFoodUse(first, noun));
  // "Fromage comté" is Comté.
  const specificNoun = nouns.findLast((noun) => isKindOf(noun.food, first.food));
  return nonFoodWord ?? specificNoun ?? first;
}

function hasUnknownComplement(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) => token.kind === "link" && tokens[index + 1]?.kind === "unknown",
  );
}

/** In "biscuits au beurre frais" only the butter is fresh; freezing and canning cover the whole. */
function listHeadForms(tokens: Token[]): FoodForm[] {
  const complementIndex = tokens.findIndex(
    (token, index) => token.kind === "link" && tokens[index + 1]?.kind === "noun",
  );
  return tokens.flatMap((token, index) => {
    if (token.kind !== "form") return [];
    const isInComplement = complementIndex > 0 && index > complementIndex;
    return !isInComplement || token.form === "frozen" || token.form === "canned"
      ? [token.form]
      : [];
  });
}

export function parseName(name: string, preferredLanguage: Language): ParsedName {
  const tokens = name.split(CLAUSE_SEPARATOR).flatMap((clause) => {
    const tokenized = tokenizeName(clause, preferredLanguage);
    return orderHeadFirst(removeNegatedTokens(tokenized.tokens), tokenized.language);
  });
  const nouns = tokens.filter(isNoun);
  const head =
    selectHead(nouns) ?? tokens.find((token): token is Noun => token.kind === "cut") ?? null;

  const forms = listHeadForms(tokens);
  const hasFlavour = nouns.some(
    (noun) => noun !== head && !isKindOf(head?.food ?? null, noun.food),
  );
  if (hasFlavour || hasUnknownComplement(tokens)) forms.push("flavoured");

  const tokensBeforeNoun = tokens.slice(0, Math.max(0, tokens.findIndex(isNoun)));
  return {
    head,
    forms,
    isHeadUncertain:
      tokens[0]?.kind === "link" || tokensBeforeNoun.some(({ kind }) => kind === "unknown"),
    hasUnknownWord: tokens.some(({ kind }) => kind === "unknown"),
  };
}
