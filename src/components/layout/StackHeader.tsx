import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MIN_TARGET_SIZE, SPACING } from "@constants/theme";

import { Row } from "./Flex";
import { IconButton } from "../buttons/IconButton";
import { Text } from "../typography/Text";

type StackHeaderProps = {
  /** A string is shown as the heading; any other node is centred as is. */
  title?: ReactNode;
  actions?: ReactNode;
  exit?: "back" | "close";
  /** Replaces the default, which leaves the screen. */
  onExit?: () => void;
};

export function StackHeader({ title, actions, exit = "back", onExit }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon={exit === "back" ? "chevron-left" : "close"}
        label={t(`common.actions.${exit}`)}
        onPress={onExit ?? (() => navigation.goBack())}
      />
      <Row isFlexible justify="center">
        {typeof title === "string" ? (
          <Text
            role="heading"
            variant="section"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </Row>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  actions: { minWidth: MIN_TARGET_SIZE },
});
