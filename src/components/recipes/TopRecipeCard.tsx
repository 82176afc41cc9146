import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useTopRecipeQuery } from "@hooks/recipes";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { useRecipeFormatters } from "@hooks/useRecipeFormatters";

import { getDishArt } from "./dishArt";
import { Card } from "../layout/Card";
import { Column, Row } from "../layout/Flex";
import { Icon } from "../media/Icon";
import { Thumbnail } from "../media/Thumbnail";
import { Text } from "../typography/Text";

/** Home's suggestion. Renders nothing unless a recipe uses food that is due. */
export function TopRecipeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { formatList } = useFormatters();
  const { listFoodNames } = useRecipeFormatters();
  const { data: match } = useTopRecipeQuery();
  if (!match) return null;

  const { recipe, useFirstIds, checkFirstIds } = match;
  const { icon, tint } = getDishArt(recipe);
  return (
    <Card padding="md" onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}>
      <Row gap="md">
        <Thumbnail illustration={icon} background={tint} size={isCompact ? 56 : 76} />
        <Column isFlexible>
          <Text variant="badge" color="accent">
            {t("recipes.top.overline")}
          </Text>
          <Text variant="bodyStrong">{recipe.title}</Text>
          <Text variant="secondary" color="textSecondary">
            {t("recipes.top.uses", { foods: formatList(listFoodNames(useFirstIds)) })}
          </Text>
          {checkFirstIds.length > 0 ? (
            <Text variant="secondaryStrong" color="danger">
              {t("recipes.card.checkFirst", { foods: formatList(listFoodNames(checkFirstIds)) })}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}
