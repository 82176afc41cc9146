import label from "@iconify-icons/fluent-emoji-flat/label";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";

export function PricesEmpty({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {header}
      <EmptyState
        illustration={label}
        title={t("prices.empty.title")}
        message={t("prices.empty.message")}
      />
    </ScrollContent>
  );
}
