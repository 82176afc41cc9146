import {
  ALCOHOLIC_CATEGORY_TAG,
  ALLERGEN_TAGS,
  BROAD_INGREDIENT_TAGS,
  DIET_STATUS_TAGS,
  FULLY_RECOGNIZED_TAG,
  LABEL_TAGS,
  NON_ALCOHOLIC_CATEGORY_PREFIX,
} from "@data/safety/providerTags";
import { DIETARY_LABELS, type DietaryLabel, type Substance } from "@data/safety/substances";
import { ALLERGEN_IDS } from "@data/vocabulary";

import type { EvidenceKind, Finding } from "./productAnalysis";
import { findMentions } from "./text/findMentions";
import { parseText } from "./text/parseText";
import { isReadable } from "./text/readability";
import type { ProductFacts } from "../product/productFacts";
import { splitWords } from "../text/normalize";

/** The share of ingredient tags that the provider must have recognised in an unreadable text. */
const MIN_RECOGNIZED_TAG_SHARE = 0.5;

function removeLanguagePrefix(tag: string): string {
  return tag.replace(/^[a-z]{2}:/, "");
}

function createFinding(substance: Substance, evidence: EvidenceKind): Finding {
  return { substance, evidence, words: [] };
}

/** Reads tags as text, since an untranslated one ("fr:avoine") is a contributor's own words. */
function findInTagNames(tags: string[]): Finding[] {
  return findMentions(parseText(tags.map(removeLanguagePrefix).join(". ")))
    .filter(({ isPreparation }) => !isPreparation)
    .map(({ substance, evidence }) => createFinding(substance, evidence));
}

function findInAllergenTags(tags: string[]): Finding[] {
  const taggedIds = ALLERGEN_IDS.filter((id) => tags.includes(ALLERGEN_TAGS[id]));
  const otherTags = tags.filter((tag) => !taggedIds.some((id) => ALLERGEN_TAGS[id] === tag));
  return [...taggedIds.map((id) => createFinding(id, "ingredient")), ...findInTagNames(otherTags)];
}

function findInCategories(tags: string[]): Finding[] {
  if (!tags.includes(ALCOHOLIC_CATEGORY_TAG)) return [];
  // The provider files alcohol-free beer under both.
  const isAlcoholFree = tags.some((tag) => tag.startsWith(NON_ALCOHOLIC_CATEGORY_PREFIX));
  return [createFinding("alcohol", isAlcoholFree ? "possible" : "ingredient")];
}

/** Returns what the provider declares: allergens, traces, additives, category and diet statuses. */
export function findDeclaredSubstances(facts: ProductFacts): Finding[] {
  const statusTags = facts.ingredientAnalysisTags;
  return [
    ...findInAllergenTags(facts.allergenTags),
    ...findInAllergenTags(facts.traceTags).map(({ substance }) =>
      createFinding(substance, "trace"),
    ),
    ...findInTagNames(facts.additiveTags),
    ...findInCategories(facts.categoryTags),
    ...DIET_STATUS_TAGS.flatMap(({ flag, no, maybe }) => {
      if (statusTags.includes(no)) return [createFinding(flag, "ingredient")];
      return statusTags.includes(maybe) ? [createFinding(flag, "possible")] : [];
    }),
  ];
}

/** Returns the substances among the ingredients that the provider parsed and translated. */
export function findParsedSubstances({ ingredientTags }: ProductFacts): Finding[] {
  return findInTagNames(
    ingredientTags.filter((tag) => tag.startsWith("en:") && !BROAD_INGREDIENT_TAGS.includes(tag)),
  );
}

/** Returns a caution for each diet that the provider could not decide. */
export function findUndecidedDiets({ ingredientAnalysisTags }: ProductFacts): Finding[] {
  return DIET_STATUS_TAGS.filter(({ unknown }) => ingredientAnalysisTags.includes(unknown)).map(
    ({ flag }) => createFinding(flag, "possible"),
  );
}

function isKnownIngredientTag(tag: string): boolean {
  return /^en:e\d{3}/.test(tag) || isReadable(parseText(removeLanguagePrefix(tag)));
}

/**
 * Tells whether the provider understood the ingredients. It translates what it recognises to "en:"
 * tags and keeps the rest under the text's language, so "en:" proves nothing for an English record.
 */
export function hasProviderAnalysis(facts: ProductFacts): boolean {
  const tags = facts.ingredientTags;
  if (tags.length === 0) return false;
  if (facts.ingredientAnalysisTags.includes(FULLY_RECOGNIZED_TAG)) return true;
  const englishTags = tags.filter((tag) => tag.startsWith("en:"));
  const isParsedAsEnglish = englishTags.length === tags.length;
  const recognizedTags = isParsedAsEnglish ? englishTags.filter(isKnownIngredientTag) : englishTags;
  return recognizedTags.length / tags.length >= MIN_RECOGNIZED_TAG_SHARE;
}

export function findLabels({ labelTags }: ProductFacts): DietaryLabel[] {
  const names = labelTags.map((tag) => splitWords(removeLanguagePrefix(tag)).join("-"));
  return DIETARY_LABELS.filter((label) => LABEL_TAGS[label].some((name) => names.includes(name)));
}
