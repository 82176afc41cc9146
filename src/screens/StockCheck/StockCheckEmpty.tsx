import basket from "@iconify-icons/fluent-emoji-flat/basket";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";

export function StockCheckEmpty() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={basket}
        title={t("recalls.check.emptyTitle")}
        message={t("recalls.check.empty")}
      >
        <Button
          icon="barcode-scan"
          label={t("common.actions.scan")}
          onPress={() => navigation.navigate("Scanner")}
        />
      </EmptyState>
    </ScrollContent>
  );
}
