import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInRight } from "react-native-reanimated";

import { Button } from "@components/buttons/Button";
import { Column } from "@components/layout/Flex";
import { ProductThumbnail } from "@components/product/ProductThumbnail";
import { ExpiryBadge } from "@components/stock/ExpiryBadge";
import { StockWarnings } from "@components/stock/StockWarnings";
import { useStockItemDetails } from "@components/stock/useStockItemDetails";
import { Text } from "@components/typography/Text";
import { RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { getDueDate } from "@domain/expiry/expiryState";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import type { StockEntry } from "@workflows/stock/readStockEntries";

const ENTRY_DURATION_MS = 200;

export function OverdueItemCard({ entry, onEdit }: { entry: StockEntry; onEdit: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { item } = entry;
  const details = useStockItemDetails(item, true);
  // A use-within date follows from opening or thawing, and no other date can override it.
  const canChangeDate = getDueDate(item) !== item.useWithinDate;

  return (
    <Animated.View
      entering={FadeInRight.duration(ENTRY_DURATION_MS)}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <ProductThumbnail
        barcode={item.barcode}
        foodId={item.foodId}
        category={item.category}
        size={isCompact ? 56 : 144}
      />
      <Column align="center" gap="xs">
        <Text role="heading" variant="heading" align="center" numberOfLines={3}>
          {item.name}
        </Text>
        <Text color="textSecondary" align="center">
          {details}
        </Text>
        <ExpiryBadge item={item} />
        <StockWarnings entry={entry} />
      </Column>
      <Button
        variant="plain"
        size="small"
        icon={canChangeDate ? "calendar-edit" : "pencil-outline"}
        label={t(canChangeDate ? "upkeep.review.changeDate" : "common.actions.edit")}
        onPress={onEdit}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
});
