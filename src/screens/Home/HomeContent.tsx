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
import { UseFirstSection } from "./components/UseFirstSection";

export function HomeContent({ summary }: { summary: HomeSummary }) {
  const hasWarning = useRecallBadgeCount() > 0 || summary.conflicts.length > 0;
  return (
    <>
      <ScrollContent hasFloatingAction>
        <RecallAlertCard />
        <ConflictCard conflicts={summary.conflicts} />
        <UseFirstSection summary={summary} />
        <TopRecipeCard />
        <Row isWrapping align="stretch" gap="md">
          <ToBuyTile />
          <WasteTile />
        </Row>
        {hasWarning ? null : <AdSlot />}
      </ScrollContent>
      <ScanAction />
    </>
  );
}
