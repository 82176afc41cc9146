import { BottomSheetFlatList, type BottomSheetFlatListMethods } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@components/buttons/Button";
import { Badge } from "@components/feedback/Badge";
import { Row } from "@components/layout/Flex";
import { GroupedRow } from "@components/layout/RowGroup";
import { StockItemSheet } from "@components/stock/StockItemSheet";
import { LiveText } from "@components/typography/LiveText";
import { Text } from "@components/typography/Text";
import { SPACING } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { getWarningSeverity, type ScanBatchRow } from "@domain/product/scanBatch";
import { useEditScanBatchEntryMutation, useRemoveScanBatchEntriesMutation } from "@hooks/scanBatch";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { ScanBatchListRow } from "./ScanBatchListRow";
import { useWarningFeedback } from "../hooks/useWarningFeedback";

export function ScanBatchList({ rows }: { rows: ScanBatchRow[] }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const isCompact = useIsCompactLayout();
  const editMutation = useEditScanBatchEntryMutation();
  const removeMutation = useRemoveScanBatchEntriesMutation();
  const [editedRow, setEditedRow] = useState<ScanBatchRow | null>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);

  const warningRows = rows.filter((row) => getWarningSeverity(row, profile) !== null);
  const hasConflict = warningRows.some((row) => getWarningSeverity(row, profile) === "conflict");
  useWarningFeedback(warningRows);

  const lastScanIndex = rows[0]?.entry.scanIndex;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [lastScanIndex]);

  return (
    <>
      <Row isWrapping justify="space-between" gap="xs" style={styles.header}>
        <LiveText role="heading" variant="section" maxFontSizeMultiplier={1.2}>
          {t("scanner.batch.title", { count: rows.length })}
        </LiveText>
        {warningRows.length > 0 ? (
          <Badge
            tone={hasConflict ? "danger" : "warning"}
            label={t("scanner.batch.warningCount", { count: warningRows.length })}
          />
        ) : null}
        {warningRows.length === 0 && !isCompact ? (
          <Text variant="secondary" color="textSecondary">
            {t("scanner.batch.editHint")}
          </Text>
        ) : null}
      </Row>
      <BottomSheetFlatList<ScanBatchRow>
        ref={listRef}
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <ScanBatchListRow row={item} onEdit={() => setEditedRow(item)} />
          </GroupedRow>
        )}
        ListFooterComponent={
          <Button
            variant="dangerPlain"
            size="small"
            label={t("scanner.batch.clear")}
            onPress={() => removeMutation.mutate(rows.map(({ entry }) => entry))}
          />
        }
        contentContainerStyle={styles.list}
      />
      <StockItemSheet
        target={
          editedRow && {
            kind: "draft",
            draft: editedRow.draft,
            onSave: (draft) => editMutation.mutateAsync({ entry: editedRow.entry, draft }),
            onRemove: () => removeMutation.mutate([editedRow.entry]),
          }
        }
        onClose={() => setEditedRow(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
});
