import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { Column, Row } from "@components/layout/Flex";
import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import { RADII, SPACING } from "@constants/theme";

/** `children` is what is known before the lookup answers. */
export function ProductLoading({ children }: { children?: ReactNode }) {
  return (
    <Screen header={<StackHeader />}>
      <Skeleton>
        <Row gap="lg" style={styles.heading}>
          <SkeletonBlock height={96} width={96} radius={RADII.card} />
          <Column isFlexible gap="sm">
            <SkeletonBlock height={22} width="90%" />
            <SkeletonBlock height={22} width="60%" />
            <SkeletonBlock height={14} width="40%" />
          </Column>
        </Row>
        <SkeletonBlock height={76} radius={RADII.card} />
        <SkeletonBlock height={108} radius={RADII.card} />
        <SkeletonBlock height={140} radius={RADII.card} />
      </Skeleton>
      <Column style={styles.footer}>{children}</Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Cancels the skeleton's top padding, so that nothing moves when the product appears.
  heading: { marginTop: -SPACING.lg },
  footer: { padding: SPACING.lg },
});
