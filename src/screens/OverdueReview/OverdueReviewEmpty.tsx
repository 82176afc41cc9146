import basket from "@iconify-icons/fluent-emoji-flat/basket";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";

export function OverdueReviewEmpty() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={basket}
        title={t("upkeep.review.emptyTitle")}
        message={t("upkeep.review.emptyMessage")}
      >
        <Button label={t("common.actions.done")} onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollContent>
  );
}
