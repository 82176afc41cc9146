import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Badge } from "@components/feedback/Badge";
import { triggerHaptic } from "@components/feedback/haptics";
import { CheckMark } from "@components/forms/CheckMark";
import { Column, Row } from "@components/layout/Flex";
import { EntryWarnings } from "@components/lists/EntryWarnings";
import { Text } from "@components/typography/Text";
import { MIN_TARGET_SIZE, SPACING } from "@constants/theme";
import type { ListEntry } from "@domain/shopping/listEntry";
import { calculateLineCents } from "@domain/shopping/listTotals";
import { useIsItemTicked, useTickItemMutation } from "@hooks/listItemTicks";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { usePriceFormatters } from "@hooks/usePriceFormatters";

const CHECK_MARK_SIZE = 32;
/** In a compact layout, the price moves under the name rather than leave it less than this. */
const MIN_TICK_TARGET_WIDTH = 180;

type ShoppingRowProps = { entry: ListEntry; onEditPrice: (itemId: string) => void };

/** Subscribes to its own tick, so that ticking it re-renders neither the list nor another row. */
export function ShoppingRow({ entry, onEditPrice }: ShoppingRowProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { fontScale } = useWindowDimensions();
  const { formatMoney } = useFormatters();
  const { formatEntryAmount } = usePriceFormatters();
  const isTicked = useIsItemTicked(entry);
  const { mutate: setTicked } = useTickItemMutation(entry.listId);
  const { id: itemId, name } = entry;
  const lineCents = calculateLineCents(entry);
  const lineTotal = lineCents === null ? null : formatMoney(lineCents);

  function toggleTick() {
    triggerHaptic(isTicked ? "selection" : "impact");
    setTicked({ itemId, isTicked: !isTicked });
  }

  return (
    <Row align="stretch" isWrapping={isCompact} justify="flex-end">
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        onPress={toggleTick}
        style={[
          styles.tickTarget,
          isCompact && [styles.compactTickTarget, { flexBasis: MIN_TICK_TARGET_WIDTH * fontScale }],
        ]}
      >
        <CheckMark isChecked={isTicked} size={CHECK_MARK_SIZE} />
        <Column isFlexible>
          <Text
            variant="large"
            color={isTicked ? "textSecondary" : "text"}
            numberOfLines={3}
            maxFontSizeMultiplier={1.75}
            style={isTicked && styles.tickedName}
          >
            {name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {formatEntryAmount(entry)}
          </Text>
          <EntryWarnings entry={entry} />
        </Column>
      </Touchable>
      <Touchable
        aria-label={
          lineTotal
            ? t("lists.shopping.changePriceFor", { total: lineTotal, name })
            : t("lists.shopping.addPriceFor", { name })
        }
        onPress={() => onEditPrice(itemId)}
        style={styles.priceTarget}
      >
        {lineTotal ? (
          <Text variant="bodyStrong" isTabular>
            {lineTotal}
          </Text>
        ) : (
          <Badge
            icon={isCompact ? "plus" : undefined}
            label={t(isCompact ? "lists.shopping.addPriceShort" : "lists.shopping.addPrice")}
          />
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  tickTarget: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 66,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  compactTickTarget: { flexShrink: 1, paddingRight: SPACING.sm },
  tickedName: { textDecorationLine: "line-through" },
  priceTarget: {
    minWidth: 72,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingLeft: SPACING.sm,
    paddingRight: 14,
    paddingVertical: SPACING.sm,
  },
});
