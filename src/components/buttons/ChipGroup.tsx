import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@constants/theme";

type ChipGroupProps = {
  label: string;
  children: ReactNode;
  role?: "group" | "radiogroup";
  /** One line that scrolls. It brings its own side margins, so its parent must have none. */
  isScrollable?: boolean;
};

export function ChipGroup({ label, children, role = "group", isScrollable }: ChipGroupProps) {
  const chips = (
    <View role={role} aria-label={label} style={[styles.row, !isScrollable && styles.wrapping]}>
      {children}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", columnGap: 6 },
  wrapping: { flexWrap: "wrap" },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { paddingHorizontal: SPACING.lg },
});
