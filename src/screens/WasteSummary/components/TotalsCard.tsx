import seedling from "@iconify-icons/fluent-emoji-flat/seedling";
import { useTranslation } from "react-i18next";

import { Card } from "@components/layout/Card";
import { Column, Row } from "@components/layout/Flex";
import { Thumbnail } from "@components/media/Thumbnail";
import { Text } from "@components/typography/Text";
import { OutcomeCount } from "@components/waste/OutcomeCount";
import { SUMMARY_MONTH_COUNT, type OutcomeCounts } from "@domain/waste/wasteSummary";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

type TotalsCardProps = { totals: OutcomeCounts; consumedRatio: number };

export function TotalsCard({ totals, consumedRatio }: TotalsCardProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isCompact = useIsCompactLayout();
  return (
    <Card gap="lg">
      <Row gap="lg">
        {isCompact ? null : (
          <Thumbnail illustration={seedling} size={80} background="primaryTint" />
        )}
        <Column accessible isFlexible>
          <Text variant="title" isTabular>
            {formatPercent(consumedRatio)}
          </Text>
          <Text variant="bodyStrong">{t("upkeep.waste.usedShare")}</Text>
          <Text variant="secondary" color="textSecondary">
            {t("upkeep.waste.period", { count: SUMMARY_MONTH_COUNT })}
          </Text>
        </Column>
      </Row>
      <Row isWrapping align="stretch" gap="sm">
        <OutcomeCount outcome="consumed" count={totals.consumedCount} />
        <OutcomeCount outcome="discarded" count={totals.discardedCount} />
      </Row>
    </Card>
  );
}
