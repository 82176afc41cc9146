import type { ComponentPropsWithRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput } from "react-native";

import { MIN_TARGET_SIZE, TEXT_STYLES } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

export type BareInputProps = ComponentPropsWithRef<typeof TextInput> & { label: string };

const HIGHLIGHT_ALPHA_HEX = "55";

/** Android paints `selectionColor` as given behind the text, where iOS makes it translucent. */
function getSelectionProps(color: string) {
  if (Platform.OS !== "android") return { selectionColor: color };
  return {
    selectionColor: color + HIGHLIGHT_ALPHA_HEX,
    selectionHandleColor: color,
    cursorColor: color,
  };
}

/** A themed text input with no frame. `label` is for screen readers. */
export function BareInput({ label, style, ...props }: BareInputProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const returnAction = props.returnKeyType === "search" ? "search" : "done";
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      // iOS number pads have no return key. The button that replaces it is English by default.
      inputAccessoryViewButtonLabel={t(`common.actions.${returnAction}`)}
      maxFontSizeMultiplier={2}
      {...getSelectionProps(colors.primary)}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it misaligns a single-line input on iOS.
  input: {
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
