import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@components/buttons/Button";
import { Row } from "@components/layout/Flex";
import { Text } from "@components/typography/Text";
import { SPACING } from "@constants/theme";
import type { ScanBatchEntry } from "@domain/product/scanBatch";
import type { StockItem } from "@domain/stock/stockItem";
import { useSeparateScanBatchEntryMutation } from "@hooks/scanBatch";

type MatchingItemLineProps = { entry: ScanBatchEntry; item: StockItem };

/** The match is a guess, and a wrong one would give `item` the verdict of another product. */
export function MatchingItemLine({ entry, item }: MatchingItemLineProps) {
  const { t } = useTranslation();
  const separateMutation = useSeparateScanBatchEntryMutation();
  return (
    <Row isWrapping justify="space-between" style={styles.line}>
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {t("scanner.batch.updatesItem", { name: item.name })}
      </Text>
      <Button
        variant="plain"
        size="small"
        label={t("scanner.batch.addSeparately")}
        onPress={() => separateMutation.mutate(entry)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: -SPACING.sm, paddingLeft: 14, paddingRight: SPACING.xs },
  text: { flexGrow: 1, flexBasis: 160 },
});
