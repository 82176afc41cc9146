import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Stepper } from "@components/forms/Stepper";
import { Card } from "@components/layout/Card";
import { Row } from "@components/layout/Flex";
import { Text } from "@components/typography/Text";
import { SPACING } from "@constants/theme";
import type { Recipe } from "@domain/recipes/recipe";
import { getServingsRange } from "@domain/recipes/scaling";

type ServingsCardProps = { recipe: Recipe; servings: number; onChange: (servings: number) => void };

export function ServingsCard({ recipe, servings, onChange }: ServingsCardProps) {
  const { t } = useTranslation();
  const { minimum, maximum, step } = getServingsRange(recipe);
  const batchCount = servings / recipe.servings;
  return (
    <Card padding="sm">
      <Row isWrapping justify="space-between" gap="sm">
        <Text variant="bodyStrong" style={styles.text}>
          {t("recipes.detail.servings")}
        </Text>
        <Stepper
          label={t("recipes.detail.servings")}
          value={servings}
          minimum={minimum}
          maximum={maximum}
          onChange={(value) => onChange(servings + (value - servings) * step)}
        />
      </Row>
      {batchCount >= 2 ? (
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {recipe.scalesByBatch
            ? t("recipes.detail.batches", { count: batchCount })
            : t("recipes.detail.largerAmount")}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
