import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@constants/theme";

import { Column } from "../layout/Flex";
import { HeroIllustration, type HeroIllustrationProps } from "../media/HeroIllustration";
import { Text } from "../typography/Text";

type EmptyStateProps = HeroIllustrationProps & {
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
};

/** Centres itself in a `ScrollContent`, which gives it margins and lets large text scroll. */
export function EmptyState({ title, message, children, ...heroProps }: EmptyStateProps) {
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <HeroIllustration {...heroProps} />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.lg },
  text: { paddingHorizontal: SPACING.sm },
});
