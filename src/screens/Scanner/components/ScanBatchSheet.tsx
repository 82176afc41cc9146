import BottomSheet from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@components/buttons/Button";
import { ErrorState } from "@components/feedback/ErrorState";
import { ListSkeleton } from "@components/feedback/Skeleton";
import { Column } from "@components/layout/Flex";
import { SheetHandle } from "@components/layout/SheetFrame";
import { RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { useAddScanBatchToStockMutation, useScanBatchQuery } from "@hooks/scanBatch";

import { ScanBatchEmpty } from "./ScanBatchEmpty";
import { ScanBatchList } from "./ScanBatchList";

/** The expanded sheet leaves the mode switch in view. */
const HEADER_HEIGHT = 72;

/** The scanned rows, over the live camera. Dragging it up shows more of them. */
export function ScanBatchSheet({ collapsedHeight }: { collapsedHeight: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { data: rows, isError, refetch } = useScanBatchQuery();
  const addAllMutation = useAddScanBatchToStockMutation();
  const [footerHeight, setFooterHeight] = useState(0);

  function renderBody() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!rows) return <ListSkeleton rowCount={2} />;
    return rows.length === 0 ? <ScanBatchEmpty /> : <ScanBatchList rows={rows} />;
  }

  return (
    <>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        snapPoints={[collapsedHeight - footerHeight, "100%"]}
        topInset={insets.top + HEADER_HEIGHT}
        bottomInset={footerHeight}
        enableDynamicSizing={false}
        enableOverDrag={false}
        style={[styles.surface, { backgroundColor: colors.background }]}
      >
        <Column isFlexible>{renderBody()}</Column>
      </BottomSheet>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[
          styles.footer,
          { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.md },
        ]}
      >
        <Button
          label={t("scanner.batch.addAll")}
          isDisabled={!rows?.length}
          isBusy={addAllMutation.isPending}
          onPress={() => addAllMutation.mutate(undefined, { onSuccess: () => navigation.goBack() })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  footer: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
