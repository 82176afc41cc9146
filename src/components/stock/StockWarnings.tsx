import type { StockEntry } from "@workflows/stock/readStockEntries";

import { Row } from "../layout/Flex";
import { RecallBadge } from "../recalls/RecallBadge";
import { SafetyBadge } from "../safety/SafetyBadge";

export function StockWarnings({ entry: { verdict, recallKind } }: { entry: StockEntry }) {
  const hasSafetyBadge = verdict !== null && verdict.status !== "no_conflict";
  if (!recallKind && !hasSafetyBadge) return null;
  return (
    <Row isWrapping gap="xs">
      <RecallBadge kind={recallKind} />
      {hasSafetyBadge ? <SafetyBadge verdict={verdict} /> : null}
    </Row>
  );
}
