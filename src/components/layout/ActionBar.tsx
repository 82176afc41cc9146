import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

type ActionBarProps = {
  children: ReactNode;
  bottomInset: number;
  onHeightChange?: (height: number) => void;
};

export function ActionBar({ children, bottomInset, onHeightChange }: ActionBarProps) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: bottomInset + SPACING.md,
  };
  return (
    <View
      style={[styles.bar, barStyle]}
      onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
