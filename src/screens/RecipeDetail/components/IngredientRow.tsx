import { useTranslation } from "react-i18next";

import { Badge } from "@components/feedback/Badge";
import { FoodThumbnail } from "@components/food/FoodThumbnail";
import { Row } from "@components/layout/Flex";
import { ListRow } from "@components/layout/ListRow";
import { Text } from "@components/typography/Text";
import { useProfile } from "@contexts/ProfileContext";
import { getFood } from "@domain/catalog/food";
import { needsLabelCheck } from "@domain/recipes/dietaryFit";
import { findSubstituteId, type IngredientStock } from "@domain/recipes/ingredientStock";
import type { Ingredient } from "@domain/recipes/recipe";
import type { StockItem } from "@domain/stock/stockItem";
import { useRecipeFormatters } from "@hooks/useRecipeFormatters";

const MARKS = {
  fresh: { key: "inStock", tone: "primary", icon: "check" },
  soon: { key: "useFirst", tone: "warning", icon: "check" },
  expired: { key: "checkFirst", tone: "danger", icon: "eye-outline" },
  missing: { key: "missing", tone: "neutral", icon: undefined },
} as const;

type IngredientRowProps = {
  ingredient: Ingredient;
  stock: IngredientStock<StockItem> | undefined;
  onShowItems: (items: StockItem[]) => void;
};

export function IngredientRow({ ingredient, stock, onShowItems }: IngredientRowProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { formatAmount } = useRecipeFormatters();
  const { foodId, amount } = ingredient;
  const { names, isStaple } = getFood(foodId);
  const { usableItems = [], excludedItems = [] } = stock ?? {};
  const items = [...usableItems, ...excludedItems].map(({ item }) => item);
  const [firstUsable] = usableItems;
  const { key, tone, icon } = MARKS[firstUsable?.state ?? "missing"];

  return (
    <ListRow
      title={names[profile.language]}
      subtitle={amount ? formatAmount(amount) : t("recipes.ingredient.toTaste")}
      leading={<FoodThumbnail foodId={foodId} size={40} />}
      value={
        isStaple ? null : <Badge label={t(`recipes.ingredient.${key}`)} tone={tone} icon={icon} />
      }
      accessibilityHint={items.length > 0 ? t("recipes.mapping.hint") : undefined}
      onPress={items.length > 0 ? () => onShowItems(items) : undefined}
    >
      {firstUsable && findSubstituteId(firstUsable.item, foodId) ? (
        <Text variant="secondary" color="textSecondary">
          {t("recipes.ingredient.substitute", { name: firstUsable.item.name })}
        </Text>
      ) : null}
      {needsLabelCheck(foodId, profile) ? (
        <Row>
          <Badge tone="warning" icon="text-search" label={t("recipes.ingredient.checkLabel")} />
        </Row>
      ) : null}
      {excludedItems.map(({ item, reason }) => (
        <Text key={item.id} variant="secondaryStrong" color="danger">
          {t(`recipes.ingredient.${reason}`, { name: item.name })}
        </Text>
      ))}
    </ListRow>
  );
}
