import { useTranslation } from "react-i18next";

import { Column } from "@components/layout/Flex";
import { ScrollContent } from "@components/layout/ScrollContent";
import { SectionHeader } from "@components/layout/SectionHeader";
import { getConsumedRatio, sumOutcomes, type WasteSummary } from "@domain/waste/wasteSummary";

import { MonthChart } from "./components/MonthChart";
import { MostDiscardedSection } from "./components/MostDiscardedSection";
import { TotalsCard } from "./components/TotalsCard";
import { WasteSummaryEmpty } from "./WasteSummaryEmpty";

export function WasteSummaryContent({ summary }: { summary: WasteSummary }) {
  const { t } = useTranslation();
  const totals = sumOutcomes(summary.months);
  const consumedRatio = getConsumedRatio(totals);
  if (consumedRatio === null) return <WasteSummaryEmpty />;

  return (
    <ScrollContent gap="lg">
      <TotalsCard totals={totals} consumedRatio={consumedRatio} />
      <Column gap="sm">
        <SectionHeader title={t("upkeep.waste.byMonth")} />
        <MonthChart months={summary.months} />
      </Column>
      <MostDiscardedSection foods={summary.mostDiscarded} />
    </ScrollContent>
  );
}
