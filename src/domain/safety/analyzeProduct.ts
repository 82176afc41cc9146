import type { DietaryLabel } from "@data/safety/substances";
import { LANGUAGES, type Language } from "@data/vocabulary";

import { analyzeText, type TextAnalysis } from "./analyzeText";
import { selectStrongest } from "./findings";
import type { DataGap, Finding, ProductAnalysis } from "./productAnalysis";
import {
  findDeclaredSubstances,
  findLabels,
  findParsedSubstances,
  findUndecidedDiets,
  hasProviderAnalysis,
} from "./providerFindings";
import type { ProductFacts } from "../product/productFacts";

/** Increment when a rule, a term or a stored type changes, so that stored analyses are recomputed. */
export const ANALYZER_VERSION = 2;

export const MAX_INGREDIENTS_LENGTH = 20_000;

function isInOtherLanguage({ ingredientsLanguageCode }: ProductFacts): boolean {
  return (
    ingredientsLanguageCode !== null && !LANGUAGES.some((code) => code === ingredientsLanguageCode)
  );
}

function findInNames(names: (string | null)[], labels: DietaryLabel[]): Finding[] {
  return names
    .filter((name) => name !== null)
    .flatMap((name) => analyzeText(name.slice(0, MAX_INGREDIENTS_LENGTH), labels).findings)
    .map((finding) => ({ ...finding, evidence: "name" }));
}

/** The provider's parser knows more words, but misreads negations, so it only fills the gaps. */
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
  translations: { language: Language; findings: Finding[] }[],
): Finding {
  const entries = translations.flatMap(({ language, findings }) => {
    const words = findings.find(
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
  const needsNames = !hasReadText || dataGap !== null;
  const names = [facts.name, ...Object.values(facts.localizedNames), facts.genericName];
  const findings = selectStrongest([
    ...texts.flatMap((text) => text.findings),
    ...findDeclaredSubstances(facts),
    ...findUnnamedSubstances(facts, texts),
    ...(hasReadText || dataGap ? [] : findUndecidedDiets(facts)),
    ...(needsNames ? findInNames(names, labels) : []),
  ]);
  const translations = LANGUAGES.map((language) => ({
    language,
    findings: [
      ...(analysesByText.get(facts.localizedIngredientsTexts[language] ?? "")?.findings ?? []),
      ...(needsNames ? findInNames([facts.localizedNames[language] ?? null], labels) : []),
    ],
  }));
  return {
    findings: findings.map((finding) => addLocalizedWords(finding, translations)),
    labels,
    dataGap,
  };
}

/** Analyses an item known only by `name`: a manual product, or an item without a barcode. */
export function analyzeName(name: string): ProductAnalysis {
  return { findings: findInNames([name], []), labels: [], dataGap: "no_ingredients" };
}
