import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@components/feedback/Notice";

export function RecallAdvice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="danger"
      icon="alert-octagon"
      title={t("stock.editor.openRecall")}
      message={t("upkeep.review.recallAdvice")}
      onPress={() => navigation.navigate("StockCheck")}
    />
  );
}
