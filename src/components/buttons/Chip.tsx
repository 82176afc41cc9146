import { StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Touchable } from "./Touchable";
import { Icon, type IconName } from "../media/Icon";
import { Text } from "../typography/Text";

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for an independent one. */
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const foreground = isSelected ? "onPrimary" : "text";
  const fillStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, fillStyle]}>
        {icon ? <Icon name={icon} size={18} color={foreground} /> : null}
        <Text variant="secondaryStrong" color={foreground}>
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={18} color={foreground} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", paddingVertical: 3, flexShrink: 1 },
  chip: {
    minHeight: MIN_TARGET_SIZE - 6,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
});
