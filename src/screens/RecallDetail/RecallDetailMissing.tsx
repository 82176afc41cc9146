import clipboard from "@iconify-icons/fluent-emoji-flat/clipboard";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";

/** The recall was pruned while a link to it was open. */
export function RecallDetailMissing() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={clipboard}
        tone="neutral"
        title={t("recalls.detail.missingTitle")}
        message={t("recalls.detail.missing")}
      >
        <Button
          variant="secondary"
          label={t("recalls.empty.showAll")}
          onPress={() => navigation.navigate("Tabs", { screen: "Recalls" }, { pop: true })}
        />
      </EmptyState>
    </ScrollContent>
  );
}
