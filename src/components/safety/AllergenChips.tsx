import { useTranslation } from "react-i18next";

import { isAllergen } from "@data/safety/substances";
import type { Finding } from "@domain/safety/productAnalysis";
import type { SafetyReason } from "@domain/safety/verdict";

import { STATUS_STYLES } from "./statusStyles";
import { Badge } from "../feedback/Badge";
import { Row } from "../layout/Flex";

type AllergenChipsProps = { findings: Finding[]; reasons: SafetyReason[] };

/** The allergens of a product, then its traces. Those that the profile avoids are coloured. */
export function AllergenChips({ findings, reasons }: AllergenChipsProps) {
  const { t } = useTranslation();
  const chips = findings.flatMap(({ substance, evidence }) => {
    const reason = reasons.find((candidate) => candidate.substance === substance);
    const isDeclared = evidence === "ingredient" || evidence === "trace";
    if (!isAllergen(substance) || !(isDeclared || reason)) return [];
    const isIngredient = evidence === "ingredient";
    const label = isIngredient
      ? t(`safety.allergens.${substance}`)
      : t("safety.mayContain", { substances: t(`safety.substances.${substance}`) });
    return [{ label, isIngredient, tone: reason && STATUS_STYLES[reason.severity].tone }];
  });
  if (chips.length === 0) return null;

  const orderedChips = [
    ...chips.filter(({ isIngredient }) => isIngredient),
    ...chips.filter(({ isIngredient }) => !isIngredient),
  ];
  return (
    <Row isWrapping gap="sm">
      {orderedChips.map(({ label, tone }) => (
        <Badge key={label} label={label} tone={tone} />
      ))}
    </Row>
  );
}
