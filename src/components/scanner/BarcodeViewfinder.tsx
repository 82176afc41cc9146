import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@components/buttons/IconButton";
import { Column, Row } from "@components/layout/Flex";
import { Sheet } from "@components/layout/Sheet";
import { SheetContent } from "@components/layout/SheetContent";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@constants/theme";
import { useServices } from "@contexts/ServicesContext";
import { ThemeContext, useTheme } from "@contexts/ThemeContext";

import { BarcodeEntryForm } from "./BarcodeEntryForm";
import { CAMERA_THEME } from "./cameraTheme";
import { CameraUnavailable } from "./CameraUnavailable";
import { ScanTarget } from "./ScanTarget";
import { useCameraStatus } from "./useCameraStatus";
import { useScanHandler } from "./useScanHandler";

type BarcodeViewfinderProps = {
  /** Called with the normalized barcode, once per pack shown or code typed. */
  onBarcode: (barcode: string) => void;
  onClose: () => void;
  /** A control between the close and torch buttons. */
  header?: ReactNode;
  /** Ignores the camera's reads, as while a sheet is open. */
  isPaused?: boolean;
  /** Height of a panel that the parent draws over the bottom of the viewfinder. */
  coveredHeight?: number;
};

/** Fills its parent from the top of the screen: camera, torch, typed entry and permission states. */
export function BarcodeViewfinder({
  onBarcode,
  onClose,
  header,
  isPaused = false,
  coveredHeight = 0,
}: BarcodeViewfinderProps) {
  const { t } = useTranslation();
  const { Preview } = useServices().camera;
  const appTheme = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { status, retry, reportFailure } = useCameraStatus();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const handleScan = useScanHandler(isFocused && !isPaused && !isTyping, onBarcode);

  const hasCamera = status === "granted" || status === "checking";
  const theme = hasCamera ? CAMERA_THEME : appTheme;
  const contentStyle = { paddingTop: insets.top, paddingBottom: coveredHeight || insets.bottom };
  // The camera focuses on the centre of its preview, so the preview ends behind the panel's corners.
  const previewBottom = Math.max(0, coveredHeight - RADII.sheet);

  function acceptTypedBarcode(barcode: string) {
    setIsTyping(false);
    onBarcode(barcode);
  }

  return (
    <Column isFlexible style={{ backgroundColor: theme.colors.background }}>
      {hasCamera && isFocused ? <StatusBar style="light" /> : null}
      {status === "granted" && isFocused ? (
        <View style={[StyleSheet.absoluteFill, { bottom: previewBottom }]}>
          <Preview isTorchOn={isTorchOn} onScan={handleScan} onError={reportFailure} />
        </View>
      ) : null}
      <ThemeContext value={theme}>
        <Column isFlexible style={[styles.overlay, contentStyle]}>
          <Row gap="sm" style={styles.header}>
            <IconButton
              variant={hasCamera ? "secondary" : "card"}
              icon="close"
              label={t("common.actions.close")}
              onPress={onClose}
            />
            <Column isFlexible>{header}</Column>
            <View style={styles.torch}>
              {hasCamera ? (
                <IconButton
                  variant={isTorchOn ? "card" : "secondary"}
                  icon="flashlight"
                  label={t(isTorchOn ? "scanner.torchOff" : "scanner.torchOn")}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              ) : null}
            </View>
          </Row>
          {hasCamera ? (
            <ScanTarget onTypeCode={() => setIsTyping(true)} />
          ) : (
            <CameraUnavailable
              reason={status}
              isShort={coveredHeight > 0}
              onRetry={retry}
              onBarcode={onBarcode}
            />
          )}
        </Column>
      </ThemeContext>
      {isTyping ? (
        <Sheet onClose={() => setIsTyping(false)}>
          <SheetContent title={t("scanner.entry.open")}>
            <BarcodeEntryForm autoFocus onBarcode={acceptTypedBarcode} />
          </SheetContent>
        </Sheet>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "box-none" },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  torch: { width: MIN_TARGET_SIZE },
});
