import coin from "@iconify-icons/fluent-emoji-flat/coin";
import magnifier from "@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";

export function PriceIndexEmpty({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {searchText ? (
        <EmptyState
          illustration={magnifier}
          tone="neutral"
          title={t("prices.index.noMatchTitle")}
          message={t("prices.index.noMatchMessage", { searchText })}
        />
      ) : (
        <EmptyState
          illustration={coin}
          title={t("prices.index.emptyTitle")}
          message={t("prices.index.emptyMessage")}
        />
      )}
    </ScrollContent>
  );
}
