import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TARGET_SIZE, SPACING } from "@constants/theme";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { Column, Row } from "./Flex";
import { Text } from "../typography/Text";

type TabHeaderProps = {
  title: string;
  /** A line above the title, such as the date. */
  overline?: string;
  subtitle?: string;
  /** Icon buttons and the Offline chip. */
  actions?: ReactNode;
};

export function TabHeader({ title, overline, subtitle, actions }: TabHeaderProps) {
  const isCompact = useIsCompactLayout();
  const renderDetail = (text?: string) =>
    text ? (
      <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    ) : null;

  return (
    <Row gap="sm" style={styles.header}>
      <Column isFlexible>
        {renderDetail(overline)}
        <Text role="heading" variant={isCompact ? "heading" : "title"} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {renderDetail(subtitle)}
      </Column>
      <Row gap="sm" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  actions: { minHeight: MIN_TARGET_SIZE },
});
