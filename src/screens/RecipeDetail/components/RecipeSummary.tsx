import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { Column, Row } from "@components/layout/Flex";
import { RecipeBanner } from "@components/recipes/RecipeBanner";
import { RecipeNote } from "@components/recipes/RecipeNote";
import { Text } from "@components/typography/Text";
import { SPACING } from "@constants/theme";
import { listRecipeAllergens, suitsDiet } from "@domain/recipes/dietaryFit";
import type { Recipe } from "@domain/recipes/recipe";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { useRecipeFormatters } from "@hooks/useRecipeFormatters";

const DIETS_BY_STRICTNESS = ["vegan", "vegetarian"] as const;

export function RecipeSummary({ recipe, isTranslated }: { recipe: Recipe; isTranslated: boolean }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { formatList } = useFormatters();
  const { formatDuration } = useRecipeFormatters();
  const diet = DIETS_BY_STRICTNESS.find((candidate) => suitsDiet(recipe, candidate));
  const allergenNames = listRecipeAllergens(recipe).map((id) =>
    t(`safety.allergens.${id}`).toLowerCase(),
  );

  return (
    <Column gap="md" style={styles.summary}>
      <Card padding="none">
        <RecipeBanner recipe={recipe} height={isCompact ? 104 : 148} />
      </Card>
      <Column gap="sm">
        <Text role="heading" variant="heading">
          {recipe.title}
        </Text>
        <Row isWrapping gap="xs">
          <Badge icon="clock-outline" label={formatDuration(recipe.minutes)} />
          {diet ? <Badge tone="primary" icon="leaf" label={t(`recipes.filters.${diet}`)} /> : null}
        </Row>
        {allergenNames.length > 0 ? (
          <RecipeNote
            icon="information-outline"
            text={t("recipes.detail.allergens", { allergens: formatList(allergenNames) })}
          />
        ) : null}
        {isTranslated ? (
          <RecipeNote icon="translate" text={t("recipes.machineTranslated")} />
        ) : null}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: SPACING.xs } });
