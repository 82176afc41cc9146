import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import shoppingBags from "@iconify-icons/fluent-emoji-flat/shopping-bags";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Thumbnail } from "@components/media/Thumbnail";
import { Text } from "@components/typography/Text";
import { SPACING } from "@constants/theme";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

export function ScanBatchEmpty() {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <BottomSheetScrollView contentContainerStyle={styles.content}>
      {isCompact ? null : (
        <Thumbnail illustration={shoppingBags} size={96} background="primaryTint" />
      )}
      <Text role="heading" variant="section" align="center">
        {t("scanner.batch.emptyTitle")}
      </Text>
      <Text color="textSecondary" align="center">
        {t("scanner.batch.emptyMessage")}
      </Text>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: SPACING.md, padding: SPACING.xl },
});
