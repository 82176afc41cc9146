import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { Column, Row } from "@components/layout/Flex";
import { RecipeBanner } from "@components/recipes/RecipeBanner";
import { RecipeNote } from "@components/recipes/RecipeNote";
import { Text } from "@components/typography/Text";
import { SPACING } from "@constants/theme";
import type { FoodId } from "@data/catalog/foods";
import type { RecipeMatch } from "@domain/recipes/ranking";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { useRecipeFormatters } from "@hooks/useRecipeFormatters";

export function RecipeCard({ match }: { match: RecipeMatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { formatList } = useFormatters();
  const { formatDuration, listFoodNames } = useRecipeFormatters();

  const { recipe, usedIds, useFirstIds, checkFirstIds, missingIds } = match;
  const soonIds = useFirstIds.filter((foodId) => !checkFirstIds.includes(foodId));
  const freshIds = usedIds.filter((foodId) => !useFirstIds.includes(foodId));
  const joinNames = (foodIds: FoodId[]) => ({ foods: listFoodNames(foodIds).join(", ") });
  const Heading = isCompact ? Column : Row;

  return (
    <Card
      padding="none"
      onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}
    >
      <RecipeBanner recipe={recipe} height={isCompact ? 96 : 124} />
      <Column gap="sm" style={styles.body}>
        <Heading gap={isCompact ? "xxs" : "md"} justify="space-between">
          <Text variant="section">{recipe.title}</Text>
          <RecipeNote icon="clock-outline" text={formatDuration(recipe.minutes)} />
        </Heading>
        <Row isWrapping gap="xs">
          {soonIds.length > 0 ? (
            <Badge tone="warning" label={t("recipes.card.useFirst", joinNames(soonIds))} />
          ) : null}
          {checkFirstIds.length > 0 ? (
            <Badge tone="danger" label={t("recipes.card.checkFirst", joinNames(checkFirstIds))} />
          ) : null}
          {missingIds.length > 0 ? (
            <Badge label={t("recipes.card.missing", joinNames(missingIds))} />
          ) : (
            <Badge tone="primary" label={t("recipes.filters.nothingMissing")} />
          )}
        </Row>
        {freshIds.length > 0 ? (
          <Text variant="secondary" color="textSecondary">
            {t(useFirstIds.length > 0 ? "recipes.card.alsoUses" : "recipes.card.uses", {
              foods: formatList(listFoodNames(freshIds)),
            })}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { padding: SPACING.lg, paddingTop: 14 } });
