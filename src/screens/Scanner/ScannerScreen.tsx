import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { SegmentedControl } from "@components/forms/SegmentedControl";
import { Column } from "@components/layout/Flex";
import { BarcodeViewfinder } from "@components/scanner/BarcodeViewfinder";
import { useAddScanToBatchMutation, useScanBatchQuery } from "@hooks/scanBatch";
import type { RootScreenProps } from "@navigation/routes";
import { useAppSelector } from "@redux/store";

import { ScanBatchSheet } from "./components/ScanBatchSheet";

const SCAN_MODES = ["look_up", "put_away"] as const;
type ScanMode = (typeof SCAN_MODES)[number];

/** The share of the screen that the collapsed sheet covers. */
const SHEET_HEIGHT_RATIO = 0.5;

export function ScannerScreen({ navigation }: RootScreenProps<"Scanner">) {
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const batchQuery = useScanBatchQuery();
  const addScanMutation = useAddScanToBatchMutation();
  const hasOpenSheet = useAppSelector((state) => state.overlay.openSheetCount > 0);
  const [selectedMode, setSelectedMode] = useState<ScanMode | null>(null);

  // An unfinished batch reopens "Put away", which then stays selected if its rows are removed.
  const hasUnfinishedBatch = !batchQuery.isFetching && Boolean(batchQuery.data?.length);
  if (selectedMode === null && hasUnfinishedBatch) setSelectedMode("put_away");
  const mode = selectedMode ?? "look_up";
  const sheetHeight = mode === "put_away" ? Math.round(height * SHEET_HEIGHT_RATIO) : 0;

  function handleBarcode(barcode: string) {
    if (mode === "put_away") addScanMutation.mutate(barcode);
    else navigation.navigate("Product", { barcode });
  }

  return (
    <Column isFlexible>
      <BarcodeViewfinder
        header={
          <SegmentedControl
            label={t("scanner.modeLabel")}
            options={SCAN_MODES.map((value) => ({ value, label: t(`scanner.modes.${value}`) }))}
            value={mode}
            onChange={setSelectedMode}
          />
        }
        isPaused={hasOpenSheet}
        coveredHeight={sheetHeight}
        onBarcode={handleBarcode}
        onClose={() => navigation.goBack()}
      />
      {mode === "put_away" ? <ScanBatchSheet collapsedHeight={sheetHeight} /> : null}
    </Column>
  );
}
