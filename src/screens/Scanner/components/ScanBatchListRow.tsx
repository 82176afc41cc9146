import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { Row } from "@components/layout/Flex";
import { ListRow } from "@components/layout/ListRow";
import { ProductThumbnail } from "@components/product/ProductThumbnail";
import { RecallBadge } from "@components/recalls/RecallBadge";
import { SafetyBadge } from "@components/safety/SafetyBadge";
import { ExpiryBadge } from "@components/stock/ExpiryBadge";
import { Text } from "@components/typography/Text";
import { SPACING } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { getRowVerdict, getWarningSeverity, type ScanBatchRow } from "@domain/product/scanBatch";
import { hasPlaceholderName } from "@domain/stock/stockItem";
import { useLookupState } from "@hooks/products";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { MatchingItemLine } from "./MatchingItemLine";

export function ScanBatchListRow({ row, onEdit }: { row: ScanBatchRow; onEdit: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const isCompact = useIsCompactLayout();
  const { formatQuantity } = useFormatters();
  const { draft, product, matchingItem, recallKind } = row;
  const { barcode } = row.entry;
  const lookupState = useLookupState(barcode, product?.lookupStatus);

  const isSinglePiece = draft.unit === "pcs" && draft.quantity === "1";
  const details = [
    hasPlaceholderName(draft)
      ? t(`scanner.batch.status.${lookupState === "found" ? "unknown" : lookupState}`)
      : t(`common.locations.${draft.location}`),
    isSinglePiece ? null : formatQuantity(draft.quantity, draft.unit),
  ];
  // The draft of a match has the stock item's name, which the line under the row shows.
  const name = draft.name === matchingItem?.name ? (product?.name ?? draft.name) : draft.name;
  const statusBadges = (
    <>
      <RecallBadge kind={recallKind} />
      <SafetyBadge verdict={getRowVerdict(row, profile)} />
    </>
  );
  // A compact sheet shows only the top of the newest row, so its warnings come first.
  const isWarningFirst = isCompact && getWarningSeverity(row, profile) !== null;

  return (
    <>
      {isWarningFirst ? (
        <Row isWrapping gap="xs" style={styles.warnings}>
          {statusBadges}
        </Row>
      ) : null}
      <ListRow
        leading={
          isCompact ? null : (
            <ProductThumbnail barcode={barcode} foodId={draft.foodId} category={draft.category} />
          )
        }
        title={name}
        action={
          <IconButton
            variant="plain"
            icon="information-outline"
            label={t("scanner.batch.openProduct", { name })}
            onPress={() => navigation.navigate("Product", { barcode })}
          />
        }
        onPress={onEdit}
      >
        <Row isWrapping gap="xs">
          {isWarningFirst ? null : statusBadges}
          <Row isWrapping gap="sm" style={styles.details}>
            <Text variant="secondary" color="textSecondary">
              {details.filter(Boolean).join(" · ")}
            </Text>
            <ExpiryBadge item={draft} />
          </Row>
        </Row>
      </ListRow>
      {matchingItem ? <MatchingItemLine entry={row.entry} item={matchingItem} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  warnings: { paddingHorizontal: 14, paddingTop: SPACING.sm },
  details: { flexShrink: 1 },
});
