import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { Column, Row } from "@components/layout/Flex";
import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import { ProductRecallNotice } from "@components/recalls/ProductRecallNotice";
import { RADII, SPACING } from "@constants/theme";

/** A recall is known from the barcode alone, so it does not wait for the lookup. */
export function ProductLoading({ barcode }: { barcode: string }) {
  return (
    <Screen header={<StackHeader />}>
      <Skeleton>
        <Row gap="lg">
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
      <Column style={styles.recall}>
        <ProductRecallNotice subject={{ barcode, name: null, brand: null }} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ recall: { padding: SPACING.lg } });
