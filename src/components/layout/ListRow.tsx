import type { ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";

import { SPACING, type ColorName } from "@constants/theme";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { Column, Row } from "./Flex";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { Text } from "../typography/Text";

type ListRowProps = AccessibilityProps & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  leading?: ReactNode;
  /** A badge or value at the end of the row. It moves under the text in a compact layout. */
  value?: ReactNode;
  /** An indicator that always stays at the end of the row. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside the row's own press target. */
  action?: ReactNode;
  /** Extra lines under the subtitle, such as badges. */
  children?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  value,
  trailing,
  action,
  children,
  hasChevron,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {leading}
      <Column isFlexible gap="xxs">
        <Text variant="bodyStrong" color={titleColor} numberOfLines={isCompact ? 5 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isCompact && value ? <Row>{value}</Row> : null}
        {children}
      </Column>
      {!isCompact && value ? <View style={styles.value}>{value}</View> : null}
      {trailing}
      {hasChevron ? <Icon name="chevron-right" color="textSecondary" /> : null}
    </>
  );

  return (
    <Row>
      {onPress ? (
        <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={styles.body}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  value: { maxWidth: "45%", alignItems: "flex-end" },
  action: { paddingRight: SPACING.sm },
});
