import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { useRecallBadgeCount } from "@hooks/useRecallBadgeCount";

export function CheckStockButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRecallBadgeCount();
  return (
    <Button
      variant={count > 0 ? "dangerSecondary" : "secondary"}
      icon="fridge-outline"
      label={
        count > 0
          ? t("recalls.feed.checkStockWithMatches", { count })
          : t("recalls.feed.checkStock")
      }
      onPress={() => navigation.navigate("StockCheck")}
    />
  );
}
