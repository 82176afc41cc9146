import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@components/buttons/Button";
import { useSnackbarOffset } from "@components/feedback/useSnackbarOffset";
import { ActionBar } from "@components/layout/ActionBar";
import { BarcodeViewfinder } from "@components/scanner/BarcodeViewfinder";
import { RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import type { ListContent } from "@domain/shopping/listEntry";
import { useDeleteListItemMutation, useScanListItemMutation } from "@hooks/listItems";
import { useHardwareBack } from "@hooks/useHardwareBack";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { ItemPriceBar } from "./components/ItemPriceBar";
import { ScanResult } from "./components/ScanResult";
import { TripTotals } from "./components/TripTotals";

const MAX_PANEL_HEIGHT_RATIO = 0.46;

type ShoppingScannerProps = { content: ListContent; onClose: () => void };

export function ShoppingScanner({ content, onClose }: ShoppingScannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // On a small screen the camera and the warnings need the room.
  const hasTotals = !useIsCompactLayout();
  const [isEditingPrice, setIsEditingPrice] = useState(false);
  const [barHeight, setBarHeight] = useState(0);
  useSnackbarOffset(hasTotals ? barHeight : insets.bottom);
  const scan = useScanListItemMutation(content.list.id);
  const { mutate: deleteItem } = useDeleteListItemMutation();
  const entry = content.entries.find(({ id }) => id === scan.data?.itemId);
  const pricedEntry = isEditingPrice ? entry : undefined;
  useHardwareBack(pricedEntry ? () => setIsEditingPrice(false) : onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { backgroundColor: colors.background }]}
    >
      <BarcodeViewfinder
        isPaused={pricedEntry !== undefined}
        coveredHeight={RADII.sheet}
        onBarcode={(barcode) => {
          setIsEditingPrice(false);
          scan.mutate(barcode);
        }}
        onClose={onClose}
      />
      {pricedEntry ? null : (
        <ScrollView
          key={scan.variables}
          contentContainerStyle={[
            styles.panelContent,
            !hasTotals && { paddingBottom: insets.bottom + SPACING.lg },
          ]}
          style={[
            styles.panel,
            { maxHeight: height * MAX_PANEL_HEIGHT_RATIO, backgroundColor: colors.background },
          ]}
        >
          <ScanResult
            barcode={scan.isError ? undefined : scan.variables}
            action={scan.data?.action}
            entry={entry}
            onEditPrice={() => setIsEditingPrice(true)}
            onRemove={(addedEntry) => deleteItem(addedEntry, { onSuccess: scan.reset })}
          />
        </ScrollView>
      )}
      {pricedEntry || hasTotals ? (
        <ActionBar bottomInset={insets.bottom} onHeightChange={setBarHeight}>
          {pricedEntry ? (
            <ItemPriceBar
              entry={pricedEntry}
              storeId={content.list.storeId}
              onClose={() => setIsEditingPrice(false)}
            />
          ) : (
            <TripTotals
              content={content}
              action={
                <Button variant="secondary" label={t("common.actions.done")} onPress={onClose} />
              }
            />
          )}
        </ActionBar>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  panel: {
    flexGrow: 0,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  panelContent: { gap: SPACING.sm, padding: SPACING.lg },
});
