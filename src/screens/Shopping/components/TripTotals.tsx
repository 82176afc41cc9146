import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { ProgressBar } from "@components/feedback/ProgressBar";
import { Column, Row } from "@components/layout/Flex";
import { Text } from "@components/typography/Text";
import type { ListContent } from "@domain/shopping/listEntry";
import { calculateListTotal } from "@domain/shopping/listTotals";
import { useTickedItemIds } from "@hooks/listItemTicks";
import { useFormatters } from "@hooks/useFormatters";

const MAX_DETAIL_FONT_SCALE = 1.4;

function useChangeAnnouncement(text: string): void {
  const announcedText = useRef(text);
  useEffect(() => {
    if (text === announcedText.current) return;
    announcedText.current = text;
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** A component of its own, so that a tick does not add up the whole list again. */
function TripDetails({ content, progress }: { content: ListContent; progress: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { totalCents, unpricedCount } = calculateListTotal(content.entries);
  const unpriced = unpricedCount > 0 ? ` · ${t("lists.unpriced", { count: unpricedCount })}` : "";

  return (
    <>
      <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}>
        {progress + unpriced}
      </Text>
      {unpricedCount < content.entries.length ? (
        <Text
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
        >
          {t("lists.shopping.listEstimate", { total: formatMoney(totalCents) })}
        </Text>
      ) : null}
    </>
  );
}

/** The running total of the ticked items, which screen readers hear after each change. */
export function TripTotals({ content, action }: { content: ListContent; action: ReactNode }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const tickedIds = new Set(useTickedItemIds(content.list.id));
  const tickedEntries = content.entries.filter(({ id }) => tickedIds.has(id));
  const tickedCount = tickedEntries.length;
  const itemCount = content.entries.length;

  const total = formatMoney(calculateListTotal(tickedEntries).totalCents);
  const totalLabel = t("lists.shopping.total", { total });
  const progress = t("lists.shopping.progress", { tickedCount, itemCount });
  useChangeAnnouncement(`${totalLabel}, ${progress}`);

  return (
    <>
      <ProgressBar
        progress={itemCount > 0 ? tickedCount / itemCount : 0}
        label={t("lists.shopping.progressLabel")}
      />
      <Row gap="sm" isWrapping>
        <Column style={styles.figures}>
          <Text role="heading" aria-label={totalLabel} variant="title" isTabular>
            {total}
          </Text>
          <TripDetails content={content} progress={progress} />
        </Column>
        <Column style={styles.action}>{action}</Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 8, flexBasis: 150 },
  action: { flexGrow: 1, minWidth: 116, maxWidth: "100%" },
});
