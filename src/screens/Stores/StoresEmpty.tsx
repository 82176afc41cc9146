import store from "@iconify-icons/fluent-emoji-flat/convenience-store";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";

export function StoresEmpty() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={store}
        title={t("prices.stores.emptyTitle")}
        message={t("prices.stores.emptyMessage")}
      />
    </ScrollContent>
  );
}
