import { AdSlot } from "@components/ads/AdSlot";
import { Row } from "@components/layout/Flex";
import { ScrollContent } from "@components/layout/ScrollContent";
import { ToBuyTile } from "@components/lists/ToBuyTile";
import { RecallAlertCard } from "@components/recalls/RecallAlertCard";
import { TopRecipeCard } from "@components/recipes/TopRecipeCard";
import { ScanAction } from "@components/stock/ScanAction";
import { WasteTile } from "@components/waste/WasteTile";
import { useRecallBadgeCount } from "@hooks/useRecallBadgeCount";
import type { HomeSummary } from "@workflows/stock/readHomeSummary";

import { ConflictCard } from "./components/ConflictCard";
import { UnidentifiedCard } from "./components/UnidentifiedCard";
import { UseFirstSection } from "./components/UseFirstSection";

export function HomeContent({ summary }: { summary: HomeSummary }) {
  const hasRecall = useRecallBadgeCount() > 0;
  const hasConflictCard = summary.conflicts.length > 0;
  const hasConflictRow = summary.soonEntries.some(({ verdict }) => verdict?.status === "conflict");
  return (
    <>
      <ScrollContent hasFloatingAction>
        <RecallAlertCard />
        {hasConflictCard ? <ConflictCard conflicts={summary.conflicts} /> : null}
        <UnidentifiedCard items={summary.unidentifiedItems} />
        <UseFirstSection summary={summary} />
        <TopRecipeCard />
        <Row isWrapping align="stretch" gap="md">
          <ToBuyTile />
          <WasteTile />
        </Row>
        {hasRecall || hasConflictCard || hasConflictRow ? null : <AdSlot />}
      </ScrollContent>
      <ScanAction />
    </>
  );
}
