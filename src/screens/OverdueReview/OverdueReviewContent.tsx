import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { ProgressBar } from "@components/feedback/ProgressBar";
import { Column, Row } from "@components/layout/Flex";
import { ScrollContent } from "@components/layout/ScrollContent";
import { StockItemSheet } from "@components/stock/StockItemSheet";
import { Text } from "@components/typography/Text";
import type { StockItem } from "@domain/stock/stockItem";
import type { StockEntry } from "@workflows/stock/readStockEntries";

import { OverdueAdvice } from "./components/OverdueAdvice";
import { OverdueItemCard } from "./components/OverdueItemCard";
import { RecallAdvice } from "./components/RecallAdvice";

type OverdueReviewContentProps = {
  entry: StockEntry;
  answeredCount: number;
  remainingCount: number;
};

export function OverdueReviewContent({
  entry,
  answeredCount,
  remainingCount,
}: OverdueReviewContentProps) {
  const { t } = useTranslation();
  const [editedItem, setEditedItem] = useState<StockItem | null>(null);
  const { item, recallKind } = entry;
  const total = answeredCount + remainingCount;
  const progressLabel = t("upkeep.review.progress", { position: answeredCount + 1, total });

  // The focus stays on the answer buttons while the item above them changes.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(item.name);
  }, [item.id, item.name]);

  return (
    <>
      <ScrollContent key={item.id}>
        <Row gap="md">
          <Column isFlexible>
            <ProgressBar progress={answeredCount / total} label={progressLabel} />
          </Column>
          <Text aria-hidden variant="secondaryStrong" color="textSecondary" isTabular>
            {progressLabel}
          </Text>
        </Row>
        <OverdueItemCard entry={entry} onEdit={() => setEditedItem(item)} />
        {/* "Often still good" must not appear under a recall. */}
        {recallKind ? <RecallAdvice /> : <OverdueAdvice item={item} />}
      </ScrollContent>
      <StockItemSheet
        target={editedItem && { kind: "edit", item: editedItem }}
        onClose={() => setEditedItem(null)}
      />
    </>
  );
}
