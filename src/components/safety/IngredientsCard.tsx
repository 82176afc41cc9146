import { useTranslation } from "react-i18next";

import { useProfile } from "@contexts/ProfileContext";
import type { ProductFacts } from "@domain/product/productFacts";
import { MAX_INGREDIENTS_LENGTH } from "@domain/safety/analyzeProduct";
import { highlightIngredients, selectIngredientsText } from "@domain/safety/highlightIngredients";
import type { ProductAnalysis } from "@domain/safety/productAnalysis";
import { getSafetyVerdict } from "@domain/safety/verdict";

import { AllergenChips } from "./AllergenChips";
import { HighlightedIngredients } from "./HighlightedIngredients";
import { Card } from "../layout/Card";
import { Text } from "../typography/Text";

type IngredientsCardProps = { facts: ProductFacts; analysis: ProductAnalysis };

export function IngredientsCard({ facts, analysis }: IngredientsCardProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { reasons } = getSafetyVerdict(analysis, profile);
  const text = selectIngredientsText(facts, profile.language);

  return (
    <Card gap="md">
      <Text role="heading" variant="bodyStrong">
        {t("safety.ingredients.title")}
      </Text>
      <AllergenChips findings={analysis.findings} reasons={reasons} />
      {text !== null && text.length <= MAX_INGREDIENTS_LENGTH ? (
        <HighlightedIngredients segments={highlightIngredients(text, analysis, reasons)} />
      ) : (
        <Text variant="secondary" color="textSecondary">
          {t(text === null ? "safety.ingredients.missing" : "safety.dataGaps.too_long")}
        </Text>
      )}
    </Card>
  );
}
