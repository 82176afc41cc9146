import { StyleSheet } from "react-native";

import { MIN_TARGET_SIZE, RADII, TONES } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Touchable } from "./Touchable";
import { Icon, type IconName } from "../media/Icon";

const VARIANTS = {
  card: { foreground: "text", background: "card" },
  muted: { foreground: "text", background: "muted" },
  primary: TONES.primarySolid,
  secondary: TONES.primary,
  plain: { foreground: "textSecondary", background: null },
} as const;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "card",
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
  },
});
