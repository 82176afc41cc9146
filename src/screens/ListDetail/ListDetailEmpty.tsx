import memo from "@iconify-icons/fluent-emoji-flat/memo";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";

export function ListDetailEmpty() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={memo}
        title={t("lists.emptyList.title")}
        message={t("lists.emptyList.message")}
      />
    </ScrollContent>
  );
}
