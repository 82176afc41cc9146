import type { CameraPreviewProps } from "@services/camera/CameraService";
import { Pressable, ScrollView, StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { SCANNER_SAMPLES } from "../providers/sampleProducts";
import { createScanEvent } from "../standIns/scanEvent";

const LABEL_WIDTH = 216;

/** A decoration derived from the digits; it does not decode. */
function Bars({ barcode }: { barcode: string }) {
  return (
    <View style={styles.bars}>
      {[...`0${barcode}${barcode}0`].map((digit, index) => (
        <View
          key={index}
          style={[styles.bar, { width: 1.5 * (1 + ((Number(digit) * (index + 1)) % 3)) }]}
        />
      ))}
    </View>
  );
}

/** Stands in for the camera on a computer that has none: a tap on a label scans it. */
export function SampleBarcodePreview({ isTorchOn, onScan }: CameraPreviewProps) {
  const sideMargin = (useWindowDimensions().width - LABEL_WIDTH) / 2;

  return (
    <View style={[styles.scene, isTorchOn && styles.litScene]}>
      <ScrollView
        horizontal
        contentContainerStyle={[
          styles.labels,
          { paddingHorizontal: sideMargin, gap: sideMargin - 20 },
        ]}
      >
        {SCANNER_SAMPLES.map(({ barcode, label }) => (
          <Pressable
            key={barcode}
            role="button"
            onPress={() => onScan(createScanEvent(barcode))}
            style={({ pressed }) => [styles.label, pressed && styles.pressedLabel]}
          >
            <Bars barcode={barcode} />
            <Text allowFontScaling={false} numberOfLines={1} style={styles.caption}>
              Tap to scan: {label}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: "absolute", inset: 0, backgroundColor: "#3B3C31" },
  litScene: { backgroundColor: "#5E5F4C" },
  labels: { alignItems: "center" },
  label: {
    width: LABEL_WIDTH,
    height: 104,
    padding: 12,
    gap: 6,
    borderRadius: 6,
    backgroundColor: "#F2F2F0",
  },
  pressedLabel: { opacity: 0.7 },
  bars: { flex: 1, flexDirection: "row", justifyContent: "space-between" },
  bar: { backgroundColor: "#1A1F1B" },
  caption: { color: "#1A1F1B", fontSize: 12, fontWeight: "600", textAlign: "center" },
});
