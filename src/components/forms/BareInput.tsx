import type { ComponentPropsWithRef } from "react";
import { StyleSheet, TextInput } from "react-native";

import { MIN_TARGET_SIZE, TEXT_STYLES } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

export type BareInputProps = ComponentPropsWithRef<typeof TextInput> & { label: string };

/** A themed text input with no frame. `label` is for screen readers. */
export function BareInput({ label, style, ...props }: BareInputProps) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={2}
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
