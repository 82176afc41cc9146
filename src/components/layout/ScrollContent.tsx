import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING, type SpacingName } from "@constants/theme";

import { FLOATING_ACTION_CLEARANCE } from "../buttons/FloatingAction";

type ScrollContentProps = { children: ReactNode; gap?: SpacingName; hasFloatingAction?: boolean };

/** A screen's scrolling body, with the page margins. Long lists use `VirtualList`. */
export function ScrollContent({ children, gap = "md", hasFloatingAction }: ScrollContentProps) {
  const paddingBottom = hasFloatingAction ? FLOATING_ACTION_CLEARANCE : SPACING.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: SPACING[gap], paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SPACING.lg } });
