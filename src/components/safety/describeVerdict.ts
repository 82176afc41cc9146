import type { TFunction } from "i18next";

import type { Substance } from "@data/safety/substances";
import type { Language, ProfileAllergenId } from "@data/vocabulary";
import type { RestrictedDiet } from "@domain/safety/dietRules";
import type { SafetyReason, SafetyVerdict } from "@domain/safety/verdict";

/** One point of a verdict: "Contains gluten", with "Found in: wheat flour" as a detail. */
export type Statement = { title: string; details: string[] };

export type Wording = {
  t: TFunction;
  language: Language;
  formatList: (items: readonly string[]) => string;
};

const MAX_QUOTED_WORDS = 6;
const UNSTATED_ORIGIN_FLAGS: Substance[] = ["unspecified_meat", "gelatin", "rennet"];

function quoteWords(reasons: SafetyReason[], { language }: Wording): string {
  const words = reasons.flatMap((reason) => reason.localizedWords?.[language] ?? reason.words);
  return [...new Set(words)].slice(0, MAX_QUOTED_WORDS).join(", ");
}

function listSubstances(ids: (Substance | ProfileAllergenId)[], { t, formatList }: Wording) {
  return { substances: formatList([...new Set(ids.map((id) => t(`safety.substances.${id}`)))]) };
}

/** Names the detail that quotes the words of `reason`. */
function getQuoteKey({ evidence, severity, substance, label }: SafetyReason) {
  if (evidence === "name" || evidence === "trace") return evidence;
  if (severity === "conflict" || label === "lactose_free") return "foundIn";
  return UNSTATED_ORIGIN_FLAGS.includes(substance) ? "unstatedOrigin" : "possible";
}

function isQuotable({ words }: SafetyReason): boolean {
  return words.length > 0;
}

function describeQuotes(reasons: SafetyReason[], wording: Wording): string[] {
  const quotableReasons = reasons.filter(isQuotable);
  return [...new Set(quotableReasons.map(getQuoteKey))].map((key) => {
    const matchingReasons = quotableReasons.filter((reason) => getQuoteKey(reason) === key);
    return wording.t(`safety.evidence.${key}`, { words: quoteWords(matchingReasons, wording) });
  });
}

function describeAllergen(
  id: ProfileAllergenId,
  reason: SafetyReason,
  wording: Wording,
): Statement {
  const { t } = wording;
  const sentenceKey = reason.severity === "conflict" ? "safety.contains" : "safety.mayContain";
  const isLactoseFreeDairy = reason.label === "lactose_free" && reason.evidence === "ingredient";
  const source = t(
    `safety.evidence.${reason.evidence === "trace" ? "declaredTraces" : "declared"}`,
  );
  return {
    title: isLactoseFreeDairy
      ? t("safety.lactoseFreeDairy")
      : t(sentenceKey, listSubstances([id], wording)),
    details: [
      ...(isQuotable(reason) ? describeQuotes([reason], wording) : [source]),
      ...(reason.label ? [t(`safety.labels.${reason.label}`)] : []),
    ],
  };
}

/** A conflict settles the diet, so its cautions are left out. */
function describeDiet(
  diet: RestrictedDiet,
  allReasons: SafetyReason[],
  wording: Wording,
): Statement {
  const { t } = wording;
  const conflicts = allReasons.filter(({ severity }) => severity === "conflict");
  const isConflict = conflicts.length > 0;
  const reasons = isConflict ? conflicts : allReasons;
  const title = t(`safety.${isConflict ? "dietConflict" : "dietCaution"}.${diet}`);
  const details = describeQuotes(reasons, wording);

  const unquotedIds = reasons.filter((item) => !isQuotable(item)).map((item) => item.substance);
  if (unquotedIds.length === 0) return { title, details };
  const sentenceKey = isConflict ? "safety.contains" : "safety.mayContain";
  const sentence: string = t(sentenceKey, listSubstances(unquotedIds, wording));
  return {
    title,
    details: [...details, sentence === title ? t("safety.evidence.declared") : sentence],
  };
}

function isPlainTrace({ rule, evidence, label }: SafetyReason): boolean {
  return rule.kind === "allergen" && evidence === "trace" && label === null;
}

/** Returns one statement per rule, conflicts first. Traces of several allergens share one. */
function describeReasons(reasons: SafetyReason[], wording: Wording): Statement[] {
  const dietReasons = reasons.filter(({ rule }) => rule.kind === "diet");
  const traces = reasons.filter(isPlainTrace);
  return reasons.flatMap((reason) => {
    const { rule } = reason;
    if (rule.kind === "diet") {
      return reason === dietReasons[0] ? [describeDiet(rule.id, dietReasons, wording)] : [];
    }
    if (!isPlainTrace(reason)) return [describeAllergen(rule.id, reason, wording)];
    if (reason !== traces[0]) return [];
    const substances = listSubstances(
      traces.map(({ substance }) => substance),
      wording,
    );
    const details = traces.every(isQuotable)
      ? describeQuotes(traces, wording)
      : [wording.t("safety.evidence.declaredTraces")];
    return [{ title: wording.t("safety.mayContain", substances), details }];
  });
}

/** Returns what to tell the shopper about `verdict`, the most important statement first. */
export function describeVerdict(verdict: SafetyVerdict, wording: Wording): Statement[] {
  const { t } = wording;
  const { status, reasons, dataGap, unverifiedCertification } = verdict;
  if (status === "pending") {
    return [{ title: t("safety.pending.title"), details: [t("safety.pending.message")] }];
  }
  if (status === "no_conflict") {
    return [{ title: t("safety.noConflict.title"), details: [t("safety.noConflict.message")] }];
  }
  const statements = describeReasons(reasons, wording);
  if (dataGap) {
    statements.push({ title: t("safety.unverified"), details: [t(`safety.dataGaps.${dataGap}`)] });
  }
  if (unverifiedCertification) {
    statements.push({
      title: t("safety.certification.title"),
      details: [t(`safety.certification.${unverifiedCertification}`)],
    });
  }
  return statements;
}
