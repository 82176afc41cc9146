import magnifyingGlass from "@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";
import { FeedStatusNotice } from "@components/recalls/FeedStatusNotice";
import { SourceCredit } from "@components/recalls/SourceCredit";
import { useFeedStatus } from "@hooks/recallFeedStatus";
import type { StockCheck } from "@workflows/recalls/checkStock";

import { CoverageSummary } from "./components/CoverageSummary";

export function StockCheckNoMatch({ check }: { check: StockCheck }) {
  const { t } = useTranslation();
  const status = useFeedStatus(check.syncState);
  const hasCheckedItem = status !== "missing" && check.uncheckedNames.length < check.itemCount;
  return (
    <ScrollContent>
      <EmptyState
        illustration={magnifyingGlass}
        tone={hasCheckedItem && status === "current" ? "primary" : "warning"}
        title={t(hasCheckedItem ? "recalls.check.noRecall" : "recalls.check.notChecked")}
      >
        <FeedStatusNotice syncState={check.syncState} />
        <CoverageSummary check={check} />
      </EmptyState>
      {status === "missing" ? null : <SourceCredit />}
    </ScrollContent>
  );
}
