import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@components/buttons/Button";
import { Column } from "@components/layout/Flex";
import { RADII, SPACING } from "@constants/theme";

import { CAMERA_THEME } from "./cameraTheme";

/** The frame to aim at, and the way to type a code that does not scan. */
export function ScanTarget({ onTypeCode }: { onTypeCode: () => void }) {
  const { t } = useTranslation();
  return (
    <Column isFlexible gap="md" align="center" justify="center" style={styles.container}>
      <View accessible role="img" aria-label={t("scanner.hint")} style={styles.frame} />
      <Button
        variant="secondary"
        size="small"
        icon="keyboard-outline"
        label={t("scanner.entry.open")}
        onPress={onTypeCode}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: "box-none",
  },
  frame: {
    width: "82%",
    maxWidth: 320,
    height: 164,
    flexShrink: 1,
    borderWidth: 3,
    borderRadius: RADII.sheet,
    borderColor: CAMERA_THEME.colors.primary,
    pointerEvents: "none",
  },
});
