import seedling from "@iconify-icons/fluent-emoji-flat/seedling";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { getFoodIllustration } from "@components/food/getFoodIllustration";
import { ScrollContent } from "@components/layout/ScrollContent";

const SATELLITE_FOOD_IDS = ["banana", "cheese", "broccoli", "bread"] as const;

export function WasteSummaryEmpty() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={seedling}
        satellites={SATELLITE_FOOD_IDS.map((foodId) => getFoodIllustration(foodId))}
        title={t("upkeep.waste.emptyTitle")}
        message={t("upkeep.waste.emptyMessage")}
      >
        <Button
          icon="fridge-outline"
          label={t("upkeep.waste.openStock")}
          onPress={() => navigation.navigate("Tabs", { screen: "Stock" }, { pop: true })}
        />
      </EmptyState>
    </ScrollContent>
  );
}
