import { StyleSheet, View } from "react-native";

import { RADII } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.round } });
