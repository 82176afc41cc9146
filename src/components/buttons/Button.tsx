import { ActivityIndicator, StyleSheet } from "react-native";

import { MIN_TARGET_SIZE, RADII, SPACING, TONES } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Touchable } from "./Touchable";
import { Icon, type IconName } from "../media/Icon";
import { Text } from "../typography/Text";

const VARIANTS = {
  primary: TONES.primarySolid,
  secondary: TONES.primary,
  neutral: { foreground: "text", background: "muted" },
  danger: TONES.dangerSolid,
  dangerSecondary: TONES.danger,
  plain: { foreground: "primary", background: null },
  dangerPlain: { foreground: "danger", background: null },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "small";
  icon?: IconName;
  /** Replaces `label` for screen readers, where the label alone lacks context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  accessibilityLabel = label,
  isDisabled,
  isBusy,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : null}
      {icon && !isBusy ? <Icon name={icon} size={22} color={foreground} /> : null}
      <Text variant="bodyStrong" color={foreground} align="center" maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.lg },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
});
