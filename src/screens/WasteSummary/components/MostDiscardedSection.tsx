import { useTranslation } from "react-i18next";

import { Badge } from "@components/feedback/Badge";
import { Notice } from "@components/feedback/Notice";
import { FoodThumbnail } from "@components/food/FoodThumbnail";
import { Column } from "@components/layout/Flex";
import { ListRow } from "@components/layout/ListRow";
import { RowGroup } from "@components/layout/RowGroup";
import { SectionHeader } from "@components/layout/SectionHeader";
import { Text } from "@components/typography/Text";
import { useProfile } from "@contexts/ProfileContext";
import { getFoodName } from "@domain/catalog/food";
import { countItems, type DiscardedFood } from "@domain/waste/wasteSummary";
import { useFormatters } from "@hooks/useFormatters";

function DiscardedFoodRow({ food }: { food: DiscardedFood }) {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { formatNumber, formatPercent } = useFormatters();
  const itemCount = countItems(food);
  return (
    <ListRow
      accessible
      title={food.foodId ? getFoodName(food.foodId, language) : food.name}
      subtitle={t("upkeep.waste.outOf", {
        discarded: formatNumber(food.discardedCount),
        total: formatNumber(itemCount),
      })}
      leading={<FoodThumbnail foodId={food.foodId} category={food.category} />}
      value={<Badge tone="accent" label={formatPercent(food.discardedCount / itemCount)} />}
    />
  );
}

export function MostDiscardedSection({ foods }: { foods: DiscardedFood[] }) {
  const { t } = useTranslation();
  if (foods.length === 0) {
    return (
      <Notice
        tone="primary"
        icon="leaf"
        title={t("upkeep.waste.noWasteTitle")}
        message={t("upkeep.waste.noWasteMessage")}
      />
    );
  }
  return (
    <Column gap="sm">
      <SectionHeader title={t("upkeep.waste.mostDiscarded")} />
      <RowGroup>
        {foods.map((food) => (
          <DiscardedFoodRow key={`${food.foodId} ${food.name}`} food={food} />
        ))}
      </RowGroup>
      <Text variant="secondary" color="textSecondary" align="center">
        {t("upkeep.waste.tip")}
      </Text>
    </Column>
  );
}
