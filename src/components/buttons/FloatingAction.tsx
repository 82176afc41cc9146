import { StyleSheet, View } from "react-native";

import { FLOATING_SHADOW, RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Button, type ButtonProps } from "./Button";

/** Bottom padding that lets a list's last row scroll clear of the floating action. */
export const FLOATING_ACTION_CLEARANCE = 104;

/** The main action of a tab. A stack screen uses its `footer`. */
export function FloatingAction(props: Pick<ButtonProps, "label" | "icon" | "onPress">) {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <Button {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
});
