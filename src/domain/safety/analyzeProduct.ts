import type { DietaryLabel, Substance } from "@data/safety/substances";
import { LANGUAGES, type Language } from "@data/vocabulary";

import { selectStrongest, summarizeMentions } from "./findings";
import type { DataGap, Finding, ProductAnalysis } from "./productAnalysis";
import {
  findDeclaredSubstances,
  findLabels,
  findParsedSubstances,
  findUndecidedDiets,
  hasProviderAnalysis,
} from "./providerFindings";
import { findMentions, type Mention } from "./text/findMentions";
import { parseText } from "./text/parseText";
import { isOtherContent, isReadable } from "./text/readability";
import type { ProductFacts } from "../product/productFacts";

/** Increment when a rule or a term changes, so that stored analyses are recomputed. */
export const ANALYZER_VERSION = 1;

export const MAX_INGREDIENTS_LENGTH = 20_000;

type TextAnalysis = {
  findings: Finding[];
  /** The substances that the text has any word for, even a negated one or a look-alike. */
  namedSubstances: Set<Substance>;
  isReadable: boolean;
  isOtherContent: boolean;
};

/** The bread of a product labelled gluten-free is not ordinary bread. */
function isExcludedByLabel({ substance, isPreparation }: Mention, labels: DietaryLabel[]): boolean {
  if (!isPreparation) return false;
  if (substance === "gluten") return labels.includes("gluten_free");
  const isMeat = substance === "pork" || substance === "unspecified_meat";
  if (isMeat && labels.includes("vegetarian")) return true;
  return (isMeat || substance === "milk" || substance === "eggs") && labels.includes("vegan");
}

function isInOtherLanguage({ ingredientsLanguageCode }: ProductFacts): boolean {
  return (
    ingredientsLanguageCode !== null && !LANGUAGES.some((code) => code === ingredientsLanguageCode)
  );
}

function analyzeText(
  text: string,
  labels: DietaryLabel[],
  isDeclaredForeign = false,
): TextAnalysis {
  const parsedText = parseText(text);
  const mentions = findMentions(parsedText).filter((item) => !isExcludedByLabel(item, labels));
  return {
    findings: summarizeMentions(text, mentions),
    namedSubstances: new Set(parsedText.terms.map(({ substance }) => substance)),
    isReadable: isReadable(parsedText, isDeclaredForeign),
    isOtherContent: isOtherContent(parsedText),
  };
}

function findInNames(names: (string | null)[], labels: DietaryLabel[]): Finding[] {
  return names
    .flatMap((name) => analyzeText(name?.slice(0, MAX_INGREDIENTS_LENGTH) ?? "", labels).findings)
    .map((finding) => ({ ...finding, evidence: "name" }));
}

/** The provider knows words that we do not, but it also takes "cocoa butter" with a typo for butter. */
function findUnnamedSubstances(facts: ProductFacts, texts: TextAnalysis[]): Finding[] {
  return findParsedSubstances(facts).filter(
    ({ substance }) =>
      !texts.some((text) => text.isReadable && text.namedSubstances.has(substance)),
  );
}

function findDataGap(facts: ProductFacts, texts: TextAnalysis[]): DataGap | null {
  if (texts.some((text) => text.isReadable)) return null;
  if (texts.some((text) => text.isOtherContent)) return "unreadable";
  if (hasProviderAnalysis(facts)) return null;
  if (texts.length === 0) return "no_ingredients";
  return isInOtherLanguage(facts) ? "unsupported_language" : "unreadable";
}

/** Lets the banner quote the translation that is on screen. */
function addLocalizedWords(
  finding: Finding,
  getFindings: (language: Language) => Finding[] | undefined,
): Finding {
  const entries = LANGUAGES.flatMap((language) => {
    const words = getFindings(language)?.find(
      ({ substance, evidence }) => substance === finding.substance && evidence === finding.evidence,
    )?.words;
    return words && words.join() !== finding.words.join() ? [[language, words]] : [];
  });
  return entries.length > 0 ? { ...finding, localizedWords: Object.fromEntries(entries) } : finding;
}

/** Joins the provider's tags with every ingredient text of the product. */
export function analyzeProduct(facts: ProductFacts): ProductAnalysis {
  const labels = findLabels(facts);
  const sourceTexts = [
    ...new Set([facts.ingredientsText, ...Object.values(facts.localizedIngredientsTexts)]),
  ].filter((text) => text !== null);
  const foreignText = isInOtherLanguage(facts) ? facts.ingredientsText : null;
  const analysesByText = new Map(
    sourceTexts
      .filter((text) => text.length <= MAX_INGREDIENTS_LENGTH)
      .map((text) => [text, analyzeText(text, labels, text === foreignText)]),
  );
  const texts = [...analysesByText.values()];
  const dataGap = texts.length < sourceTexts.length ? "too_long" : findDataGap(facts, texts);

  const hasReadText = texts.some((text) => text.isReadable);
  const names = [facts.name, ...Object.values(facts.localizedNames), facts.genericName];
  const findings = selectStrongest([
    ...texts.flatMap((text) => text.findings),
    ...findDeclaredSubstances(facts),
    ...findUnnamedSubstances(facts, texts),
    ...(hasReadText || dataGap ? [] : findUndecidedDiets(facts)),
    ...(hasReadText && !dataGap ? [] : findInNames(names, labels)),
  ]);
  const getLocalizedFindings = (language: Language) =>
    analysesByText.get(facts.localizedIngredientsTexts[language] ?? "")?.findings;
  return {
    findings: findings.map((finding) => addLocalizedWords(finding, getLocalizedFindings)),
    labels,
    dataGap,
  };
}

/** Analyses an item known only by `name`: a manual product, or an item without a barcode. */
export function analyzeName(name: string): ProductAnalysis {
  return { findings: findInNames([name], []), labels: [], dataGap: "no_ingredients" };
}
