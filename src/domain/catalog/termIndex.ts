import type { FoodForm } from "@data/catalog/foodDefinition";
import { FOODS, type Food } from "@data/catalog/foods";
import { parsePhrases } from "@data/catalog/parseLists";
import { FRESH_MEAT, type Storage } from "@data/catalog/storage";
import { BAKERY_WORDS } from "@data/catalog/words/bakeryWords";
import { DAIRY_WORDS } from "@data/catalog/words/dairyWords";
import { DRINK_WORDS } from "@data/catalog/words/drinkWords";
import { FORM_WORDS } from "@data/catalog/words/formWords";
import { GROCERY_WORDS } from "@data/catalog/words/groceryWords";
import { MEAT_WORDS } from "@data/catalog/words/meatWords";
import {
  CUT_WORDS,
  DESCRIPTOR_WORDS,
  LINK_WORDS,
  NEGATION_WORDS,
} from "@data/catalog/words/modifierWords";
import { NON_FOOD_WORDS } from "@data/catalog/words/nonFoodWords";
import { PRODUCE_WORDS } from "@data/catalog/words/produceWords";
import type { WordList } from "@data/catalog/words/wordList";
import { LANGUAGES, type Language } from "@data/vocabulary";

import { getContentWords, stemWord } from "./words";
import { createLazyValue } from "../text/createLazyValue";

/** A catalog food, or a word that tells only the aisle. */
export type Noun = { kind: "noun" | "cut"; food: Food | null; storage: Storage };

export type Meaning =
  | Noun
  | { kind: "form"; form: FoodForm }
  | { kind: "link" }
  | { kind: "negation" }
  | { kind: "descriptor" };

export type Term = {
  meaning: Meaning;
  language: Language;
  phrase: string;
  /** The content words of `phrase`, joined by spaces. */
  foldedPhrase: string;
};

/** Terms by their stems, joined by spaces. Terms that share a key are in order of precedence. */
type TermIndex = Map<string, Term[]>;

const AISLE_WORD_LISTS = [
  ...PRODUCE_WORDS,
  ...MEAT_WORDS,
  ...DAIRY_WORDS,
  ...BAKERY_WORDS,
  ...GROCERY_WORDS,
  ...DRINK_WORDS,
  ...NON_FOOD_WORDS,
];

/** Labels often omit these: "chocolat lait" is "chocolat au lait". */
const OPTIONAL_WORDS = new Set(["a", "au", "aux", "con", "para", "pour"]);

function addTerm(index: TermIndex, words: string[], term: Omit<Term, "foldedPhrase">): void {
  const key = words.map(stemWord).join(" ");
  const terms = index.get(key) ?? [];
  terms.push({ ...term, foldedPhrase: words.join(" ") });
  index.set(key, terms);
}

function addFood(index: TermIndex, food: Food): void {
  const meaning: Noun = { kind: "noun", food, storage: food };
  for (const language of LANGUAGES) {
    for (const phrase of [food.names[language], ...food.synonyms[language]]) {
      const words = getContentWords(phrase);
      const requiredWords = words.filter((word) => !OPTIONAL_WORDS.has(word));
      addTerm(index, words, { meaning, language, phrase });
      if (requiredWords.length < words.length) {
        addTerm(index, requiredWords, { meaning, language, phrase });
      }
    }
  }
}

function addWordList(index: TermIndex, wordList: WordList, meaning: Meaning): void {
  for (const language of LANGUAGES) {
    for (const phrase of parsePhrases(wordList[language])) {
      addTerm(index, getContentWords(phrase), { meaning, language, phrase });
    }
  }
}

export const getTermIndex = createLazyValue(() => {
  const index: TermIndex = new Map();
  for (const food of FOODS) addFood(index, food);
  for (const wordList of AISLE_WORD_LISTS) {
    addWordList(index, wordList, { kind: "noun", food: null, storage: wordList.storage });
  }
  addWordList(index, CUT_WORDS, { kind: "cut", food: null, storage: FRESH_MEAT });
  for (const [form, wordList] of Object.entries(FORM_WORDS)) {
    addWordList(index, wordList, { kind: "form", form: form as FoodForm });
  }
  addWordList(index, LINK_WORDS, { kind: "link" });
  addWordList(index, NEGATION_WORDS, { kind: "negation" });
  addWordList(index, DESCRIPTOR_WORDS, { kind: "descriptor" });
  return index;
});
