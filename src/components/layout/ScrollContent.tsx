import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING, type SpacingName } from "@constants/theme";

import { FormScrollView } from "./FormScrollView";
import { useScrollEndPadding } from "./useScrollEndPadding";

type ScrollContentProps = { children: ReactNode; gap?: SpacingName; hasFloatingAction?: boolean };

/** A screen's scrolling body, with the page margins. Long lists use `VirtualList`. */
export function ScrollContent({ children, gap = "md", hasFloatingAction }: ScrollContentProps) {
  const paddingBottom = useScrollEndPadding(hasFloatingAction);
  return (
    <FormScrollView contentContainerStyle={[styles.content, { gap: SPACING[gap], paddingBottom }]}>
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SPACING.lg } });
